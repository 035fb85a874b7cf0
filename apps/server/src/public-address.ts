import { isIP } from 'node:net';
import { networkInterfaces } from 'node:os';
import type { onRequestHookHandler } from 'fastify';
import { Problem } from './http/problem';
import { isLoopback, type Settings } from './settings';
import { UsageError } from './usage-error';

function reachableHost(host: string): string {
  if (host !== '0.0.0.0' && host !== '::') return isIP(host) === 6 ? `[${host}]` : host;
  const outward = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  return outward?.address ?? '127.0.0.1';
}

/** The address that phones and browsers use, and the issuer of tokens. */
export function publicAddress(settings: Settings, boundPort: number = settings.port): string {
  const scheme = settings.tls ? 'https' : 'http';
  return (
    settings.publicUrl ?? new URL(`${scheme}://${reachableHost(settings.host)}:${boundPort}`).origin
  );
}

/** Refuses settings under which passwords and real data would cross a network unencrypted. */
export function requireSafeTransport(settings: Settings): void {
  const url = new URL(publicAddress(settings));
  const behindProxy = settings.trustedProxies.length > 0 && url.protocol === 'https:';
  if (!settings.tls && !isLoopback(settings.host) && !behindProxy) {
    throw new UsageError(
      `Real data is not served over plain http on ${settings.host}. Set TLS_CERT and TLS_KEY, ` +
        'or run behind a TLS proxy with an https PUBLIC_URL and the proxy’s address in TRUST_PROXY.',
    );
  }
  if (url.protocol === 'http:' && (settings.tls || !isLoopback(url.hostname))) {
    throw new UsageError(`PUBLIC_URL must start with https://, and ${url.origin} does not.`);
  }
}

/** Behind a TLS proxy, turns away whoever has gone round it. Health probes may. */
export const refusePlainHttp: onRequestHookHandler = (request, _reply, done) => {
  const { protocol, socket, url } = request;
  if (protocol === 'https' || isLoopback(socket.remoteAddress ?? '') || url === '/health') done();
  else done(new Problem(403, 'https_required', 'Use the server’s https address.'));
};
