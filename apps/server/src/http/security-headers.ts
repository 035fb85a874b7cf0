import type { onRequestHookHandler } from 'fastify';
import helmet from 'helmet';

const NONE = ["'none'"];
const SELF = ["'self'"];
const LOCAL = ["'self'", 'blob:', 'data:'];

/** For the phone app's web build and the console. Both write their styles at run time. */
export const WEB_APP_POLICY = {
  defaultSrc: NONE,
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  workerSrc: ["'self'", 'blob:'],
  styleSrc: ["'self'", "'unsafe-inline'"],
  connectSrc: LOCAL,
  imgSrc: LOCAL,
  fontSrc: LOCAL,
  mediaSrc: LOCAL,
  frameSrc: ["'self'", 'blob:'],
  manifestSrc: SELF,
  formAction: SELF,
  baseUri: NONE,
  frameAncestors: NONE,
};

/** Browsers apply `form-action` to the redirects after a form, and so to the one into the app. */
export function hostedPagePolicy(appScheme: string): Record<string, string[]> {
  return {
    defaultSrc: NONE,
    scriptSrc: SELF,
    styleSrc: SELF,
    imgSrc: SELF,
    fontSrc: SELF,
    formAction: ["'self'", appScheme],
    baseUri: NONE,
    frameAncestors: NONE,
  };
}

/** Sets a page's headers on the raw response, where they also reach the sign-in provider's pages. */
export function pageHeaders(directives: Record<string, string[]>): onRequestHookHandler {
  const setHeaders = helmet({
    contentSecurityPolicy: { useDefaults: false, directives },
    xFrameOptions: { action: 'deny' },
    strictTransportSecurity: false,
  });
  return (request, reply, done) => {
    setHeaders(request.raw, reply.raw, () => done());
  };
}

/** The few headers that every answer needs. A phone pays for each on every poll. */
export function baseHeaders(overTls: boolean): onRequestHookHandler {
  return (_request, { raw }, done) => {
    raw.setHeader('x-content-type-options', 'nosniff');
    raw.setHeader('cache-control', 'no-store');
    raw.setHeader('content-security-policy', "default-src 'none';frame-ancestors 'none'");
    if (overTls) raw.setHeader('strict-transport-security', 'max-age=31536000');
    done();
  };
}
