import Alert from '@mui/material/Alert';
import Button from '@mui/material/Button';
import type { ReactElement } from 'react';
import { Link } from 'react-router-dom';
import { useText } from '../../kit';
import { STEPS, useProgress } from './progress';

/** Points to the checklist until the company has its first order. */
export function StartReminder(): ReactElement | null {
  const t = useText();
  const { data: progress } = useProgress();
  const next = progress && !progress.order && STEPS.find((step) => !progress[step]);
  if (!next) return null;
  const action = (
    <Button variant="contained" component={Link} to="/start">
      {t('start.continue')}
    </Button>
  );
  return (
    <Alert
      severity="info"
      icon={false}
      action={action}
      sx={{ mb: 2, p: 2, '& .MuiAlert-action': { p: 0, mr: 0 } }}
    >
      <strong>{t('start.welcome')}</strong> {t('start.next', { step: t(`start.${next}`) })}
    </Alert>
  );
}
