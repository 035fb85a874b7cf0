import Box from '@mui/material/Box';
import CircularProgress from '@mui/material/CircularProgress';
import type { ReactElement } from 'react';
import { useText } from '../i18n/use-text';

export function Spinner(): ReactElement {
  const t = useText();
  return (
    <Box sx={{ display: 'grid', placeItems: 'center', py: 8 }}>
      <CircularProgress aria-label={t('kit.loading')} sx={{ color: 'look.turquoise' }} />
    </Box>
  );
}
