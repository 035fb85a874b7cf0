import cookie from '@fastify/cookie';
import formBody from '@fastify/formbody';
import { SIGN_IN_CLIENTS } from '@fob/protocol';
import type { Api, Services } from '../http/api';
import { hostedPagePolicy, pageHeaders } from '../http/security-headers';
import { assetRoutes } from './pages/assets';
import { providerRoutes } from './provider-routes';
import { setupRoutes } from './setup-routes';
import { signInRoutes } from './sign-in-routes';

/** Everything that a browser visits before it has a token. */
export async function hostedRoutes(app: Api, services: Services): Promise<void> {
  const { protocol: appScheme } = new URL(SIGN_IN_CLIENTS.phone.redirect);
  app.addHook('onRequest', pageHeaders(hostedPagePolicy(appScheme)));
  await app.register(async (scope: Api) => providerRoutes(scope, services));
  await app.register(async (forms: Api) => {
    await forms.register(cookie);
    await forms.register(formBody);
    signInRoutes(forms, services);
    setupRoutes(forms, services);
    assetRoutes(forms);
  });
}
