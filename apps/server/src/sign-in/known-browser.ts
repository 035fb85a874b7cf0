import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Services } from '../http/api';
import { randomText, Seal } from './secrets';
import { emailHash } from './throttle';

const KEPT_SECONDS = 400 * 24 * 3600;

/**
 * Marks a browser in which a user has proved who he is. Its tries are counted apart, so that not
 * even a stranger on the same network can make it wait. The mark lets nobody in.
 */
export class KnownBrowsers {
  private readonly seal: Seal<[emailHash: string, browserId: string]>;

  constructor(private readonly services: Services) {
    this.seal = new Seal(services.secrets, 'browser');
  }

  idOf(request: FastifyRequest, email: string): string | undefined {
    const [owner, id] = this.seal.open(request.cookies[cookieName(email)] ?? '') ?? [];
    return owner === emailHash(email) ? id : undefined;
  }

  remember(reply: FastifyReply, email: string): void {
    reply.setCookie(cookieName(email), this.seal.close([emailHash(email), randomText(9)]), {
      path: '/sign-in',
      httpOnly: true,
      sameSite: 'lax',
      secure: this.services.publicUrl().startsWith('https:'),
      maxAge: KEPT_SECONDS,
    });
  }
}

/** Several users may share a browser. The short name bounds how many cookies they leave in it. */
function cookieName(email: string): string {
  return `known-${emailHash(email).slice(0, 1).toLowerCase()}`;
}
