import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Settings } from '../settings';
import type { Api } from './api';
import { Problem } from './problem';

type Limit = (request: FastifyRequest, reply: FastifyReply) => Promise<void>;

const COUNTED_KEYS = 50_000;

/** One subscriber has a whole range of IPv6 addresses, which count as one. */
export function addressOf(request: FastifyRequest): string {
  return normalizeIP(request.ip);
}

/**
 * A signed-in caller is counted by his own session, because a mobile network puts thousands of
 * phones behind one address. Each process counts for itself: this guards its own time.
 */
export async function rateLimits(
  app: Api,
  { requestsPerMinute }: Settings,
): Promise<{ bySession: Limit; byAddress: Limit }> {
  await app.register(rateLimit, { global: false, cache: COUNTED_KEYS });

  function limitBy(keyGenerator: (request: FastifyRequest) => string): Limit {
    if (requestsPerMinute === 0) return async () => undefined;
    const count = app.createRateLimit({ max: requestsPerMinute, timeWindow: 60_000, keyGenerator });
    return async (request, reply) => {
      const usage = await count(request);
      if (usage.isAllowed || !usage.isExceeded) return;
      reply.header('retry-after', usage.ttlInSeconds);
      throw new Problem(429, 'too_many_requests', `The limit is ${usage.max} requests a minute.`);
    };
  }

  return { bySession: limitBy(({ caller }) => caller.sessionId), byAddress: limitBy(addressOf) };
}
