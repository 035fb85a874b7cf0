import type { Locale } from '@fob/domain';
import { Type } from '@sinclair/typebox';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { chooseLocale } from './words';

export const HOSTED_PAGE = {
  config: { access: 'public', limitByAddress: true },
  schema: { hide: true },
  bodyLimit: 16 * 1024,
  decompress: false,
} as const;

/** Any text passes, so that what is wrong with it can be said on the page, beside its field. */
export const FormField = Type.String();

/** The language picked on the page, else the one that the app asked for, else the browser's. */
export function localeOf(request: FastifyRequest, asked?: unknown): Locale {
  const { lang } = request.query as { lang?: unknown };
  return chooseLocale(lang, asked, request.headers['accept-language']);
}

export function sendPage(reply: FastifyReply, status: number, page: string): FastifyReply {
  return reply.code(status).type('text/html; charset=utf-8').send(page);
}
