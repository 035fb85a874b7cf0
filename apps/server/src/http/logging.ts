import type { FastifyReply, FastifyRequest, FastifyServerOptions } from 'fastify';
import type { Settings } from '../settings';

/** Drivers and parsers quote the value that they failed on, which may be a customer's. */
export function describeError(error: Error): { type: string; message: string; stack: string } {
  const { code } = error as { code?: unknown };
  const frames = (error.stack ?? '').split('\n').filter((line) => /^\s+at /.test(line));
  return {
    type: typeof code === 'string' ? `${error.name} ${code}` : error.name,
    message: String(error.message).replace(/(["'`]).*\1/s, '$1…$1'),
    stack: frames.join('\n'),
  };
}

/** JSON lines on standard error, which leaves standard output to the command line. */
export function loggerOptions({ logLevel }: Settings): FastifyServerOptions['logger'] {
  return {
    level: logLevel,
    stream: process.stderr,
    serializers: {
      err: describeError,
      req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
    },
  };
}

/** Logs the route's pattern and never the URL, in which searches and one-time links travel. */
export function logResponse(request: FastifyRequest, reply: FastifyReply): void {
  const { url, config } = request.routeOptions;
  const routine = config.quiet === true && reply.statusCode < 400;
  request.log[routine ? 'debug' : 'info'](
    {
      method: request.method,
      route: url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
      companyId: request.caller?.companyId,
      userId: request.caller?.userId,
    },
    'request',
  );
}
