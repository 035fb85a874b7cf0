import type { CatalogProduct } from '@fob/device';
import type { Line, Milli } from '@fob/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, joinParts } from '../../ui';
import { GoodsRow, QuantityLine } from '../orders/quantity-line';
import { useGoodsWords } from '../orders/use-goods-words';

export const CONDITIONS = ['saleable', 'damaged'] as const;

/** What comes back of one line, in base units, so that pieces of a carton can. */
export type Taken = Record<(typeof CONDITIONS)[number], Milli>;

export const NOTHING: Taken = { saleable: 0, damaged: 0 };

interface ReturnLineProps {
  line: Line;
  product: CatalogProduct | undefined;
  returnableMilli: Milli;
  taken: Taken;
  onChange: (taken: Taken) => void;
}

export function ReturnLine({
  line,
  product,
  returnableMilli,
  taken,
  onChange,
}: ReturnLineProps): ReactElement {
  const { t } = useTranslation();
  const words = useGoodsWords();
  const name = words.name(product);
  const rate = line.free ? t('returns.freeGoods') : words.chargedRate(line, product);
  const spareMilli = returnableMilli - taken.saleable - taken.damaged;
  const lineName = [name, line.free ? rate : line.pack?.name].filter(Boolean).join(', ');
  return (
    <GoodsRow testID="product" highlighted={spareMilli < returnableMilli}>
      <Text bold>{name}</Text>
      <Text size="caption" color="inkSoft">
        {joinParts(
          t('returns.left', { quantity: words.quantity(returnableMilli, product?.unit) }),
          rate,
        )}
      </Text>
      {CONDITIONS.map((condition) => (
        <QuantityLine
          key={condition}
          secondary
          title={t(`returns.${condition}`)}
          detail=""
          name={`${lineName}, ${t(`returns.${condition}`)}`}
          valueMilli={taken[condition]}
          maxMilli={Math.max(0, taken[condition] + spareMilli)}
          onChange={(unitsMilli) => onChange({ ...taken, [condition]: unitsMilli })}
        />
      ))}
    </GoodsRow>
  );
}
