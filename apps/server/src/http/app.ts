import { readFileSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import compress from '@fastify/compress';
import Fastify, { type FastifyServerOptions, LogController } from 'fastify';
import type Provider from 'oidc-provider';
import { publicAddress, refusePlainHttp } from '../public-address';
import type { Settings } from '../settings';
import { loadSecrets } from '../sign-in/secrets';
import { signInDb } from '../sign-in/tables';
import type { Storage } from '../storage/open';
import { UsageError } from '../usage-error';
import { enforceAccess, type RouteRule } from './access';
import type { Api, RouteGroup, Services } from './api';
import { loggerOptions, logResponse } from './logging';
import { Metrics } from './metrics';
import { describeApi } from './openapi';
import { Problem, replyWithProblem } from './problem';
import { ROUTE_GROUPS } from './routes';
import { baseHeaders } from './security-headers';
import { compileValidator, refuseNulInUrl } from './validation';

export interface App {
  app: Api;
  services: Services;
  routeTable: RouteRule[];
}

export function readCertificate(tls: NonNullable<Settings['tls']>): { cert: Buffer; key: Buffer } {
  try {
    return { cert: readFileSync(tls.certFile), key: readFileSync(tls.keyFile) };
  } catch (error) {
    throw new UsageError(`TLS_CERT or TLS_KEY cannot be read: ${(error as Error).message}`);
  }
}

function serverOptions(settings: Settings): FastifyServerOptions {
  return {
    logger: loggerOptions(settings),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    // Longer than a phone's poll, so that each poll does not pay for a new TLS handshake.
    keepAliveTimeout: 75_000,
    requestTimeout: 300_000,
    routerOptions: { maxParamLength: 200 },
    frameworkErrors: (error, request, reply) => replyWithProblem(error, request, reply),
    ...(settings.tls && { https: readCertificate(settings.tls) }),
  };
}

async function createServices(app: Api, storage: Storage, settings: Settings): Promise<Services> {
  const secrets = await loadSecrets(signInDb(storage.office));
  let address: string | undefined;
  let provider: Promise<Provider> | undefined;
  const publicUrl = (): string =>
    (address ??= publicAddress(settings, (app.server.address() as AddressInfo | null)?.port));

  async function loadProvider(): Promise<Provider> {
    const { createProvider } = await import('../sign-in/provider');
    return createProvider(publicUrl(), storage.office, secrets).on('server_error', (_ctx, err) =>
      app.log.error({ err }, 'sign-in failed'),
    );
  }

  return {
    ...storage,
    settings,
    secrets,
    metrics: new Metrics(settings.metricsToken !== undefined),
    publicUrl,
    provider: () => (provider ??= loadProvider()),
  };
}

export async function buildApp(
  storage: Storage,
  settings: Settings,
  groups: RouteGroup[] = ROUTE_GROUPS,
): Promise<App> {
  const app: Api = Fastify(serverOptions(settings)).withTypeProvider();
  const services = await createServices(app, storage, settings);

  app.setValidatorCompiler(compileValidator);
  // Response schemas are documentation: V8's own serializer is the faster on rows of plain values.
  app.setSerializerCompiler(() => (body) => JSON.stringify(body));
  app.setErrorHandler(replyWithProblem);
  app.setNotFoundHandler(() => {
    throw new Problem(404, 'not_found', 'There is nothing at this address.');
  });
  const overTls = publicAddress(settings).startsWith('https:');
  app.addHook('onRequest', baseHeaders(overTls));
  if (overTls && !settings.tls) app.addHook('onRequest', refusePlainHttp);
  app.addHook('onRequest', refuseNulInUrl);
  app.addHook('onResponse', (request, reply, done) => {
    services.metrics.noteResponse(request, reply);
    logResponse(request, reply);
    done();
  });

  const routeTable = await enforceAccess(app, services);
  await app.register(compress, { threshold: 512 });
  await describeApi(app);
  for (const group of groups) await app.register(async (scope: Api) => group(scope, services));
  return { app, services, routeTable };
}
