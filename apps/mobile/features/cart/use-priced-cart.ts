import { type CartPrices, type CatalogProduct, queries } from '@fob/device';
import {
  type CartEntry,
  type Id,
  type PriceBook,
  type PricedQuote,
  quoteCart,
  schemeHints,
  type SchemeHints,
} from '@fob/domain';
import { useMemo } from 'react';
import { type LiveResult, useLiveQuery } from '../../app';
import type { CartDraft } from './cart-draft';
import { productIdsOf } from './cart-entries';
import type { CartContents } from './use-cart-contents';

export interface PricedCart extends CartDraft, PricedQuote {
  book: PriceBook;
  hints: SchemeHints;
  productOf(id: Id): CatalogProduct | undefined;
  /** Entries that cannot be sold today, and so are not in the bill. */
  unavailable: CartEntry[];
  /** False for the moment in which an entry's product is still being read. */
  complete: boolean;
}

function priced(
  { touched, ...contents }: CartContents,
  { book, products }: CartPrices,
  loading: boolean,
): PricedCart {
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
export function usePricedCart(
  customerId: Id,
  contents: CartContents,
): LiveResult<PricedCart | null> {
  const prices = useLiveQuery(queries.cartPrices(customerId, productIdsOf(contents.entries)));
  const { data, loading } = prices;
  const cart = useMemo(() => data && priced(contents, data, loading), [contents, data, loading]);
  return { ...prices, data: cart };
}
