import { SIGN_IN_CLIENTS } from '@fob/protocol';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { parseServerAddress } from '../../app/session/server-address';
import { BarcodeCamera, useCameraAccess } from '../../platform/barcode-camera';
import { buzz } from '../../platform/haptics';
import { Notice, RADIUS, Sheet, Text, themedStyles } from '../../ui';

interface ServerScannerProps {
  onServer(server: string): void;
  onClose(): void;
}

/** Reads the QR code that the console shows, which is the address of the server's web app. */
export default function ServerScanner({ onServer, onClose }: ServerScannerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const access = useCameraAccess();
  const [problem, setProblem] = useState<'foreign' | 'noCamera'>();
  const shown = access === 'denied' ? 'noCamera' : problem;

  function onCode(code: string): void {
    const address = parseServerAddress(code);
    if (!('server' in address) || !code.endsWith(SIGN_IN_CLIENTS.phoneWeb.redirect)) {
      return setProblem('foreign');
    }
    buzz('success');
    onServer(address.server);
  }

  return (
    <Sheet title={t('signIn.scan.open')} onClose={onClose}>
      {shown ? (
        <Notice message={t(`signIn.scan.${shown}`)} />
      ) : (
        <Text color="inkSoft">{t('signIn.scan.hint')}</Text>
      )}
      {shown !== 'noCamera' && (
        <View style={styles.view}>
          {access === 'granted' && (
            <BarcodeCamera reads="qr" onCode={onCode} onFailure={() => setProblem('noCamera')} />
          )}
        </View>
      )}
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  view: {
    height: 280,
    overflow: 'hidden',
    borderRadius: RADIUS.tile,
    backgroundColor: colors.glaze,
  },
}));
