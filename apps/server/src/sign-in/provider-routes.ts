import { SIGN_IN_PATHS } from '@fob/protocol';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Api, Services } from '../http/api';
import { Problem } from '../http/problem';

const ENDPOINTS = [
  ['GET', '/.well-known/openid-configuration'],
  ['GET', SIGN_IN_PATHS.jwks],
  ['GET', SIGN_IN_PATHS.authorization],
  ['GET', `${SIGN_IN_PATHS.authorization}/:uid`],
  ['POST', SIGN_IN_PATHS.token],
  ['POST', SIGN_IN_PATHS.revocation],
] as const;

/** An authorization request is stored before anyone has signed in. */
const MAX_URL_CHARS = 2000;

/** The OpenID Connect endpoints, which oidc-provider answers itself. */
export function providerRoutes(app: Api, { provider, publicUrl }: Services): void {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_request, _body, done) => done(null));

  /** The provider builds its links from these headers, so a client must have no say in them. */
  async function handOver(request: FastifyRequest, reply: FastifyReply): Promise<void> {
    if (request.url.length > MAX_URL_CHARS) {
      throw new Problem(
        414,
        'bad_request',
        `The address may have at most ${MAX_URL_CHARS} characters.`,
      );
    }
    const { host, protocol } = new URL(publicUrl());
    request.raw.headers['x-forwarded-host'] = host;
    request.raw.headers['x-forwarded-proto'] = protocol.replace(':', '');
    const answer = (await provider()).callback();
    reply.hijack();
    await answer(request.raw, reply.raw);
  }

  for (const [method, url] of ENDPOINTS) {
    app.route({
      method,
      url,
      config: { access: 'public', limitByAddress: url === SIGN_IN_PATHS.authorization },
      schema: { hide: true },
      decompress: false,
      handler: handOver,
    });
  }
}
