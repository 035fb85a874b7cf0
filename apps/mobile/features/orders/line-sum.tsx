import type { Line } from '@fob/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount, Inline, Text, useFormats } from '../../ui';
import { useGoodsWords } from './use-goods-words';

/** A line's tax and total, under its quantity. */
export function LineSum({ line }: { line: Line }): ReactElement {
  const { t } = useTranslation();
  const percent = useGoodsWords().percent(line.taxPercent);
  const amount = useFormats().money(line.taxMinor);
  return (
    <Inline wrap spread>
      <Text size="caption" color="inkSoft">
        {t('orders.bill.lineTax', { percent, amount })}
      </Text>
      <Amount minor={line.totalMinor} />
    </Inline>
  );
}
