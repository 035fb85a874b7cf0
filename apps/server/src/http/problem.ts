import { STATUS_CODES } from 'node:http';
import { describeReason, type Reason } from '@fob/domain';
import type { ProblemDocument } from '@fob/protocol';
import { Type } from '@sinclair/typebox';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

/** Thrown by a route to answer with an RFC 9457 problem document. */
export class Problem extends Error {
  override readonly name = 'Problem';

  constructor(
    readonly status: number,
    readonly code: string,
    detail: string,
    readonly extensions: { field?: string } & Record<string, unknown> = {},
  ) {
    super(detail);
  }

  toDocument(): ProblemDocument {
    return {
      ...this.extensions,
      type: 'about:blank',
      title: STATUS_CODES[this.status] ?? 'Error',
      status: this.status,
      code: this.code,
      detail: this.message,
    };
  }
}

export const PROBLEM_TYPE = 'application/problem+json';

export const ProblemSchema = Type.Object(
  {
    type: Type.String(),
    title: Type.String(),
    status: Type.Integer(),
    code: Type.String({ description: 'Stable. For a refused write, the code of the reason.' }),
    detail: Type.String(),
    field: Type.Optional(Type.String({ examples: ['lines.0.qty'] })),
  },
  { additionalProperties: true },
);

export function invalidField(
  field: string,
  complaint: string,
  { status = 422, code = 'invalid' } = {},
): Problem {
  return new Problem(status, code, `${field}: ${complaint}.`, { field });
}

/** The answer to a command that the rules rejected. */
export function refusal(reason: Reason, extensions: Record<string, unknown> = {}): Problem {
  const { code, ...particulars } = reason;
  const where = reason.field ? `${reason.field}: ` : '';
  return new Problem(422, code, where + describeReason(reason, 'en'), {
    ...particulars,
    ...extensions,
  });
}

export function idConflict(extensions: Record<string, unknown> = {}): Problem {
  return new Problem(409, 'id_conflict', 'This id was already sent with other content.', {
    field: 'id',
    ...extensions,
  });
}

const CODES_BY_STATUS: Record<number, string> = {
  403: 'forbidden',
  404: 'not_found',
  413: 'body_too_large',
  415: 'unsupported_media_type',
};

export function toProblem(error: FastifyError | Problem, request: FastifyRequest): Problem {
  if (error instanceof Problem) return error;
  const status = error.statusCode ?? 500;
  if (status < 400 || status >= 500) {
    request.log.error({ err: error }, 'request failed');
    return new Problem(500, 'server_error', 'The server failed. It is safe to send this again.', {
      requestId: request.id,
    });
  }
  const detail =
    status === 413
      ? `The body may hold at most ${request.routeOptions.bodyLimit} bytes once decompressed.`
      : error.message;
  return new Problem(status, CODES_BY_STATUS[status] ?? 'bad_request', detail);
}

export function replyWithProblem(
  error: FastifyError | Problem,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const problem = toProblem(error, request);
  if (problem.status === 401) reply.header('www-authenticate', bearerChallenge(problem));
  // The route may have set these for the file that it meant to send.
  reply.removeHeader('content-disposition').header('cache-control', 'no-store');
  void reply.code(problem.status).type(PROBLEM_TYPE).send(JSON.stringify(problem.toDocument()));
}

function bearerChallenge({ code }: Problem): string {
  return code === 'token_missing' ? 'Bearer' : 'Bearer error="invalid_token"';
}
