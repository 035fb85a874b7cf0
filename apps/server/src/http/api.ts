import type { TypeBoxTypeProvider } from '@fastify/type-provider-typebox';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type Provider from 'oidc-provider';
import type { Settings } from '../settings';
import type { Caller } from '../sign-in/bearer';
import type { ServerSecrets } from '../sign-in/secrets';
import type { Storage } from '../storage/open';
import type { Metrics } from './metrics';

/**
 * Who may call a route.
 * - `user`: any active user. The route must keep to the caller's company and role.
 * - `admin`: a company's admins.
 * - `operator`: whoever runs the server, by `METRICS_TOKEN`.
 */
export type Access = 'public' | 'user' | 'admin' | 'operator';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Required: the server does not start with a route that lacks it. */
    access?: Access;
    /** For a public route that costs a write or a password hash. */
    limitByAddress?: boolean;
    /** Successful calls are logged at the debug level only. */
    quiet?: boolean;
  }
  interface FastifyRequest {
    /** Set on `user` and `admin` routes. */
    caller: Caller;
  }
}

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  TypeBoxTypeProvider
>;

export interface Services extends Storage {
  settings: Settings;
  secrets: ServerSecrets;
  metrics: Metrics;
  /** Both wait for the server to listen, since the port may be chosen only then. */
  publicUrl(): string;
  provider(): Promise<Provider>;
}

/** Each group has a Fastify scope of its own, so its hooks and body parsers touch no other. */
export type RouteGroup = (app: Api, services: Services) => void | Promise<void>;
