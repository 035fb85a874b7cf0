import { LIMITS, type Payloads } from '@fob/domain';
import type { ReactElement } from 'react';
import { DialogButton, FormDialog, PageTabs, useCommands, useText, WordsInput } from '../../kit';
import { BLANK_GOODS, entriesIn, GoodsInput, readProducts, type GoodsRow } from '../../trade';

type StockRecord = Payloads['stock.record'];

async function inBaseUnits(rows: GoodsRow[]): Promise<StockRecord['lines']> {
  const entries = entriesIn(rows);
  const products = await readProducts(entries.map((entry) => entry.productId));
  return entries.map(({ productId, pack, qtyMilli }) => {
    const factor = products.get(productId)?.packs.find(({ name }) => name === pack)?.factor ?? 1;
    return { productId, qtyMilli: qtyMilli * factor };
  });
}

function StockDialog({
  kind,
  onClose,
}: Pick<StockRecord, 'kind'> & { onClose: () => void }): ReactElement {
  const t = useText();
  const send = useCommands();
  return (
    <FormDialog<{ lines: GoodsRow[]; note: string }>
      wide
      title={t(`stock.${kind}Action`)}
      text={t(`stock.${kind}Hint`)}
      defaultValues={{ lines: [BLANK_GOODS], note: '' }}
      submit={async ({ lines, note }) =>
        send({ kind: 'stock.record', payload: { kind, note, lines: await inBaseUnits(lines) } })
      }
      onClose={onClose}
    >
      <WordsInput source="note" label={t('stock.reference')} />
      <GoodsInput max={LIMITS.stockLines} />
    </FormDialog>
  );
}

export function StockActions(): ReactElement {
  const t = useText();
  return (
    <>
      {(['count', 'receipt'] as const).map((kind) => (
        <DialogButton
          key={kind}
          variant={kind === 'receipt' ? 'contained' : 'outlined'}
          label={t(`stock.${kind}Action`)}
        >
          {(close) => <StockDialog kind={kind} onClose={close} />}
        </DialogButton>
      ))}
    </>
  );
}

export const MOVES_PATH = '/stock/moves';

export function StockTabs(): ReactElement {
  const t = useText();
  const tabs = [
    { path: '/stock', label: t('stock.levels') },
    { path: MOVES_PATH, label: t('stock.moves') },
  ];
  return <PageTabs tabs={tabs} />;
}
