import type { Totals } from '@fob/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider, Figure, Panel, useFormats } from '../../ui';

export function BillTotals({ totals }: { totals: Totals }): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormats();
  return (
    <Panel>
      <Figure
        label={t('orders.bill.subtotal')}
        value={money(totals.subtotalMinor)}
        testID="subtotal"
      />
      <Figure label={t('orders.bill.tax')} value={money(totals.taxMinor)} testID="tax" />
      {totals.furtherTaxMinor > 0 && (
        <Figure label={t('orders.bill.furtherTax')} value={money(totals.furtherTaxMinor)} />
      )}
      <Divider />
      <Figure strong label={t('orders.bill.total')} value={money(totals.totalMinor)} />
      {totals.discountMinor > 0 && (
        <Figure
          label={t('orders.bill.discount')}
          value={money(totals.discountMinor)}
          color="good"
        />
      )}
    </Panel>
  );
}
