import type { BarcodeMatch } from '@fob/device';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { BarcodeCamera, useCameraAccess } from '../../platform/barcode-camera';
import { buzz } from '../../platform/haptics';
import {
  Button,
  IconButton,
  LoadingState,
  Notice,
  RADIUS,
  Screen,
  Stack,
  themedStyles,
} from '../../ui';
import { useCart } from '../cart/cart-context';
import { ProductRow } from '../cart/product-row';
import { TotalBar } from '../orders/total-bar';
import { NoCamera } from './no-camera';
import { useBarcodeReader } from './use-barcode-reader';
import { useScanGate } from './use-scan-gate';

interface ScannerProps {
  onDone: () => void;
  onSearch: () => void;
}

/** Scans one barcode after another into the cart, with the last product and the total in view. */
export default function Scanner({ onDone, onSearch }: ScannerProps): ReactElement {
  const { t } = useTranslation();
  const cart = useCart();
  const styles = useStyles();
  const access = useCameraAccess();
  const [failed, setFailed] = useState(false);
  const [torch, setTorch] = useState(false);
  const passes = useScanGate();
  const [last, setLast] = useState<BarcodeMatch | 'unknown' | null>(null);
  const { read, choice } = useBarcodeReader(setLast);

  async function scan(code: string): Promise<void> {
    if (!passes(code) || choice || (await read(code))) return;
    buzz('warning');
    setLast('unknown');
  }

  const frame = { title: t('scanner.title'), subtitle: cart.book.customer.name, onBack: onDone };
  if (access !== 'granted' || failed) {
    return (
      <Screen {...frame} body="flush">
        {access === 'asking' ? (
          <LoadingState />
        ) : (
          <NoCamera cause={failed ? 'failed' : 'denied'} onSearch={onSearch} />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      {...frame}
      body="fill"
      actions={
        <IconButton
          kind="header"
          icon={torch ? 'torchOff' : 'torch'}
          label={t(torch ? 'scanner.torchOff' : 'scanner.torchOn')}
          onPress={() => setTorch(!torch)}
        />
      }
      footer={
        <TotalBar
          caption={t('orders.items', { count: cart.quote.items.length })}
          totalMinor={cart.bill.totalMinor}
        >
          <Button label={t('ui.done')} onPress={onDone} />
        </TotalBar>
      }
    >
      <View style={styles.view}>
        <BarcodeCamera
          reads="products"
          torch={torch}
          onCode={(code) => void scan(code)}
          onFailure={() => setFailed(true)}
        />
        <View style={styles.sight} />
      </View>
      <ScrollView style={styles.result} keyboardShouldPersistTaps="handled">
        {last && last !== 'unknown' ? (
          <ProductRow item={last} />
        ) : (
          <Stack padded>
            {last ? (
              <Notice tone="owes" message={t('scanner.unknown')} />
            ) : (
              <Notice dense tone="plain" icon="scan" message={t('scanner.aim')} />
            )}
          </Stack>
        )}
      </ScrollView>
      {choice}
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  view: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: '#000000',
  },
  sight: {
    width: '76%',
    height: '56%',
    maxHeight: 180,
    borderRadius: RADIUS.tile,
    borderWidth: 3,
    borderColor: colors.turquoise,
  },
  result: { flexGrow: 0, maxHeight: '55%' },
}));
