import { ENTRY_TYPES, type LedgerEntry, METHODS, type Minor, openingId } from '@fob/domain';
import { type ConsoleCommand, Wire } from '@fob/protocol';
import { type Static, Type } from '@sinclair/typebox';
import type { Api, Services } from '../http/api';
import { invalidField } from '../http/problem';
import { Amounts } from './decimals';
import { PageOf } from './paging';
import { readShopWork, ShopWorkQuery, withReach } from './reach';
import { DateOrTime, readMoment, showTime } from './times';
import { answerTo, knownFields, readCompany, readMade, submit, writeResponses } from './writing';

const SignedAmount = Type.Number({ description: 'Positive when the customer owes more' });
const OptionalMethod = Wire.Nullable(Wire.OneOf(METHODS));

const EntryBody = Type.Object({
  id: Wire.OwnId,
  customerId: Wire.AnyId,
  type: Type.String({ description: '`payment`, `adjustment` or, for admins, `opening`' }),
  amount: SignedAmount,
  method: Type.Optional(OptionalMethod),
  refOrderId: Type.Optional(Wire.Nullable(Wire.AnyId)),
  cheque: Type.Optional(Wire.Closed({ number: Wire.Code, bank: Wire.Name, dueDay: Wire.DayText })),
  note: Type.Optional(Wire.Nullable(Wire.Note)),
  date: Type.Optional(DateOrTime),
});

const RestEntry = Type.Object({
  id: Type.String(),
  customerId: Type.String(),
  userId: Type.String(),
  type: Wire.OneOf(ENTRY_TYPES),
  amount: SignedAmount,
  method: OptionalMethod,
  number: Wire.Nullable(Type.String()),
  refOrderId: Wire.Nullable(Type.String()),
  reverses: Wire.Nullable(Type.String()),
  note: Type.String(),
  date: Type.String({ description: 'When it was recorded' }),
  day: Type.String({ description: 'The company’s day on which it counts' }),
  syncState: Type.Literal('synced'),
});

function showEntry(entry: LedgerEntry, amounts: Amounts): Static<typeof RestEntry> {
  const { id, customerId, userId, type, method, reverses, note, day } = entry;
  return {
    id,
    customerId,
    userId,
    type,
    amount: amounts.show(entry.amountMinor),
    method,
    number: entry.number || null,
    refOrderId: entry.orderId ?? entry.invoiceId,
    reverses,
    note,
    date: showTime(entry.at),
    day,
    syncState: 'synced',
  };
}

function commandFor(body: Static<typeof EntryBody>, amountMinor: Minor): ConsoleCommand {
  const { id, type, customerId, method, refOrderId, cheque, note } = body;
  const entry = { customerId, ...(note && { note }) };
  if (type === 'payment') {
    if (amountMinor >= 0)
      throw invalidField('amount', 'a payment lowers the balance, so it is below 0');
    const details = { ...(refOrderId && { invoiceId: refOrderId }), ...(cheque && { cheque }) };
    const payload = { ...entry, ...details, amountMinor: -amountMinor, method: method ?? 'cash' };
    return { id, kind: 'payment.receive', payload };
  }
  if (amountMinor === 0) throw invalidField('amount', 'may not be 0');
  if (type === 'adjustment') {
    return {
      id,
      kind: 'adjustment.post',
      payload: { ...entry, amountMinor, ...(method && { method }) },
    };
  }
  if (type === 'opening') return { id, kind: 'opening.post', payload: { customerId, amountMinor } };
  throw invalidField('type', 'must be payment, adjustment or opening; POST /orders posts a sale');
}

export function ledgerRoutes(app: Api, { office }: Services): void {
  const config = { access: 'user' } as const;
  const tags = ['Ledger'];

  app.get(
    '/ledger-entries',
    {
      config,
      schema: {
        tags,
        summary: 'The entries of the shops on the user’s routes',
        querystring: ShopWorkQuery,
        response: { 200: PageOf(RestEntry) },
      },
    },
    ({ caller, query }) =>
      withReach(office, caller, async (reach) => {
        const page = await readShopWork(reach, 'ledger', query);
        return { ...page, items: page.items.map((entry) => showEntry(entry, reach.amounts)) };
      }),
  );

  app.post(
    '/ledger-entries',
    {
      config,
      schema: {
        tags,
        summary: 'Post a payment, an adjustment or an opening balance. Idempotent on `id`',
        body: EntryBody,
        response: writeResponses(RestEntry),
      },
    },
    async ({ caller, body }, reply) => {
      const company = await readCompany(office, caller);
      const amounts = new Amounts(company);
      const outcome = await submit(office, caller, company, {
        command: commandFor(body, amounts.read(body.amount, 'amount')),
        moment: readMoment(body.date, 'date', { now: office.now(), timeZone: company.timeZone }),
        content: knownFields(EntryBody, body),
      });
      const entryId = body.type === 'opening' ? openingId(body.customerId) : body.id;
      const answer = await answerTo(outcome, async () =>
        showEntry(await readMade(office, caller, 'ledger', entryId), amounts),
      );
      return reply.code(answer.status).send(answer.body);
    },
  );
}
