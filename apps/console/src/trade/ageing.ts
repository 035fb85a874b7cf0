import { AGEING_DAYS, type Ageing, type Minor } from '@fob/domain';
import { useFormats, useText } from '../kit';

export interface AgeingPart {
  label: string;
  amountOf: (ageing: Ageing) => Minor;
}

/** The parts that add up to a balance: each age, then what was paid in advance if anything was. */
export function useAgeingParts(total: Ageing): AgeingPart[] {
  const t = useText();
  const { number: count } = useFormats();
  const ages = total.buckets.map((_, index): AgeingPart => {
    const after = AGEING_DAYS[index - 1] ?? -1;
    const last = AGEING_DAYS[index];
    const label =
      last === undefined
        ? t('trade.ageOver', { days: count(after) })
        : t('trade.ageRange', { from: count(after + 1), to: count(last) });
    return { label, amountOf: ({ buckets }) => buckets[index] ?? 0 };
  });
  const advance: AgeingPart = {
    label: t('trade.advance'),
    amountOf: (ageing) => ageing.advanceMinor,
  };
  return total.advanceMinor === 0 ? ages : [...ages, advance];
}
