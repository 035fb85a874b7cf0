import type { CatalogProduct } from '@fob/device';
import { type Id, LIMITS, type Milli } from '@fob/domain';
import { useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { monitoring, useDevice } from '../../app';
import { useToast } from '../../ui';
import { type CartDraft, type CartParams, draftKey } from './cart-draft';
import { counted, quantityOf, withQuantity } from './cart-entries';

export interface CartEdits {
  current(): CartDraft;
  change(fields: Partial<CartDraft>): void;
  /** Sets the quantity of a product, or of its pack, from what the cart holds at that moment. */
  count(item: CatalogProduct, pack: string | undefined, next: (current: Milli) => Milli): void;
}

export interface CartContents extends CartDraft {
  /** The products that were counted, so that a tap is priced before the database has answered. */
  touched: ReadonlyMap<Id, CatalogProduct>;
}

/** The cart's contents. Every change is saved as it is made. */
export function useCartContents(params: CartParams, opened: CartDraft): [CartContents, CartEdits] {
  const { t } = useTranslation();
  const { drafts } = useDevice();
  const toast = useToast();
  const key = draftKey(params);
  const [state, setState] = useState<CartContents>({ ...opened, touched: new Map() });
  // Two scans can arrive between renders.
  const latest = useRef(state);

  const change = useCallback(
    (fields: Partial<CartContents>) => {
      latest.current = { ...latest.current, ...fields };
      setState(latest.current);
      const { entries, note } = latest.current;
      drafts.save(key, { entries: counted(entries), note } satisfies CartDraft).catch((error) => {
        monitoring.report(error, 'cart');
        toast(t('cart.notSaved'), 'owes');
      });
    },
    [drafts, key, t, toast],
  );

  const count = useCallback<CartEdits['count']>(
    (item, pack, next) => {
      const { entries: before, touched } = latest.current;
      const unit = { productId: item.product.id, pack };
      const entries = withQuantity(before, unit, next(quantityOf(before, unit)));
      if (counted(entries).length > LIMITS.orderLines) {
        return toast(t('cart.full', { max: LIMITS.orderLines }), 'owes');
      }
      change({ entries, touched: new Map(touched).set(unit.productId, item) });
    },
    [change, t, toast],
  );

  const edits = useMemo(() => ({ current: () => latest.current, change, count }), [change, count]);
  return [state, edits];
}
