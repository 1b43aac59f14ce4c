import { scrubNumbers } from '@giftcards/rules';
import type { FastifyRequest, FastifyServerOptions } from 'fastify';

export interface LogOptions {
  /** `info` logs refusals and errors; `debug` logs every request. */
  level?: string;
  /** Standard output by default. */
  stream?: { write: (line: string) => void };
}

/** The route's pattern, never its URL: any URL can carry a card, a phone number or a password. */
export function routeOf(request: FastifyRequest): string {
  return `${request.method} ${request.routeOptions.url ?? '(unknown route)'}`;
}

export function loggerSettings(options: LogOptions): FastifyServerOptions['logger'] {
  return {
    level: 'info',
    ...options,
    base: { pid: process.pid },
    // As text, since the scrubbing below would take epoch milliseconds for a phone number.
    timestamp: () => `,"time":"${new Date().toISOString()}"`,
    serializers: {
      req: (request) => ({ url: routeOf(request) }),
      // A database error's other fields quote rows and parameters.
      err: ({ name, code, message, stack = '' }) => ({ type: name, code, message, stack }),
    },
    hooks: { streamWrite: scrubNumbers },
  };
}
