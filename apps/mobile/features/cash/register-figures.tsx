import type { Minor, RegisterFigures } from '@fob/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider, Figure, useFormats } from '../../ui';

export function RegisterSum({ figures }: { figures: RegisterFigures }): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormats();
  return (
    <>
      <Figure label={t('cash.opening')} value={money(figures.openingMinor)} testID="opening" />
      <Figure
        label={t('cash.collected')}
        value={money(figures.collectedMinor)}
        testID="collected"
      />
      <Figure label={t('cash.expenses')} value={money(figures.expensesMinor)} testID="spent" />
      <Divider />
      <Figure
        strong
        label={t('cash.expected')}
        value={money(figures.expectedMinor)}
        testID="expected"
      />
    </>
  );
}

/** Counted less expected, in a word and an amount. */
export function Difference({ minor }: { minor: Minor }): ReactElement {
  const { t } = useTranslation();
  const side = minor < 0 ? 'short' : 'over';
  return (
    <Figure
      strong
      label={t(`cash.difference.${minor === 0 ? 'even' : side}`)}
      value={useFormats().money(Math.abs(minor))}
      color={minor === 0 ? 'good' : 'owes'}
      testID="difference"
    />
  );
}
