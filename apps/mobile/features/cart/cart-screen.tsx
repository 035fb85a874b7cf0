import { usePreventRemove } from '@react-navigation/native';
import { lazy, type ReactElement, Suspense, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, monitoring, type ScreenProps, useDevice } from '../../app';
import { ErrorState, LoadingState, Screen } from '../../ui';
import { ShopGone } from '../customers/shop-gone';
import { type CartDraft, type CartParams, openDraft } from './cart-draft';
import { CartView } from './cart-view';
import { useCart } from './use-cart';
import { useMayReplace } from './use-may-replace';

const Scanner = lazy(() => import('../scanner/scanner'));

function OpenCart({ params, draft }: { params: CartParams; draft: CartDraft }): ReactElement {
  const { t } = useTranslation();
  const result = useCart(params, draft);
  const [mode, setMode] = useState<'listing' | 'searching' | 'scanning'>('listing');
  const cart = result.data;
  // The scanner shares the cart's state, so it is a mode of this screen, which "back" leaves.
  usePreventRemove(mode === 'scanning' && !!cart, () => setMode('listing'));

  if (!cart) {
    return (
      <Screen title={t('cart.title')}>
        <Loaded result={result}>{() => <ShopGone />}</Loaded>
      </Screen>
    );
  }
  if (mode !== 'scanning') {
    return (
      <CartView
        cart={cart}
        params={params}
        searching={mode === 'searching'}
        onScan={() => setMode('scanning')}
      />
    );
  }
  const loading = (
    <Screen title={t('scanner.title')}>
      <LoadingState />
    </Screen>
  );
  return (
    <Suspense fallback={loading}>
      <Scanner
        cart={cart}
        onDone={() => setMode('listing')}
        onSearch={() => setMode('searching')}
      />
    </Suspense>
  );
}

function OpeningCart({ params }: { params: CartParams }): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const mayReplace = useMayReplace();
  const [draft, setDraft] = useState<CartDraft | 'failed' | null>(null);

  const open = (): Promise<void> =>
    openDraft(device, params, mayReplace).then(setDraft, (error: unknown) => {
      monitoring.report(error, 'cart');
      setDraft('failed');
    });
  const openOnce = useEffectEvent(open);
  useEffect(() => void openOnce(), []);

  if (draft && draft !== 'failed') return <OpenCart params={params} draft={draft} />;
  return (
    <Screen title={t('cart.title')}>
      {draft ? <ErrorState onRetry={open} /> : <LoadingState />}
    </Screen>
  );
}

export function CartScreen({ route: { params } }: ScreenProps<'Cart'>): ReactElement {
  // Navigating to a cart from a cart only changes the parameters, and must not keep its contents.
  return <OpeningCart key={JSON.stringify(params)} params={params} />;
}
