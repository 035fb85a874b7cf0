import { asciiDigits } from '@fob/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { buzz } from '../../platform/haptics';
import { IconButton, SearchField, useToast } from '../../ui';
import { useBarcodeReader } from '../scanner/use-barcode-reader';

const SURELY_A_BARCODE = /^\d{8,}$/;

interface ProductSearchProps {
  text: string;
  autoFocus: boolean;
  onChange: (text: string) => void;
  onScan: () => void;
}

/** The search field. A keyboard-wedge scanner types a code into it and presses Enter. */
export function ProductSearch({
  text,
  autoFocus,
  onChange,
  onScan,
}: ProductSearchProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { read, choice } = useBarcodeReader(({ product }) =>
    toast(t('scanner.added', { name: product.name })),
  );

  async function enter(typed: string): Promise<void> {
    const code = asciiDigits(typed).trim();
    const isBarcode = SURELY_A_BARCODE.test(code);
    // Emptied before the look-up, because the next scan may be typed meanwhile.
    if (isBarcode) onChange('');
    const known = code !== '' && (await read(code));
    if (isBarcode && !known) {
      buzz('warning');
      toast(t('scanner.unknown'), 'owes');
    }
    if (!isBarcode && known) onChange('');
    if (!isBarcode && !known) Keyboard.dismiss();
  }

  return (
    <>
      <SearchField
        label={t('cart.search')}
        value={text}
        autoFocus={autoFocus}
        onChangeText={onChange}
        // react-native-web reads only this older name of `submitBehavior`.
        blurOnSubmit={false}
        onSubmitEditing={({ nativeEvent }) => void enter(nativeEvent.text)}
        action={<IconButton kind="primary" icon="scan" label={t('cart.scan')} onPress={onScan} />}
      />
      {choice}
    </>
  );
}
