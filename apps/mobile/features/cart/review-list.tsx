import type { CatalogProduct } from '@fob/device';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyncStatus } from '../../app';
import { Button, EmptyState, List, Notice, Stack, Text, useConfirm, useFormats } from '../../ui';
import { BillTotals } from '../orders/bill-totals';
import { useGoodsWords } from '../orders/use-goods-words';
import { useCart, useCartHandle } from './cart-context';
import { productIdsOf } from './cart-entries';
import { NoteSheet } from './note-sheet';
import { ProductRow } from './product-row';

interface ReviewProps {
  onBrowse: () => void;
}

function ReviewFooter({ onBrowse }: ReviewProps): ReactElement {
  const cart = useCart();
  const { change, params } = useCartHandle();
  const { t } = useTranslation();
  const formats = useFormats();
  const words = useGoodsWords();
  const confirm = useConfirm();
  const { syncedAt } = useSyncStatus();
  const [writingNote, setWritingNote] = useState(false);
  const hint = cart.hints.order;

  async function clear(): Promise<void> {
    const question = { title: t('cart.clear.title'), message: t('cart.clear.message') };
    if (!(await confirm({ ...question, confirmLabel: t('cart.clear.action'), danger: true })))
      return;
    change({ entries: [], note: '' });
    onBrowse();
  }

  return (
    <Stack padded gap="sm">
      {hint && (
        <Notice
          tone="good"
          icon="gift"
          message={t('cart.hint.slab', {
            more: formats.money(hint.moreMinor),
            percent: words.percent(hint.percent),
          })}
        />
      )}
      <BillTotals totals={cart.bill} />
      {syncedAt !== null && (
        <Text size="caption" color="inkSoft" align="center">
          {t('cart.pricesAsOf', { time: formats.dateTime(syncedAt) })}
        </Text>
      )}
      <Button kind="secondary" icon="add" label={t('cart.addProducts')} onPress={onBrowse} />
      {params.amendOrderId === undefined && (
        <Button
          kind="quiet"
          icon="edit"
          label={cart.note || t('cart.addNote')}
          onPress={() => setWritingNote(true)}
        />
      )}
      <Button kind="quiet" icon="remove" label={t('cart.clear.action')} onPress={clear} />
      {writingNote && (
        <NoteSheet
          note={cart.note}
          onSave={(note) => change({ note })}
          onClose={() => setWritingNote(false)}
        />
      )}
    </Stack>
  );
}

const renderLine = (item: CatalogProduct): ReactElement => <ProductRow reviewing item={item} />;

/** What is in the cart, each line with its rate, tax and total, and the bill's totals. */
export function ReviewList({ onBrowse }: ReviewProps): ReactElement {
  const { t } = useTranslation();
  const cart = useCart();
  const forSale = cart.entries.filter((entry) => !cart.unavailable.includes(entry));
  const items = productIdsOf([...forSale, ...cart.bill.lines]).flatMap(
    (id) => cart.productOf(id) ?? [],
  );
  return (
    <List
      items={items}
      keyOf={({ product }) => product.id}
      rowHeight={104}
      renderItem={renderLine}
      footer={items.length > 0 ? <ReviewFooter onBrowse={onBrowse} /> : undefined}
      empty={
        <EmptyState icon="cart" title={t('cart.empty.title')} message={t('cart.empty.message')}>
          <Button kind="secondary" icon="add" label={t('cart.addProducts')} onPress={onBrowse} />
        </EmptyState>
      }
    />
  );
}
