import { existsSync } from 'node:fs';
import { extname, join } from 'node:path';
import fastifyStatic from '@fastify/static';
import { Type } from '@sinclair/typebox';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { isLoopback } from '../settings';
import type { Api, Services } from './api';
import { Problem } from './problem';
import { pageHeaders, WEB_APP_POLICY } from './security-headers';

/** Expo and Vite put a hash of the content in the names of the files in these folders. */
const HASHED_FILE = /^(_expo\/static|assets)\//;

const PAGE = { config: { access: 'public', quiet: true }, schema: { hide: true } } as const;

/** The phone app's web build and the console. The pages are public; their data is not. */
export async function webAppRoutes(app: Api, { settings, publicUrl }: Services): Promise<void> {
  await app.register(fastifyStatic, { serve: false, cacheControl: false, preCompressed: true });
  app.addHook('onRequest', pageHeaders(WEB_APP_POLICY));

  /** Sign-in returns to the public address alone, so `localhost` must become `127.0.0.1` first. */
  function isUnderAnotherName(request: FastifyRequest): boolean {
    return (
      request.headers['sec-fetch-dest'] === 'document' &&
      isLoopback(request.hostname) &&
      publicUrl().startsWith('http:') &&
      request.hostname !== new URL(publicUrl()).hostname
    );
  }

  function sendPage(request: FastifyRequest, reply: FastifyReply, folder: string): FastifyReply {
    if (isUnderAnotherName(request)) return reply.redirect(publicUrl() + request.url);
    if (!existsSync(join(folder, 'index.html'))) {
      throw new Problem(404, 'not_built', 'These pages have not been built. Run "npm run build".');
    }
    return reply.header('cache-control', 'no-cache').sendFile('index.html', folder);
  }

  for (const [prefix, folder] of [
    ['/app', settings.appDir],
    ['/office', settings.consoleDir],
  ] as const) {
    app.get(prefix, PAGE, (request, reply) =>
      reply.redirect(`${prefix}/${request.url.replace(/^[^?]*/, '')}`),
    );
    app.get(
      `${prefix}/*`,
      { ...PAGE, schema: { hide: true, params: Type.Object({ '*': Type.String() }) } },
      (request, reply) => {
        const path = request.params['*'];
        if (extname(path) === '') return sendPage(request, reply, folder);
        const caching = HASHED_FILE.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache';
        return reply.header('cache-control', caching).sendFile(path, folder);
      },
    );
  }
  app.get('/', PAGE, (_request, reply) => reply.redirect('/office/'));
}
