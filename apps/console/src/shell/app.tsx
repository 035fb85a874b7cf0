import createCache from '@emotion/cache';
import { CacheProvider } from '@emotion/react';
import CssBaseline from '@mui/material/CssBaseline';
import rtlPlugin from '@mui/stylis-plugin-rtl';
import { lazy, type ReactElement } from 'react';
import { AdminContext, localStorageStore, Notification, type I18nProvider } from 'react-admin';
import { Route, Routes } from 'react-router-dom';
import { prefixer } from 'stylis';
import { dataProvider } from '../data/data-provider';
import { queryClient } from '../data/query-client';
import { direction } from '../i18n/language';
import { darkTheme, lightTheme } from '../theme/theme';
import { FEATURES } from './features';
import { Gate } from './gate';
import { Layout } from './layout';
import { NotFound } from './not-found';

const styleCache = createCache({
  key: direction,
  stylisPlugins: direction === 'rtl' ? [prefixer, rtlPlugin] : [prefixer],
});

const store = localStorageStore(undefined, 'office');

const pages = FEATURES.flatMap((feature) => feature.pages).map(({ path, load }) => {
  const Page = lazy(load);
  return <Route key={path} path={path} element={<Page />} />;
});

export function App({ i18nProvider }: { i18nProvider: I18nProvider }): ReactElement {
  return (
    <CacheProvider value={styleCache}>
      <AdminContext
        dataProvider={dataProvider}
        i18nProvider={i18nProvider}
        queryClient={queryClient}
        store={store}
        lightTheme={lightTheme}
        darkTheme={darkTheme}
      >
        <CssBaseline enableColorScheme />
        <Gate>
          <Layout>
            <Routes>
              {pages}
              <Route path="*" element={<NotFound />} />
            </Routes>
          </Layout>
        </Gate>
        <Notification />
      </AdminContext>
    </CacheProvider>
  );
}
