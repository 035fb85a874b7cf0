import { type CartPrices, type CatalogProduct, queries } from '@fob/device';
import {
  type CartEntry,
  type Id,
  LIMITS,
  type Milli,
  type PriceBook,
  type PricedQuote,
  quoteCart,
  schemeHints,
  type SchemeHints,
} from '@fob/domain';
import { useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LiveResult, monitoring, useDevice, useLiveQuery } from '../../app';
import { useToast } from '../../ui';
import { type CartDraft, type CartParams, draftKey } from './cart-draft';
import { counted, productIdsOf, quantityOf, withQuantity } from './cart-entries';

export interface CartEdits {
  change(fields: Partial<CartDraft>): void;
  /** Sets the quantity of a product, or of its pack, from what the cart holds at that moment. */
  count(item: CatalogProduct, pack: string | undefined, next: (current: Milli) => Milli): void;
}

export interface Cart extends CartDraft, CartEdits, PricedQuote {
  book: PriceBook;
  hints: SchemeHints;
  productOf(id: Id): CatalogProduct | undefined;
  /** Entries that cannot be sold today, and so are not in the bill. */
  unavailable: CartEntry[];
  /** False for the moment in which an entry's product is still being read. */
  complete: boolean;
}

interface CartState extends CartDraft {
  /** The products that were counted, so that a tap is priced before the database has answered. */
  touched: ReadonlyMap<Id, CatalogProduct>;
}

/** The cart's contents. Every change is saved as it is made. */
function useContents(params: CartParams, opened: CartDraft): CartState & CartEdits {
  const { t } = useTranslation();
  const { drafts } = useDevice();
  const toast = useToast();
  const key = draftKey(params);
  const [state, setState] = useState<CartState>({ ...opened, touched: new Map() });
  // Two scans can arrive between renders.
  const latest = useRef(state);

  const change = useCallback(
    (fields: Partial<CartState>) => {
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

  return useMemo(() => ({ ...state, change, count }), [state, change, count]);
}

function priced(
  { touched, ...contents }: CartState & CartEdits,
  { book, products }: CartPrices,
  loading: boolean,
): Cart {
  const productOf = (id: Id): CatalogProduct | undefined => products.get(id) ?? touched.get(id);
  const { quote, bill, unavailable } = quoteCart(
    book,
    contents.entries,
    (id) => productOf(id)?.product,
  );
  const complete = !loading || unavailable.every(({ productId }) => productOf(productId));
  return {
    ...contents,
    book,
    quote,
    bill,
    productOf,
    complete,
    hints: schemeHints(quote),
    unavailable: complete ? unavailable : [],
  };
}

/** The cart, priced afresh whenever it or the catalog changes. Null if the shop has left the phone. */
export function useCart(params: CartParams, opened: CartDraft): LiveResult<Cart | null> {
  const contents = useContents(params, opened);
  const prices = useLiveQuery(
    queries.cartPrices(params.customerId, productIdsOf(contents.entries)),
  );
  const { data, loading } = prices;
  const cart = useMemo(() => data && priced(contents, data, loading), [contents, data, loading]);
  return { ...prices, data: cart };
}
