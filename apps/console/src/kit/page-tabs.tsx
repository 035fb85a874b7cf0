import Tab from '@mui/material/Tab';
import Tabs from '@mui/material/Tabs';
import type { ReactElement } from 'react';
import { Link, useLocation } from 'react-router-dom';

/** Sister pages that share one entry of the menu. */
export function PageTabs({ tabs }: { tabs: { path: string; label: string }[] }): ReactElement {
  const { pathname } = useLocation();
  const current = tabs.find(({ path }) => path === pathname);
  return (
    <Tabs value={current?.path ?? false} variant="scrollable" sx={{ mb: 2, displayPrint: 'none' }}>
      {tabs.map(({ path, label }) => (
        <Tab key={path} value={path} label={label} component={Link} to={path} />
      ))}
    </Tabs>
  );
}
