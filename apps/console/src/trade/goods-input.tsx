import type { CartEntry, Id, Milli } from '@fob/domain';
import Box from '@mui/material/Box';
import { useEffect, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { ChoiceInput, PickInput, QuantityInput, RowsInput, useText } from '../kit';
import { useProductsOf } from './products';

/** One row of goods as it is typed. An empty pack stands for single units. */
export interface GoodsRow {
  productId: Id | null;
  pack: string | null;
  qtyMilli: Milli | null;
}

export const BLANK_GOODS: GoodsRow = { productId: null, pack: null, qtyMilli: null };

/** The rows that are filled in well enough to count. */
export function entriesIn(rows: readonly GoodsRow[]): CartEntry[] {
  return rows.flatMap(({ productId, pack, qtyMilli }) =>
    productId && typeof qtyMilli === 'number'
      ? [{ productId, qtyMilli, ...(pack && { pack }) }]
      : [],
  );
}

function PackInput({ path }: { path: (field: string) => string }): ReactElement | null {
  const t = useText();
  const { setValue } = useFormContext();
  const source = path('pack');
  const [productId, pack] = useWatch({ name: [path('productId'), source] }) as [
    Id | null,
    string | null,
  ];
  const packs = useProductsOf(productId ? [{ productId }] : []).data?.get(productId ?? '')?.packs;
  // Another product was picked, which does not come in the pack of the last one.
  const stale = Boolean(pack) && packs?.every(({ name }) => name !== pack);
  useEffect(() => {
    if (stale) setValue(source, null);
  }, [stale, source, setValue]);
  if (!packs?.length) return null;
  const choices = packs.map(({ name }) => ({ id: name, name }));
  return (
    <ChoiceInput
      source={source}
      label={t('trade.pack')}
      choices={choices}
      emptyText={t('trade.loose')}
    />
  );
}

/** The form's `lines`: products, each in single units or in one of its packs. */
export function GoodsInput({ max }: { max: number }): ReactElement {
  const t = useText();
  return (
    <RowsInput
      source="lines"
      blank={BLANK_GOODS}
      addLabel={t('trade.addProduct')}
      min={1}
      max={max}
    >
      {(path) => (
        <>
          <Box sx={{ flex: 3, minWidth: 0 }}>
            <PickInput
              list="products"
              source={path('productId')}
              label={t('trade.product')}
              isRequired
            />
          </Box>
          <Box sx={{ flex: 1, minWidth: 0 }}>
            <QuantityInput source={path('qtyMilli')} label={t('trade.quantity')} isRequired />
          </Box>
          <Box sx={{ flex: 1, minWidth: 0 }}>
            <PackInput path={path} />
          </Box>
        </>
      )}
    </RowsInput>
  );
}
