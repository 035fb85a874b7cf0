import { type Device, queries } from '@fob/device';
import { type CartEntry, cartEntriesOf, type Id, type Order } from '@fob/domain';
import type { ScreenParams } from '../../app';
import { counted } from './cart-entries';

export type CartParams = ScreenParams['Cart'];

/** A cart as it is kept on disk. It holds no prices, so it is always quoted at today's. */
export interface CartDraft {
  entries: CartEntry[];
  note: string;
}

/** A shop has one cart for a new order, and one for each order that is being amended. */
export function draftKey({
  customerId,
  amendOrderId,
}: {
  customerId: Id;
  amendOrderId?: Id;
}): string {
  return amendOrderId ? `amend:${amendOrderId}` : `cart:${customerId}`;
}

async function sourceOrder(device: Device, params: CartParams): Promise<Order | null> {
  if (params.repeat) return device.read(queries.lastOrder(params.customerId));
  const orderId = params.amendOrderId ?? params.fromOrderId;
  return orderId ? ((await device.read(queries.order(orderId)))?.order ?? null) : null;
}

/** What a cart opens with: its saved draft, or the goods of the order that it starts from. */
export async function openDraft(
  device: Device,
  params: CartParams,
  mayReplace: () => Promise<boolean>,
): Promise<CartDraft> {
  const saved = await device.drafts.load<CartDraft>(draftKey(params));
  const kept = { entries: counted(saved?.entries ?? []), note: saved?.note ?? '' };
  const order = await sourceOrder(device, params);
  if (!order) return kept;
  if (kept.entries.length > 0 && (params.amendOrderId || !(await mayReplace()))) return kept;

  const draft = { entries: cartEntriesOf(order), note: params.fromOrderId ? order.note : '' };
  // An amendment that is only looked at must not outlive later changes to its order.
  if (!params.amendOrderId) await device.drafts.save(draftKey(params), draft);
  return draft;
}
