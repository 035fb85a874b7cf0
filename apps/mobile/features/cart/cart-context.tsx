import { createContext, type ReactElement, type ReactNode, use, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '../../app';
import { Screen } from '../../ui';
import { ShopGone } from '../customers/shop-gone';
import type { CartDraft, CartParams } from './cart-draft';
import { type CartEdits, useCartContents } from './use-cart-contents';
import { type PricedCart, usePricedCart } from './use-priced-cart';

/** What stays the same while the cart is filled. */
interface CartHandle extends CartEdits {
  params: CartParams;
  shopName: string;
}

// Two contexts, so that a tap redraws its row and the total, and not the screen around them.
const HandleContext = createContext<CartHandle | null>(null);
const PricedContext = createContext<PricedCart | null>(null);

interface CartProviderProps {
  params: CartParams;
  draft: CartDraft;
  children: ReactNode;
}

export function CartProvider({ params, draft, children }: CartProviderProps): ReactElement {
  const { t } = useTranslation();
  const [contents, edits] = useCartContents(params, draft);
  const result = usePricedCart(params.customerId, contents);
  const shopName = result.data?.book.customer.name ?? '';
  const handle = useMemo(() => ({ ...edits, params, shopName }), [edits, params, shopName]);
  if (!result.data) {
    return (
      <Screen title={t('cart.title')}>
        <Loaded result={result}>{() => <ShopGone />}</Loaded>
      </Screen>
    );
  }
  return (
    <HandleContext value={handle}>
      <PricedContext value={result.data}>{children}</PricedContext>
    </HandleContext>
  );
}

function provided<T>(value: T | null): T {
  if (!value) throw new Error('A part of the cart is drawn outside a CartProvider');
  return value;
}

export const useCartHandle = (): CartHandle => provided(use(HandleContext));

/** The cart at today's prices. Whatever uses it is redrawn on every change. */
export const useCart = (): PricedCart => provided(use(PricedContext));
