import { sql } from 'kysely';
import type { Api, Services } from './api';
import { Problem } from './problem';

export function operatorRoutes(app: Api, { office, metrics }: Services): void {
  app.get(
    '/health',
    {
      config: { access: 'public', quiet: true },
      schema: { tags: ['Server'], summary: 'Whether the server and its database answer' },
    },
    async (request) => {
      try {
        await sql`select 1 from "heads" where "companyId" = ''`.execute(office.db);
      } catch (error) {
        request.log.error({ err: error }, 'the database does not answer');
        throw new Problem(503, 'database_down', 'The database does not answer.');
      }
      return { status: 'ok' };
    },
  );

  app.get(
    '/metrics',
    { config: { access: 'operator', quiet: true }, schema: { hide: true } },
    async (_request, reply) =>
      reply.type(metrics.registry.contentType).send(await metrics.registry.metrics()),
  );
}
