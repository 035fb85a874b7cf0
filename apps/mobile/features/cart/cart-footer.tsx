import type { Submission } from '@fob/device';
import { bookingOf, describeReason } from '@fob/domain';
import { memo, type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, useCommand } from '../../app';
import { Button, Notice, useLocale, useToast } from '../../ui';
import { TotalBar } from '../orders/total-bar';
import { usePlace } from '../visits/use-place';
import { useCart, useCartHandle } from './cart-context';
import { draftKey } from './cart-draft';
import { useObjections } from './use-objections';

interface CartFooterProps {
  /** Left out while the cart is being reviewed. */
  onReview?: () => void;
}

/** The total, whatever stands against the order, and the button that books or amends it. */
export const CartFooter = memo(function CartFooter({ onReview }: CartFooterProps): ReactElement {
  const cart = useCart();
  const { params } = useCartHandle();
  const { t } = useTranslation();
  const { locale } = useLocale();
  const navigation = useAppNavigation();
  const toast = useToast();
  const placeFound = usePlace();
  const booking = useCommand('order.book');
  const amendment = useCommand('order.amend');
  const { book, quote, note } = cart;
  const { customerId, amendOrderId: orderId } = params;
  const ready = cart.complete && quote.items.length > 0;

  const submission = useMemo((): Submission | null => {
    if (!ready) return null;
    return orderId
      ? { id: amendment.id, kind: 'order.amend', payload: { orderId, ...quote } }
      : { id: booking.id, kind: 'order.book', payload: bookingOf(book, quote) };
  }, [ready, orderId, amendment.id, booking.id, book, quote]);
  const { reasons, blocking } = useObjections(submission);

  async function save(): Promise<void> {
    if (orderId) {
      if (!(await amendment.submit({ orderId, ...quote }, draftKey(params)))) return;
      toast(t('cart.amended'));
      return navigation.replace('Document', { kind: 'order', id: orderId, customerId });
    }
    const payload = { ...bookingOf(book, quote), ...(note && { note }), ...placeFound() };
    if (!(await booking.submit(payload, draftKey(params)))) return;
    const kind = payload.deliverLater ? 'order' : 'invoice';
    navigation.replace('Document', { kind, id: booking.id, customerId });
  }

  return (
    <>
      {reasons.length > 0 && (
        <Notice
          dense
          tone={blocking ? 'owes' : 'waiting'}
          message={reasons.map((reason) => describeReason(reason, locale)).join('\n')}
        />
      )}
      <TotalBar
        caption={t('orders.items', { count: quote.items.length })}
        totalMinor={cart.bill.totalMinor}
        onPress={onReview}
      >
        <Button label={t(orderId ? 'ui.save' : 'cart.book')} disabled={!ready} onPress={save} />
      </TotalBar>
    </>
  );
});
