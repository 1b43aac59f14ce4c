import { extname } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { WEB_FILE } from './headers';

/** Metro puts a hash of the content in the name of every bundle and asset. */
export const HASHED_NAME = /[.-][0-9a-f]{32}[.@][^/\\]*$/;

function sendWebFile(reply: FastifyReply, path: string): FastifyReply {
  const cacheControl = HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache';
  return reply
    .headers(WEB_FILE)
    .header('cache-control', cacheControl)
    .header('vary', 'accept-encoding')
    .sendFile(path);
}

/** Serves the web export in `folder` at `/app`. A path that names no file is one of its screens. */
export async function serveWebApp(app: FastifyInstance, folder: string): Promise<void> {
  await app.register(fastifyStatic, {
    root: folder,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    // A package's files all carry one fixed date, so neither a date nor a tag made from it and
    // the size would tell one release's index.html from the next.
    etag: false,
    lastModified: false,
  });
  app.get('/', (_request, reply) => reply.redirect('/app'));
  app.get('/app', (_request, reply) => sendWebFile(reply, 'index.html'));
  // Unless it is allowed more, the worker could serve `/app/` but not `/app`.
  app.get('/app/sw.js', (_request, reply) =>
    sendWebFile(reply.header('service-worker-allowed', '/app'), 'sw.js'),
  );
  app.get<{ Params: { '*': string } }>('/app/*', ({ params }, reply) =>
    sendWebFile(reply, extname(params['*']) ? params['*'] : 'index.html'),
  );
}
