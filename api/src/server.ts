import { isUtf8 } from 'node:buffer';
import Fastify, { LogController, type FastifyInstance, type FastifyReply } from 'fastify';
import type { Database } from './database/connection';
import type { ServerContext } from './http/endpoint';
import { MAX_BODY_BYTES, sendFailure, UNKNOWN_ROUTE } from './http/failures';
import { API_REPLY, EVERY_REPLY } from './http/headers';
import { loggerSettings, type LogOptions } from './http/logging';
import { scheduleUpkeep } from './http/upkeep';
import { ENDPOINTS } from './routes';
import { createCallerLookup } from './services/auth/caller';
import { createSignInQueue } from './services/auth/signInQueue';
import type { Clock } from './services/context';
import { createPost } from './services/ledger/post';
import { invalidField, Refused } from './services/refused';

export interface ServerOptions {
  /** Already migrated. Closing the server leaves it open. */
  database: Database;
  clock?: Clock;
  /** Nothing is logged without it. */
  logger?: LogOptions;
}

function acceptOnlyJson(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<Buffer>(
    'application/json',
    { parseAs: 'buffer' },
    (request, body, done) => {
      if (isUtf8(body)) void parse(request, body.toString() || '{}', done);
      else done(new Refused(invalidField('The body', 'must be UTF-8')));
    },
  );
}

function mountEndpoints(app: FastifyInstance, context: ServerContext): void {
  for (const { method, path, respond } of ENDPOINTS) {
    const answered = { route: `${method} ${path}`, status: 200 };
    app.route({
      method,
      url: path,
      handler: async (request, reply) => {
        const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
        const body = await respond(context, token, request);
        request.log.debug(answered, 'answered');
        reply.headers(API_REPLY);
        return body;
      },
    });
  }
}

/** The API, not yet listening. It keeps no state, so any number can share one PostgreSQL. */
export function buildServer(options: ServerOptions): FastifyInstance {
  const { database, clock = () => new Date(), logger } = options;
  let closing = false;

  function stamp(reply: FastifyReply): FastifyReply {
    // Otherwise a kept-alive connection whose request was in hand would hold up the shutdown.
    if (closing) reply.header('connection', 'close');
    return reply.headers(EVERY_REPLY).header('date', clock().toUTCString());
  }

  const app = Fastify({
    logger: logger ? loggerSettings(logger) : false,
    logController: new LogController({ disableRequestLogging: true }),
    // A request logs one line at most, so it needs no logger or id of its own.
    childLoggerFactory: (shared) => shared,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 30_000,
    frameworkErrors: (error, request, reply) => sendFailure(error, request, stamp(reply)),
  });
  app.addHook('preClose', async () => void (closing = true));
  app.addHook('onSend', (_request, reply, _payload, done) => {
    stamp(reply);
    done();
  });
  app.setErrorHandler(sendFailure);
  app.setNotFoundHandler((request, reply) =>
    sendFailure(new Refused(UNKNOWN_ROUTE), request, reply),
  );
  acceptOnlyJson(app);

  const context = {
    database,
    clock,
    signInQueue: createSignInQueue(),
    secretQueue: createSignInQueue(),
    identifyCaller: createCallerLookup({ database, clock }),
    post: createPost({ database, clock }),
  };
  mountEndpoints(app, context);
  scheduleUpkeep(app, context);
  return app;
}
