import type { Command, Id, Reason, Verdict } from '@fob/domain';
import type { ReviewKind } from '@fob/protocol';
import { NOT_REVIEWED, type VerdictEntry } from '../books/company-write';

/** What is fixed when a command first arrives. */
export type Arrival = Pick<VerdictEntry, 'sequence' | 'userId' | 'origin' | 'receivedAt' | 'hash'>;

function payloadId({ payload }: Command, field: string): Id | undefined {
  const value: unknown = Reflect.get(payload, field);
  return typeof value === 'string' ? value : undefined;
}

/** The records and tables whose change may lift a hold. */
function awaitedBy(command: Command, { code, field = '' }: Reason): string[] {
  const named = payloadId(command, field) ?? [];
  switch (code) {
    case 'unknown_customer':
    case 'unknown_document':
      return [named].flat();
    case 'not_your_route':
      return ['routes', named].flat();
    case 'unknown_route':
      return ['routes'];
    case 'unknown_price_group':
      return ['priceGroups'];
    case 'unknown_product':
      return ['products'];
    case 'adjustments_withdrawn':
      return ['company'];
    default:
      return [];
  }
}

function reviewOf(verdict: Verdict): ReviewKind | null {
  if (verdict.status === 'held') return 'held';
  if (verdict.status === 'rejected' || !verdict.flags) return null;
  return verdict.flags.some(({ code }) => code === 'field_adjustment') ? 'adjustment' : 'flagged';
}

/** An accepted order's lines are in the books, and a second copy would double the cost of booking. */
function withoutItems(command: Command): unknown {
  const { payload } = command;
  return 'items' in payload ? { ...command, payload: { ...payload, items: [] } } : command;
}

export function verdictEntry(
  command: Command,
  verdict: Verdict,
  arrival: Arrival,
  prior: Verdict | undefined,
): VerdictEntry {
  const review = reviewOf(verdict);
  const held = verdict.status === 'held';
  const plain = verdict.status === 'accepted' && review === null;
  return {
    id: command.id,
    sequence: arrival.sequence,
    userId: arrival.userId,
    origin: arrival.origin,
    receivedAt: arrival.receivedAt,
    hash: arrival.hash,
    kind: command.kind,
    customerId: payloadId(command, 'customerId') ?? null,
    command: JSON.stringify(plain ? withoutItems(command) : command),
    status: verdict.status,
    verdict: JSON.stringify(verdict),
    waitsFor: held ? JSON.stringify(awaitedBy(command, verdict.reason)) : null,
    prior: held && prior ? JSON.stringify(prior) : null,
    review,
    ...NOT_REVIEWED,
  };
}

/** Nothing of a malformed command but its id can be trusted to be of its type, or of any size. */
export function malformedEntry(id: Id, verdict: Verdict, arrival: Arrival): VerdictEntry {
  const blank = { id, kind: 'malformed', at: arrival.receivedAt, payload: {} };
  return verdictEntry(blank as unknown as Command, verdict, arrival, undefined);
}
