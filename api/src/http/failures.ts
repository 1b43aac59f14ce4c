import type { Refusal } from '@giftcards/rules';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { DatabaseUnavailable } from '../database/errors';
import { Busy, invalidField, Refused } from '../services/refused';
import { API_REPLY } from './headers';
import { routeOf } from './logging';

export const MAX_BODY_BYTES = 128 * 1024;

export const UNKNOWN_ROUTE: Refusal = { code: 'not_found', message: 'There is no such route.' };

/** Fastify's own messages quote the URL, so none is passed on. */
const FRAMEWORK_REFUSALS: Record<string, Refusal> = {
  FST_ERR_CTP_BODY_TOO_LARGE: {
    code: 'too_large',
    message: `The body must be at most ${MAX_BODY_BYTES / 1024} KB.`,
  },
  FST_ERR_CTP_INVALID_JSON_BODY: invalidField('The body', 'is not valid JSON'),
  FST_ERR_CTP_INVALID_MEDIA_TYPE: invalidField('Content-Type', 'must be application/json'),
  FST_ERR_BAD_URL: invalidField('The URL', 'is not validly encoded'),
  FST_ERR_MAX_PARAM_LENGTH: invalidField('The URL', 'has a part that is too long'),
};

function asRefused(error: FastifyError): Refused | null {
  if (error instanceof Refused) return error;
  const status = error.statusCode ?? 500;
  if (status >= 500) return null;
  const fallback = status === 404 ? UNKNOWN_ROUTE : invalidField('The request', 'is malformed');
  return new Refused(FRAMEWORK_REFUSALS[error.code] ?? fallback);
}

/** Answers a refusal as `{code, message}`, and anything else as a 5xx that reveals nothing. */
export function sendFailure(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const route = routeOf(request);
  const refused = asRefused(error as FastifyError);
  reply.headers(API_REPLY);
  if (refused) {
    request.log.info({ route, status: refused.status, code: refused.refusal.code }, 'refused');
    if (refused.retryAfterSeconds) reply.header('retry-after', refused.retryAfterSeconds);
    if (refused.status === 401) reply.header('www-authenticate', 'Bearer');
    reply.code(refused.status).send(refused.refusal);
  } else if (error instanceof DatabaseUnavailable || error instanceof Busy) {
    request.log.error({ route, status: 503 }, error.message);
    reply.code(503).header('retry-after', 1);
    const message = error instanceof Busy ? error.message : 'The server cannot reach its database.';
    reply.send({ code: 'unavailable', message });
  } else {
    request.log.error({ route, status: 500, err: error }, 'failed');
    reply.code(500).send({ code: 'server_error', message: 'The server met an unexpected error.' });
  }
}
