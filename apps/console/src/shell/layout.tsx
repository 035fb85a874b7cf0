import ReportIcon from '@mui/icons-material/ReportOutlined';
import Box from '@mui/material/Box';
import Button from '@mui/material/Button';
import Drawer from '@mui/material/Drawer';
import GlobalStyles from '@mui/material/GlobalStyles';
import { Suspense, useState, type ReactElement, type ReactNode } from 'react';
import { SkipNavigationButton } from 'react-admin';
import { ErrorBoundary } from 'react-error-boundary';
import { ScrollRestoration, useLocation } from 'react-router-dom';
import { useText } from '../i18n/use-text';
import { EmptyState } from '../kit/empty-state';
import { Spinner } from '../kit/spinner';
import { Header, HEADER_HEIGHT_PX } from './header';
import { Menu } from './menu';

/** A field that takes the focus is scrolled clear of the header and of a form's foot. */
const CLEAR_OF_BARS = { 'main *': { scrollMarginBlock: `${HEADER_HEIGHT_PX + 32}px 112px` } };

const SIDEBAR = {
  display: { xs: 'none', md: 'block' },
  displayPrint: 'none',
  position: 'sticky',
  top: HEADER_HEIGHT_PX,
  height: `calc(100vh - ${HEADER_HEIGHT_PX}px)`,
  flex: 'none',
  overflowY: 'auto',
  scrollbarWidth: 'thin',
  borderInlineEnd: 1,
  borderColor: 'divider',
};

/** A reload also mends the usual cause: a tab left open across an upgrade of the server. */
function BrokenPage(): ReactElement {
  const t = useText();
  return (
    <EmptyState icon={ReportIcon} title={t('shell.broken')} hint={t('shell.brokenHint')}>
      <Button variant="contained" onClick={() => location.reload()}>
        {t('shell.reload')}
      </Button>
    </EmptyState>
  );
}

export function Layout({ children }: { children: ReactNode }): ReactElement {
  const { pathname } = useLocation();
  const [menuOpen, setMenuOpen] = useState(false);
  return (
    <>
      <GlobalStyles styles={CLEAR_OF_BARS} />
      <SkipNavigationButton />
      <Header onOpenMenu={() => setMenuOpen(true)} />
      <Drawer open={menuOpen} onClose={() => setMenuOpen(false)} onClick={() => setMenuOpen(false)}>
        <Menu />
      </Drawer>
      <Box sx={{ display: 'flex' }}>
        <Box sx={SIDEBAR}>
          <Menu />
        </Box>
        <Box component="main" id="main-content" sx={{ flex: 1, minWidth: 0, p: { xs: 2, md: 3 } }}>
          <ErrorBoundary key={pathname} FallbackComponent={BrokenPage}>
            <Suspense fallback={<Spinner />}>{children}</Suspense>
          </ErrorBoundary>
        </Box>
      </Box>
      <ScrollRestoration />
    </>
  );
}
