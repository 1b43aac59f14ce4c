import { allow, deny, type Verdict } from '@giftcards/rules';
import { z } from 'zod';
import { invalidField } from '../services/refused';

/** The parts of a request, as they arrived. */
export interface RawInput {
  params: unknown;
  query: unknown;
  body: unknown;
}

export interface InputSchemas<Params, Query, Body> {
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
}

export interface Input<Params, Query, Body> {
  params: Params;
  query: Query;
  body: Body;
}

const PARTS = ['params', 'query', 'body'] as const;

/** A refusal names the first field at fault, and never repeats its value. */
export function readInput<Params, Query, Body>(
  schemas: InputSchemas<Params, Query, Body>,
  raw: RawInput,
): Verdict<Input<Params, Query, Body>> {
  const input: RawInput = { params: undefined, query: undefined, body: undefined };
  for (const part of PARTS) {
    const result = schemas[part]?.safeParse(raw[part]);
    const issue = result?.error?.issues[0];
    if (issue?.path.length === 0) return deny(invalidField('The body', 'must be a JSON object'));
    if (issue) return deny(invalidField(z.core.toDotPath(issue.path), issue.message));
    input[part] = result?.data;
  }
  return allow(input as Input<Params, Query, Body>);
}
