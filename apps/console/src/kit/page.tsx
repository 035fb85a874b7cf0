import ArrowBackIcon from '@mui/icons-material/ArrowBack';
import Box from '@mui/material/Box';
import IconButton from '@mui/material/IconButton';
import Stack from '@mui/material/Stack';
import Typography from '@mui/material/Typography';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Link } from 'react-router-dom';
import { useCompany } from '../data/workplace';
import { direction } from '../i18n/language';
import { useText } from '../i18n/use-text';
import { asLastShown } from './use-return-to';

export interface PageProps {
  title: string;
  subtitle?: ReactNode;
  /** Where the arrow before the title leads. */
  backTo?: string;
  /** Buttons, the main one last. */
  actions?: ReactNode;
  children?: ReactNode;
}

export function Page({ title, subtitle, backTo, actions, children }: PageProps): ReactElement {
  const t = useText();
  const company = useCompany();
  useEffect(() => {
    document.title = `${title} · ${company.name}`;
  }, [title, company.name]);
  return (
    <>
      <Stack direction="row" sx={{ alignItems: 'center', flexWrap: 'wrap', gap: 1, mb: 2 }}>
        {backTo && (
          <IconButton
            component={Link}
            to={asLastShown(backTo)}
            aria-label={t('kit.back')}
            sx={{ displayPrint: 'none' }}
          >
            <ArrowBackIcon sx={{ scale: direction === 'rtl' ? '-1 1' : undefined }} />
          </IconButton>
        )}
        <Box sx={{ flex: '1 1 240px', minWidth: 0, overflowWrap: 'anywhere' }}>
          <Typography variant="h1">
            <bdi>{title}</bdi>
          </Typography>
          {subtitle && (
            <Typography variant="body2" component="div" sx={{ color: 'text.secondary' }}>
              {subtitle}
            </Typography>
          )}
        </Box>
        <Stack direction="row" sx={{ flexWrap: 'wrap', gap: 1, displayPrint: 'none' }}>
          {actions}
        </Stack>
      </Stack>
      {children}
    </>
  );
}

interface SectionProps {
  title: string;
  hint?: string;
  children: ReactNode;
}

/** A titled part of a page or form: the words at the side, the content beside them. */
export function Section({ title, hint, children }: SectionProps): ReactElement {
  return (
    <Box
      component="section"
      aria-label={title}
      sx={{
        display: 'grid',
        gridTemplateColumns: { xs: 'minmax(0, 1fr)', lg: '220px minmax(0, 760px)' },
        gap: { xs: 1, lg: 4 },
        py: 2,
        borderTop: 1,
        borderColor: 'divider',
      }}
    >
      <div>
        <Typography variant="h2">{title}</Typography>
        {hint && (
          <Typography variant="caption" component="p" sx={{ color: 'text.secondary', mt: 0.5 }}>
            {hint}
          </Typography>
        )}
      </div>
      <div>{children}</div>
    </Box>
  );
}

/** Fields side by side, as many as fit. */
export function Row({ children }: { children: ReactNode }): ReactElement {
  const gridTemplateColumns = 'repeat(auto-fit, minmax(min(170px, 100%), 1fr))';
  return (
    <Box sx={{ display: 'grid', gridTemplateColumns, columnGap: 2, alignItems: 'start' }}>
      {children}
    </Box>
  );
}
