import { createRoot } from 'react-dom/client';
import { createBrowserRouter, RouterProvider } from 'react-router-dom';
import { completeSignIn } from './data/session';
import { direction, locale } from './i18n/language';
import { loadI18nProvider } from './i18n/provider';
import { App } from './shell/app';
import './theme/fonts.css';

document.documentElement.lang = locale;
document.documentElement.dir = direction;

const [i18nProvider] = await Promise.all([loadI18nProvider(locale), completeSignIn()]);

// Made after the sign-in, which changes the address.
const router = createBrowserRouter([{ path: '*', element: <App i18nProvider={i18nProvider} /> }], {
  basename: import.meta.env.BASE_URL.replace(/\/$/, ''),
});

const root = document.getElementById('root');
if (root) createRoot(root).render(<RouterProvider router={router} />);
