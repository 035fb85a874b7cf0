export type AddressProblem = 'missing' | 'malformed' | 'insecure';

export type ParsedAddress = { server: string } | { problem: AddressProblem };

const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;
const HOST_NAME = /^([a-z0-9-]+(\.[a-z0-9-]+)*|\[[0-9a-f:]+\])$/;
const HAS_SCHEME = /^[a-z][a-z0-9+.-]*:\/\//i;
/** Spaces at the ends, and the marks that a chat message in Urdu or Arabic wraps a link in. */
const PADDING =
  /^[\s\u200e\u200f\u202a-\u202e\u2066-\u2069]+|[\s\u200e\u200f\u202a-\u202e\u2066-\u2069]+$/g;

function urlOf(text: string): URL | null {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

/** Reads a typed address or the office's QR code, and gives the server's origin. */
export function parseServerAddress(input: string): ParsedAddress {
  const text = input.replace(PADDING, '');
  if (!text) return { problem: 'missing' };
  const hasScheme = HAS_SCHEME.test(text);
  const url = urlOf(hasScheme ? text : `https://${text}`);
  const host = url?.hostname.toLowerCase() ?? '';
  // With a user name it is an email address, or one host dressed up as another.
  if (!url || url.username || !HOST_NAME.test(host) || !/^https?:$/.test(url.protocol)) {
    return { problem: 'malformed' };
  }
  const local = LOOPBACK.test(host);
  if (url.protocol === 'http:' && !local) return { problem: 'insecure' };
  const protocol = local && !hasScheme ? 'http:' : url.protocol;
  return { server: `${protocol}//${host}${url.port ? `:${url.port}` : ''}` };
}
