import * as rules from '@giftcards/rules';
import { z } from 'zod';
import type { Endpoint } from './endpoint';

type JsonSchema = z.core.JSONSchema.BaseSchema;

/** Objects that several routes share, described once and referred to. */
const SHARED = {
  Approval: rules.approvalSchema,
  Batch: rules.batchSchema,
  Card: rules.cardSchema,
  CardResult: rules.cardResultSchema,
  Merchant: rules.merchantSchema,
  Refusal: rules.refusalSchema,
  Shift: rules.shiftSchema,
  StaffUser: rules.staffUserSchema,
  Store: rules.storeSchema,
  Transaction: rules.transactionSchema,
};
const SHARED_NAMES = new Map<unknown, string>(
  Object.entries(SHARED).map(([name, schema]) => [schema, name]),
);

function describe(schema: z.ZodType, { inFull = false } = {}): JsonSchema {
  // As input, an object may hold more fields than these, which leaves room to add some.
  const described = z.toJSONSchema(schema, {
    io: 'input',
    override: ({ zodSchema, jsonSchema }) => {
      if (jsonSchema.format) delete jsonSchema.pattern;
      if (jsonSchema.maximum === Number.MAX_SAFE_INTEGER) {
        delete jsonSchema.minimum;
        delete jsonSchema.maximum;
      }
      const name = SHARED_NAMES.get(zodSchema);
      if (!name || (inFull && SHARED_NAMES.get(schema) === name)) return;
      for (const key of Object.keys(jsonSchema)) Reflect.deleteProperty(jsonSchema, key);
      jsonSchema.$ref = `#/components/schemas/${name}`;
    },
  });
  delete described.$schema;
  return described;
}

function asJson(schema: z.ZodType): object {
  return { content: { 'application/json': { schema: describe(schema) } } };
}

function parameters(place: 'path' | 'query', fields: z.ZodType | undefined): object[] {
  const { properties = {}, required = [] } = fields ? describe(fields) : {};
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema,
  }));
}

function operation({ summary, access, once, params, query, body, reply }: Endpoint): object {
  const notes = [
    access === 'manager' && 'Managers only.',
    access === 'approved' && 'Managers, or a clerk with an `approval`.',
    access === 'locked' && 'A locked session can call it.',
    once && 'A repeated `clientRef` gets its first result.',
  ];
  return {
    summary,
    description: notes.filter(Boolean).join(' ') || undefined,
    security: access === 'anyone' ? [] : [{ session: [] }],
    parameters: [...parameters('path', params), ...parameters('query', query)],
    requestBody: body && { required: true, ...asJson(body) },
    responses: {
      200: { description: 'Success.', ...asJson(reply) },
      '4XX': { $ref: '#/components/responses/Refusal' },
      '5XX': { $ref: '#/components/responses/Unknown' },
    },
  };
}

/** The OpenAPI description, made from the schemas that the routes themselves check against. */
export function describeApi(endpoints: Endpoint[], version: string): object {
  const paths: Record<string, object> = {};
  for (const endpoint of endpoints) {
    const path = endpoint.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [endpoint.method.toLowerCase()]: operation(endpoint) };
  }
  const schemas = Object.entries(SHARED).map(([name, schema]) => [
    name,
    describe(schema, { inFull: true }),
  ]);
  return {
    openapi: '3.1.0',
    info: { title: 'Gift Card Processing', version, description: 'Money is in whole cents.' },
    paths,
    components: {
      securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      schemas: Object.fromEntries(schemas),
      responses: {
        Refusal: { description: 'Refused; nothing was changed.', ...asJson(rules.refusalSchema) },
        Unknown: {
          description: "A write's outcome is unknown: send it again, or settle it.",
          ...asJson(z.object({ code: z.string(), message: z.string() })),
        },
      },
    },
  };
}
