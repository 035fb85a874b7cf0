import swagger from '@fastify/swagger';
import type { Api } from './api';
import { PROBLEM_TYPE, ProblemSchema } from './problem';

const PROBLEM_RESPONSE = {
  description: 'An RFC 9457 problem document',
  content: { [PROBLEM_TYPE]: { schema: ProblemSchema } },
};

/** Publishes the schemas that the routes are validated with. Must come before the routes. */
export async function describeApi(app: Api): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Field Order Booking', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform({ schema = {}, url, route }) {
      const access = route.config?.access;
      const response = schema.response ?? { '2XX': { description: 'Done' } };
      return {
        url,
        schema: {
          ...schema,
          'x-access': access,
          security: access === 'public' ? [] : [{ bearer: [] }],
          response: { ...response, default: PROBLEM_RESPONSE },
        },
      };
    },
  });
  app.get('/openapi.json', { config: { access: 'public' }, schema: { hide: true } }, () =>
    app.swagger(),
  );
}
