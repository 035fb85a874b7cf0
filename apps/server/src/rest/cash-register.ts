import { type CashDay, cashDayId, type Day, type Expense, type Id } from '@fob/domain';
import { type Actor, type Office, readFacts } from '@fob/office';
import { Wire } from '@fob/protocol';
import { type Static, Type } from '@sinclair/typebox';
import type { Api, Services } from '../http/api';
import { digest } from '../sign-in/secrets';
import { Amounts } from './decimals';
import { DateOrTime, readMoment, showTime } from './times';
import {
  type Answer,
  answerTo,
  knownFields,
  readCompany,
  readMade,
  submit,
  writeResponses,
} from './writing';

const Amount = Type.Number({ minimum: 0 });

const ExpenseBody = Type.Object({
  id: Wire.OwnId,
  category: Wire.Name,
  amount: Type.Number({ exclusiveMinimum: 0 }),
  note: Type.Optional(Wire.Nullable(Wire.Note)),
  date: Type.Optional(DateOrTime),
});

const RestExpense = Type.Object({
  id: Type.String(),
  userId: Type.String(),
  category: Type.String(),
  amount: Type.Number(),
  note: Type.String(),
  date: Type.String(),
  day: Type.String(),
  syncState: Type.Literal('synced'),
});

const CloseBody = Type.Object({
  id: Type.Optional(Wire.OwnId),
  date: Type.Optional(DateOrTime),
  opening: Type.Optional(
    Type.Number({ minimum: 0, description: 'By default what was entered for the day, or 0' }),
  ),
  counted: Amount,
  handedIn: Type.Optional(Amount),
});

const RestCashDay = Type.Object({
  id: Type.String(),
  userId: Type.String(),
  date: Type.String(),
  opening: Type.Number(),
  collected: Type.Number(),
  expenses: Type.Number(),
  counted: Type.Number(),
  difference: Type.Number({ description: 'Negative when cash is short' }),
  handedIn: Type.Number(),
  closed: Type.Boolean(),
});

function showExpense(expense: Expense, amounts: Amounts): Static<typeof RestExpense> {
  const { id, userId, category, note, day } = expense;
  const amount = amounts.show(expense.amountMinor);
  return {
    id,
    userId,
    category,
    amount,
    note,
    date: showTime(expense.at),
    day,
    syncState: 'synced',
  };
}

function showCashDay(cashDay: CashDay, amounts: Amounts): Static<typeof RestCashDay> {
  return {
    id: cashDay.id,
    userId: cashDay.userId,
    date: cashDay.day,
    opening: amounts.show(cashDay.openingMinor),
    collected: amounts.show(cashDay.collectedMinor ?? 0),
    expenses: amounts.show(cashDay.expensesMinor ?? 0),
    counted: amounts.show(cashDay.countedMinor ?? 0),
    difference: amounts.show(cashDay.differenceMinor ?? 0),
    handedIn: amounts.show(cashDay.handedInMinor ?? 0),
    closed: cashDay.closedAt !== null,
  };
}

/** A resend that names no date may come after midnight, and still means the day that was closed. */
async function closedDay(office: Office, { companyId }: Actor, commandId: Id): Promise<Day> {
  const { command } = await office.db
    .selectFrom('verdicts')
    .select('command')
    .where('companyId', '=', companyId)
    .where('id', '=', commandId)
    .executeTakeFirstOrThrow();
  return (JSON.parse(command) as { payload: { day: Day } }).payload.day;
}

async function closeDay(
  office: Office,
  actor: Actor,
  body: Static<typeof CloseBody>,
): Promise<Answer> {
  const company = await readCompany(office, actor);
  const amounts = new Amounts(company);
  const clock = { now: office.now(), timeZone: company.timeZone };
  const { day } = readMoment(body.date, 'date', clock);
  const open = await readFacts(office, actor.companyId, (facts) =>
    facts.get('cashDays', cashDayId(actor.id, day)),
  );
  const payload = {
    day,
    openingMinor:
      body.opening === undefined
        ? (open?.openingMinor ?? 0)
        : amounts.read(body.opening, 'opening'),
    countedMinor: amounts.read(body.counted, 'counted'),
    handedInMinor: amounts.read(body.handedIn ?? 0, 'handedIn'),
  };
  const id = body.id ?? `close-${digest(JSON.stringify([actor.id, payload]))}`;
  const outcome = await submit(office, actor, company, {
    command: { id, kind: 'cashDay.close', payload },
    moment: readMoment(undefined, 'date', clock),
    content: body.id ? knownFields(CloseBody, body) : payload,
  });
  return answerTo(outcome, async () => {
    const closedId = cashDayId(actor.id, await closedDay(office, actor, id));
    return showCashDay(await readMade(office, actor, 'cashDays', closedId), amounts);
  });
}

export function cashRegisterRoutes(app: Api, { office }: Services): void {
  const config = { access: 'user' } as const;
  const tags = ['Cash register'];

  app.post(
    '/expenses',
    {
      config,
      schema: {
        tags,
        summary: 'Record an expense of the user’s. Idempotent on `id`',
        body: ExpenseBody,
        response: writeResponses(RestExpense),
      },
    },
    async ({ caller, body }, reply) => {
      const company = await readCompany(office, caller);
      const amounts = new Amounts(company);
      const { id, category, note } = body;
      const payload = {
        category,
        amountMinor: amounts.read(body.amount, 'amount'),
        note: note ?? '',
      };
      const outcome = await submit(office, caller, company, {
        command: { id, kind: 'expense.add', payload },
        moment: readMoment(body.date, 'date', { now: office.now(), timeZone: company.timeZone }),
        content: knownFields(ExpenseBody, body),
      });
      const answer = await answerTo(outcome, async () =>
        showExpense(await readMade(office, caller, 'expenses', id), amounts),
      );
      return reply.code(answer.status).send(answer.body);
    },
  );

  app.post(
    '/cash-days/close',
    {
      config,
      schema: {
        tags,
        summary: 'Close the user’s day with the counted cash. The server works out the rest',
        body: CloseBody,
        response: writeResponses(RestCashDay),
      },
    },
    async ({ caller, body }, reply) => {
      const answer = await closeDay(office, caller, body);
      return reply.code(answer.status).send(answer.body);
    },
  );
}
