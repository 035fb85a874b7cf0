import { SIGN_IN_CLIENTS } from '@fob/protocol';
import Alert from '@mui/material/Alert';
import Box from '@mui/material/Box';
import Stack from '@mui/material/Stack';
import { QRCodeSVG } from 'qrcode.react';
import type { ReactElement } from 'react';
import { CopyText, useText } from '../../kit';

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

/** The server's address for a phone: a camera opens the web app, and the installed app reads it. */
export function PhoneCode(): ReactElement {
  const t = useText();
  const url = window.location.origin + SIGN_IN_CLIENTS.phoneWeb.redirect;
  return (
    <Stack direction="row" sx={{ gap: 3, flexWrap: 'wrap', width: '100%' }}>
      <QRCodeSVG value={url} size={184} marginSize={4} title={t('start.code')} />
      <Box sx={{ flex: '1 1 260px' }}>
        <CopyText label={t('start.address')} text={url} />
        {LOOPBACK.test(window.location.hostname) && (
          <Alert severity="warning" sx={{ mt: 1.5 }}>
            {t('start.loopback')}
          </Alert>
        )}
      </Box>
    </Stack>
  );
}
