import { LOCALES } from '@fob/domain';
import AccountIcon from '@mui/icons-material/AccountCircleOutlined';
import MenuIcon from '@mui/icons-material/Menu';
import TranslateIcon from '@mui/icons-material/Translate';
import Box from '@mui/material/Box';
import Button from '@mui/material/Button';
import IconButton from '@mui/material/IconButton';
import Menu from '@mui/material/Menu';
import MenuItem from '@mui/material/MenuItem';
import Typography from '@mui/material/Typography';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ToggleThemeButton } from 'react-admin';
import { signOut } from '../data/session';
import { useWorkplace } from '../data/workplace';
import { LANGUAGE_NAMES, locale, switchLanguage } from '../i18n/language';
import { useText } from '../i18n/use-text';
import { Frieze, FRIEZE_HEIGHT_PX } from './frieze';

const BAR_HEIGHT_PX = 52;
export const HEADER_HEIGHT_PX = BAR_HEIGHT_PX + FRIEZE_HEIGHT_PX;

const HEADER = {
  position: 'sticky',
  top: 0,
  zIndex: 'appBar',
  bgcolor: 'look.header',
  color: 'look.onHeader',
  displayPrint: 'none',
};

interface DropdownProps {
  icon: ReactElement;
  label: string;
  children: ReactNode;
}

function Dropdown({ icon, label, children }: DropdownProps): ReactElement {
  const [anchor, setAnchor] = useState<HTMLElement | null>(null);
  return (
    <>
      <Button
        color="inherit"
        startIcon={icon}
        aria-haspopup="menu"
        aria-label={label}
        onClick={(event) => setAnchor(event.currentTarget)}
        sx={{ minWidth: 0, px: { xs: 1, sm: 2 } }}
      >
        <Box component="bdi" sx={{ display: { xs: 'none', sm: 'inline' } }}>
          {label}
        </Box>
      </Button>
      <Menu anchorEl={anchor} open={anchor !== null} onClose={() => setAnchor(null)}>
        {children}
      </Menu>
    </>
  );
}

export function Header({ onOpenMenu }: { onOpenMenu: () => void }): ReactElement {
  const t = useText();
  const { company, user, logoUrl } = useWorkplace();
  return (
    <Box component="header" sx={HEADER}>
      <Box sx={{ height: BAR_HEIGHT_PX, px: 2, display: 'flex', alignItems: 'center', gap: 1 }}>
        <IconButton
          color="inherit"
          aria-label={t('shell.menu')}
          onClick={onOpenMenu}
          sx={{ display: { md: 'none' } }}
        >
          <MenuIcon />
        </IconButton>
        {logoUrl && (
          <Box
            component="img"
            src={logoUrl}
            alt=""
            sx={{
              height: 36,
              maxWidth: 120,
              objectFit: 'contain',
              bgcolor: 'white',
              borderRadius: 2,
            }}
          />
        )}
        <Typography
          variant="h6"
          component="p"
          dir="auto"
          noWrap
          sx={{ flex: 1, px: 1, lineHeight: 2.8, textAlign: 'left' }}
        >
          {company.name}
        </Typography>
        <Dropdown icon={<TranslateIcon />} label={LANGUAGE_NAMES[locale]}>
          {LOCALES.map((code) => (
            <MenuItem
              key={code}
              lang={code}
              selected={code === locale}
              onClick={() => switchLanguage(code)}
            >
              {LANGUAGE_NAMES[code]}
            </MenuItem>
          ))}
        </Dropdown>
        <ToggleThemeButton />
        <Dropdown icon={<AccountIcon />} label={user.name}>
          <MenuItem onClick={() => void signOut()}>{t('shell.signOut')}</MenuItem>
        </Dropdown>
      </Box>
      <Frieze />
    </Box>
  );
}
