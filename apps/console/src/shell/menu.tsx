import Box from '@mui/material/Box';
import ListItemButton from '@mui/material/ListItemButton';
import Typography from '@mui/material/Typography';
import { useEffect, useRef, type ReactElement } from 'react';
import { NavLink, useMatch } from 'react-router-dom';
import { useCompany } from '../data/workplace';
import { useText } from '../i18n/use-text';
import { PILL_RADIUS } from '../theme/tokens';
import { MENU_GROUPS, type MenuEntry } from './feature';
import { FEATURES } from './features';

const ENTRIES = FEATURES.flatMap((feature) => feature.menu ?? []).sort((a, b) => a.order - b.order);

const LINK = {
  gap: 1.5,
  minHeight: 32,
  scrollMarginBlock: 48,
  px: 1.5,
  py: 0,
  borderRadius: PILL_RADIUS,
  typography: 'body2',
  '& svg': { fontSize: 20, color: 'text.secondary' },
  '&.active': { bgcolor: 'look.glaze', color: 'primary.main', fontWeight: 800 },
  '&.active svg': { color: 'inherit' },
};

function MenuLink({ path, label, icon: Icon, badge: Badge }: MenuEntry): ReactElement {
  const t = useText();
  const link = useRef<HTMLAnchorElement>(null);
  const isOpen = useMatch({ path, end: path === '/' }) !== null;
  // The menu is taller than a laptop's screen.
  useEffect(() => {
    if (isOpen) link.current?.scrollIntoView({ block: 'nearest' });
  }, [isOpen]);
  return (
    <ListItemButton ref={link} component={NavLink} to={path} end={path === '/'} sx={LINK}>
      <Icon />
      <Box component="span" sx={{ flex: 1 }}>
        {t(label)}
      </Box>
      {Badge && <Badge />}
    </ListItemButton>
  );
}

export function Menu(): ReactElement {
  const t = useText();
  const company = useCompany();
  const used = ENTRIES.filter((entry) => entry.when?.(company) ?? true);
  return (
    <Box component="nav" aria-label={t('shell.menu')} sx={{ width: 232, p: 1.5 }}>
      {MENU_GROUPS.map((group) => {
        const entries = used.filter((entry) => entry.group === group);
        if (entries.length === 0) return null;
        return (
          <Box key={group} role="group" aria-label={t(`shell.${group}`)} sx={{ mb: 1.5 }}>
            {group !== 'today' && (
              <Typography variant="caption" sx={{ px: 1.5, color: 'look.good', fontWeight: 800 }}>
                {t(`shell.${group}`)}
              </Typography>
            )}
            {entries.map((entry) => (
              <MenuLink key={entry.path} {...entry} />
            ))}
          </Box>
        );
      })}
    </Box>
  );
}
