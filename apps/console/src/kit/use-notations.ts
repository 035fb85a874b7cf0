import { decimalText, LIMITS, ONE, parseDecimal, unscaleNumber } from '@fob/domain';
import type { Text } from '../i18n/catalog';
import { useText } from '../i18n/use-text';
import { useFormats } from './use-formats';

const FINE_DECIMALS = 3;

/** How one kind of number is typed. */
export interface Notation {
  /** The value, or what is wrong with the text. */
  read(text: string, signed?: boolean): number | { complaint: string };
  write(value: number): string;
}

interface Bounds {
  decimals: number;
  /** Scaled by `decimals`, like the value. */
  max: number;
  /** What to type instead of something that is no number. */
  advice: string;
}

function readerOf({ decimals, max, advice }: Bounds, t: Text): Notation['read'] {
  const tooLarge = { complaint: t('kit.tooLarge', { max: unscaleNumber(max, decimals) }) };
  return (text, signed = false) => {
    const parsed = parseDecimal(text, decimals);
    if (parsed.ok) {
      if (parsed.value < 0 && !signed) return { complaint: t('kit.notNegative') };
      return Math.abs(parsed.value) > max ? tooLarge : parsed.value;
    }
    if (parsed.problem === 'tooLarge') return tooLarge;
    const tooFine = parsed.problem === 'tooManyDecimals' && decimals > 0;
    return { complaint: tooFine ? t('kit.tooManyDecimals', { decimals }) : advice };
  };
}

export function useNotations(): Record<'money' | 'quantity' | 'percent' | 'count', Notation> {
  const t = useText();
  const { decimals } = useFormats();
  const reader = (bounds: Bounds): Notation['read'] => readerOf(bounds, t);
  return {
    money: {
      read: reader({ decimals, max: LIMITS.amountMinor, advice: t('kit.badAmount') }),
      write: (minor) => decimalText(minor, decimals),
    },
    quantity: {
      read: reader({ decimals: FINE_DECIMALS, max: LIMITS.qtyMilli, advice: t('kit.badQuantity') }),
      write: (milli) => String(milli / ONE),
    },
    percent: {
      read(text) {
        const bounds = { decimals: FINE_DECIMALS, max: 100 * ONE, advice: t('kit.badPercent') };
        const read = reader(bounds)(text.replace(/[%٪]\s*$/, ''));
        return typeof read === 'number' ? unscaleNumber(read, FINE_DECIMALS) : read;
      },
      write: String,
    },
    count: {
      read: reader({ decimals: 0, max: LIMITS.packFactor, advice: t('kit.badCount') }),
      write: String,
    },
  };
}
