import type { FastifyReply, FastifyRequest, onRequestAsyncHookHandler } from 'fastify';
import { BearerCheck } from '../sign-in/bearer';
import { isSameSecret } from '../sign-in/secrets';
import type { Access, Api, Services } from './api';
import { Problem } from './problem';
import { rateLimits } from './rate-limits';

export interface RouteRule {
  method: string;
  url: string;
  access: Access;
}

/**
 * Puts each route's declared rule in front of it, before its body is read.
 * Returns the table of routes, which fills as they are added.
 */
export async function enforceAccess(app: Api, services: Services): Promise<RouteRule[]> {
  const { office, secrets, settings } = services;
  const bearer = new BearerCheck(office, secrets);
  const limit = await rateLimits(app, settings);

  async function user(request: FastifyRequest, reply: FastifyReply): Promise<void> {
    request.caller = await bearer.callerOf(request.headers.authorization);
    await limit.bySession(request, reply);
  }

  async function admin(request: FastifyRequest, reply: FastifyReply): Promise<void> {
    await user(request, reply);
    if (request.caller.role !== 'admin') {
      throw new Problem(403, 'admin_only', 'Only an administrator may do this.');
    }
  }

  async function operator({ headers }: FastifyRequest): Promise<void> {
    const { metricsToken } = settings;
    if (!metricsToken || !isSameSecret(headers.authorization ?? '', `Bearer ${metricsToken}`)) {
      throw new Problem(401, 'token_invalid', 'This needs the token in METRICS_TOKEN.');
    }
  }

  const guards: Record<Access, onRequestAsyncHookHandler[]> = {
    public: [],
    user: [user],
    admin: [admin],
    operator: [operator],
  };
  const table: RouteRule[] = [];
  app.decorateRequest('caller');
  app.addHook('onRoute', (route) => {
    const { access, limitByAddress } = route.config ?? {};
    if (!access) throw new Error(`${String(route.method)} ${route.url} declares no config.access`);
    const own = [route.onRequest ?? []].flat();
    route.onRequest = [...(limitByAddress ? [limit.byAddress] : []), ...guards[access], ...own];
    for (const method of [route.method].flat()) table.push({ method, url: route.url, access });
  });
  return table;
}
