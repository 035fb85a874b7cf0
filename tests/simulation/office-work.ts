import type { Submission } from '@fob/device';
import {
  addDays,
  type CommandKind,
  type Day,
  dayOf,
  type Id,
  type Offer,
  type Payloads,
} from '@fob/domain';
import type { Reason, SaveRecord } from '@fob/domain';
import { type Corrections, directCommand, executeAll, settle } from '@fob/office';
import type { ConsoleCommand } from '@fob/protocol';
import {
  ADMIN,
  COMPANY_ID,
  companySettings,
  PRICE_GROUP_IDS,
  PRODUCT_IDS,
  ROUTE_IDS,
  TIME_ZONE,
} from './company';
import type { Dice } from './dice';
import type { Run } from './run';
import type { Server } from './server';

interface Desk {
  dice: Dice;
  today: Day;
  /** The id of some record, or one that the office will refuse if there is none. */
  anyId(table: string, where?: string): Id;
}

type Form<K extends CommandKind> = (desk: Desk) => Omit<Payloads[K], 'number'>;

function anyOffer(dice: Dice): Offer {
  const productId = dice.pick(PRODUCT_IDS);
  return dice.pick<Offer>([
    {
      kind: 'free',
      productId,
      buyMilli: 12_000,
      freeProductId: dice.pick(PRODUCT_IDS),
      freeMilli: 1000,
    },
    { kind: 'slab', productId, slabs: [{ fromMilli: 5000, percent: 7.5 }] },
    { kind: 'orderValue', slabs: [{ fromMinor: 20_000, percent: 3 }] },
  ]);
}

function anyEdit({ dice, anyId, today }: Desk): SaveRecord {
  const groupId = dice.pick(PRICE_GROUP_IDS);
  return dice.pick<SaveRecord>([
    { table: 'products', id: dice.pick(PRODUCT_IDS), fields: { active: dice.chance(0.6) } },
    {
      table: 'products',
      id: dice.pick(PRODUCT_IDS),
      fields: { priceMinor: dice.int(100, 9999), active: true },
    },
    {
      table: 'customers',
      id: anyId('customers'),
      fields: { routeId: dice.pick([null, ...ROUTE_IDS, ...ROUTE_IDS]) },
    },
    {
      table: 'customers',
      id: dice.id(),
      fields: { name: 'Noor Mart', routeId: dice.pick(ROUTE_IDS) },
    },
    { table: 'company', id: COMPANY_ID, fields: companySettings(dice) },
    {
      table: 'schemes',
      id: dice.pick(['eid', 'spring']),
      fields: { name: 'Offer', offer: anyOffer(dice) },
    },
    { table: 'taxRates', id: 'gst', fields: { changes: [{ fromDay: today, percent: 18 }] } },
    { table: 'priceGroups', id: groupId, fields: { name: groupId } },
  ]);
}

const FORMS = {
  'record.save': anyEdit,
  'record.remove': ({ dice, anyId }) =>
    dice.pick<Payloads['record.remove']>([
      { table: 'priceGroups', id: 'fair' },
      { table: 'schemes', id: anyId('schemes') },
    ]),
  'route.arrange': ({ dice, anyId }) => ({
    routeId: dice.pick(ROUTE_IDS),
    customerIds: [anyId('customers')],
  }),
  'price.set': ({ dice }) => ({
    productId: dice.pick(PRODUCT_IDS),
    priceGroupId: dice.pick(PRICE_GROUP_IDS),
    priceMinor: dice.pick([null, dice.int(100, 9999)]),
  }),
  'stock.record': ({ dice }) => ({
    kind: dice.pick(['receipt', 'count'] as const),
    lines: [{ productId: dice.pick(PRODUCT_IDS), qtyMilli: dice.int(1, 500) * 1000 }],
  }),
  'opening.post': ({ dice, anyId, today }) => ({
    customerId: anyId('customers'),
    amountMinor: dice.int(1, 90_000),
    day: addDays(today, -dice.pick([0, 200])),
  }),
  'cheque.settle': ({ dice, anyId }) => ({
    chequeId: anyId('cheques'),
    state: dice.pick(['cleared', 'bounced'] as const),
  }),
  'cashDay.accept': ({ dice, anyId }) => ({
    cashDayId: anyId('cashDays'),
    receivedMinor: dice.int(0, 50_000),
  }),
  'payment.receive': ({ dice, anyId }) => ({
    customerId: anyId('customers'),
    amountMinor: dice.int(1, 80_000),
    method: 'bank',
  }),
  'payment.void': ({ anyId }) => ({
    entryId: anyId('ledger', `type = 'payment'`),
    reason: 'Never came',
  }),
  'invoice.void': ({ anyId }) => ({
    invoiceId: anyId('invoices', `kind = 'invoice'`),
    reason: 'Wrong shop',
  }),
  'order.cancel': ({ anyId }) => ({
    orderId: anyId('orders', `state = 'open'`),
    reason: 'No stock',
  }),
} satisfies { [K in CommandKind]?: Form<K> };

export type OfficeKind = keyof typeof FORMS;

export const OFFICE_WORK: Record<OfficeKind, number> = {
  'record.save': 12,
  'record.remove': 2,
  'route.arrange': 1,
  'price.set': 1,
  'stock.record': 1,
  'opening.post': 1,
  'cheque.settle': 2,
  'cashDay.accept': 1,
  'payment.receive': 1,
  'payment.void': 1,
  'invoice.void': 1,
  'order.cancel': 1,
};

/** As the console does it: applied, or refused with nothing kept. */
export async function actInOffice(
  run: Run,
  { office }: Server,
  form: Omit<Submission, 'id'>,
): Promise<boolean> {
  if (!office) return false;
  const submission = { ...form, id: run.dice.id() } as Submission;
  const command = directCommand(office, { timeZone: TIME_ZONE }, submission as ConsoleCommand);
  run.remember({ ...submission, userId: ADMIN.id, at: command.at, day: command.day });
  const { ok } = await executeAll(office, ADMIN, [{ command }]);
  run.note(`The office ${ok ? 'does' : 'is refused'} ${JSON.stringify(submission)}`);
  if (ok) run.countCommand(submission.kind);
  return ok;
}

export async function workInOffice(run: Run, server: Server, kind: OfficeKind): Promise<void> {
  const { dice, clock } = run;
  const anyId = (table: string, where = 'true') =>
    dice.any(server.disk.rows<{ id: Id }>(`select id from ${table} where ${where} order by id`))
      ?.id ?? 'none';
  const payload = FORMS[kind]({ dice, anyId, today: dayOf(clock.now(), TIME_ZONE) });
  await actInOffice(run, server, { kind, payload });
}

const CORRECTIONS: Partial<Record<Reason['code'], Corrections>> = {
  unknown_price_group: { priceGroupId: null },
  unknown_customer: { customerId: 'shop1' },
};

export function heldCommands(server: Server): { id: Id; code: Reason['code'] }[] {
  return server.disk.rows(
    `select id, verdict ->> '$.reason.code' as code from verdicts where status = 'held' order by sequence`,
  );
}

/** Approves or rejects a held command, and tries the other way if the office is refused. */
export async function settleHeld(run: Run, server: Server): Promise<void> {
  const held = run.dice.any(heldCommands(server).slice(0, 2));
  const { office } = server;
  if (!held || !office) return;
  const approval = { action: 'approve' as const, corrections: CORRECTIONS[held.code] };
  const ways = [approval, { action: 'reject' as const }];
  for (const way of run.dice.chance(0.7) ? ways : ways.reverse()) {
    const result = await settle(office, ADMIN, held.id, way);
    run.note(`The office settles ${held.id} with ${JSON.stringify([way, result])}`);
    if (result.ok) return;
  }
}
