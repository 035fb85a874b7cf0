import { type BarcodeMatch, queries } from '@fob/device';
import { ONE } from '@fob/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../app';
import { buzz } from '../../platform/haptics';
import { OptionSheet } from '../../ui';
import { useCartHandle } from '../cart/cart-context';

interface BarcodeReader {
  /** Adds one of what the code stands for. False when the catalog does not have it. */
  read(code: string): Promise<boolean>;
  /** Asks which product is meant, while a code that several share waits for an answer. */
  choice: ReactElement | null;
}

/** Turns a barcode into a cart line, for the camera and for a keyboard-wedge scanner alike. */
export function useBarcodeReader(onAdded: (match: BarcodeMatch) => void): BarcodeReader {
  const { t } = useTranslation();
  const { count } = useCartHandle();
  const device = useDevice();
  const [rivals, setRivals] = useState<BarcodeMatch[]>([]);

  function add(match: BarcodeMatch | undefined): void {
    if (!match) return;
    count(match, match.pack, (current) => current + ONE);
    buzz('success');
    onAdded(match);
  }

  async function read(code: string): Promise<boolean> {
    const matches = await device.read(queries.barcode(code));
    if (matches.length > 1) setRivals(matches);
    else add(matches[0]);
    return matches.length > 0;
  }

  const options = rivals.map(({ product, pack }, index) => ({
    value: index,
    label: product.name,
    detail: pack ?? product.sku,
  }));
  const choice =
    rivals.length > 0 ? (
      <OptionSheet
        title={t('scanner.which')}
        options={options}
        onChoose={(index) => add(rivals[index])}
        onClose={() => setRivals([])}
      />
    ) : null;
  return { read, choice };
}
