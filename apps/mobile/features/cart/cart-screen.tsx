import { usePreventRemove } from '@react-navigation/native';
import { lazy, type ReactElement, Suspense, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { monitoring, type ScreenProps, useDevice } from '../../app';
import { ErrorState, LoadingState, Screen } from '../../ui';
import { CartProvider } from './cart-context';
import { type CartDraft, type CartParams, openDraft } from './cart-draft';
import { CartView } from './cart-view';
import { useMayReplace } from './use-may-replace';

const Scanner = lazy(() => import('../scanner/scanner'));

function CartModes(): ReactElement {
  const { t } = useTranslation();
  const [mode, setMode] = useState<'listing' | 'searching' | 'scanning'>('listing');
  // The scanner shares the cart's state, so it is a mode of this screen, which "back" leaves.
  usePreventRemove(mode === 'scanning', () => setMode('listing'));

  if (mode !== 'scanning')
    return <CartView searching={mode === 'searching'} onScan={() => setMode('scanning')} />;
  const loading = (
    <Screen title={t('scanner.title')}>
      <LoadingState />
    </Screen>
  );
  return (
    <Suspense fallback={loading}>
      <Scanner onDone={() => setMode('listing')} onSearch={() => setMode('searching')} />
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

  if (draft && draft !== 'failed') {
    return (
      <CartProvider params={params} draft={draft}>
        <CartModes />
      </CartProvider>
    );
  }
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
