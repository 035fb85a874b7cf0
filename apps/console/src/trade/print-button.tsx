import PrintIcon from '@mui/icons-material/PrintOutlined';
import Button from '@mui/material/Button';
import type { ReactElement } from 'react';
import { useText } from '../kit';

/** Prints the page itself unless told what else. */
export function PrintButton({
  onClick = () => window.print(),
}: {
  onClick?: () => void;
}): ReactElement {
  const t = useText();
  return (
    <Button variant="contained" startIcon={<PrintIcon />} onClick={() => onClick()}>
      {t('trade.print')}
    </Button>
  );
}
