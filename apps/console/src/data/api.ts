import { ApiError, SIGNED_OUT, UNREACHABLE, type Problem } from './api-error';
import { accessToken } from './session';

export type Query = Record<string, string | number | boolean | undefined>;

function withQuery(path: string, query: Query = {}): string {
  const given = Object.entries(query).filter(([, value]) => value !== undefined);
  const text = new URLSearchParams(given.map(([name, value]) => [name, String(value)])).toString();
  return text === '' ? path : `${path}?${text}`;
}

async function send(url: string, init: RequestInit, token: string): Promise<Response> {
  const headers = new Headers(init.headers);
  headers.set('Authorization', `Bearer ${token}`);
  try {
    return await fetch(url, { ...init, headers });
  } catch (error) {
    if (init.signal?.aborted) throw error;
    throw new ApiError({ code: UNREACHABLE, status: 0 });
  }
}

async function problemOf(response: Response): Promise<Problem> {
  const { status } = response;
  if (status === 401) return { code: SIGNED_OUT, status };
  const body = (await response.json().catch(() => null)) as Problem | null;
  return body?.code ? { ...body, status } : { code: UNREACHABLE, status: 0 };
}

/** `fetch` as the signed-in user. Anything but success is thrown as an `ApiError`. */
async function request(url: string, init: RequestInit = {}): Promise<Response> {
  const token = await accessToken();
  let response = await send(url, init, token);
  if (response.status === 401) response = await send(url, init, await accessToken(token));
  if (!response.ok) throw new ApiError(await problemOf(response));
  return response;
}

async function get<Answer>(path: string, query?: Query, signal?: AbortSignal): Promise<Answer> {
  const response = await request(withQuery(path, query), { signal });
  return (await response.json()) as Answer;
}

async function write<Answer = void>(
  method: 'POST' | 'PUT' | 'DELETE',
  path: string,
  body?: object,
): Promise<Answer> {
  const json = body && {
    body: JSON.stringify(body),
    headers: { 'Content-Type': 'application/json' },
  };
  const response = await request(path, { method, ...json });
  return (response.status === 204 ? undefined : await response.json()) as Answer;
}

/** Saves the answer as a file, under the name that the server gives it. */
async function download(path: string, query?: Query): Promise<void> {
  const response = await request(withQuery(path, query));
  const disposition = response.headers.get('Content-Disposition') ?? '';
  const link = document.createElement('a');
  link.download = /filename="?([^";]+)/.exec(disposition)?.[1] ?? '';
  link.href = URL.createObjectURL(await response.blob());
  link.click();
  URL.revokeObjectURL(link.href);
}

export const api = { request, get, write, download };
