import { registerOf } from '../accounts/register';
import type { Facts } from '../facts';
import { cashDayId } from '../ids';
import type { Reason } from '../reasons';
import type { CashDay } from '../records';
import type { Day, Id, Minor } from '../units';
import type { Rule } from './command';
import { chosenDay } from './postings';

function openDay(userId: Id, day: Day, openingMinor: Minor): CashDay {
  return {
    id: cashDayId(userId, day),
    userId,
    day,
    openingMinor,
    collectedMinor: null,
    expensesMinor: null,
    countedMinor: null,
    differenceMinor: null,
    handedInMinor: null,
    closedAt: null,
    receivedMinor: null,
    acceptedBy: null,
    acceptedAt: null,
  };
}

function isClosed(facts: Facts, id: Id): boolean {
  return (facts.get('cashDays', id)?.closedAt ?? null) !== null;
}

function closedFindings(facts: Facts, userId: Id, day: Day): Reason[] {
  return isClosed(facts, cashDayId(userId, day)) ? [{ code: 'day_closed', field: 'day' }] : [];
}

export const addExpense: Rule<'expense.add'> = {
  selfContained: true,

  check: ({ payload }) =>
    payload.category.trim() ? [] : [{ code: 'required', field: 'category' }],

  effects(command, _facts, { actor }) {
    const { id, at, payload } = command;
    const { category, amountMinor, note = '' } = payload;
    const day = chosenDay(command);
    const row = { id, userId: actor.id, day, at, category, amountMinor, note };
    return [{ op: 'put', table: 'expenses', row: { ...row, cashDayId: cashDayId(actor.id, day) } }];
  },
};

/** Sets or corrects the opening cash of a day that is not closed. */
export const openCashDay: Rule<'cashDay.open'> = {
  check: ({ payload }, facts, { actor }) => closedFindings(facts, actor.id, payload.day),

  effects({ payload }, facts, { actor }) {
    const row = openDay(actor.id, payload.day, payload.openingMinor);
    return isClosed(facts, row.id) ? [] : [{ op: 'put', table: 'cashDays', row }];
  },
};

/** Queued behind the day's work, so the figures that it freezes include all of it. */
export const closeCashDay: Rule<'cashDay.close'> = {
  check: ({ payload }, facts, { actor }) =>
    payload.handedInMinor > payload.countedMinor
      ? [{ code: 'too_large', field: 'handedInMinor' }]
      : closedFindings(facts, actor.id, payload.day),

  effects({ at, payload: { day, openingMinor, countedMinor, handedInMinor } }, facts, { actor }) {
    const open = openDay(actor.id, day, openingMinor);
    if (isClosed(facts, open.id)) return [];
    const { collectedMinor, expensesMinor, expectedMinor } = registerOf(
      open,
      facts.where('cashEntries', 'cashDayId', open.id),
      facts.where('expenses', 'cashDayId', open.id),
    );
    const count = { countedMinor, handedInMinor, differenceMinor: countedMinor - expectedMinor };
    const row = { ...open, collectedMinor, expensesMinor, ...count, closedAt: at };
    return [{ op: 'put', table: 'cashDays', row }];
  },
};

/** The cashier's word on how much of a closed day's cash reached the office. */
export const acceptCashDay: Rule<'cashDay.accept'> = {
  adminOnly: true,

  check: ({ payload }, facts) =>
    isClosed(facts, payload.cashDayId) ? [] : [{ code: 'day_not_closed', field: 'cashDayId' }],

  effects({ at, payload: { cashDayId: id, receivedMinor } }, _facts, { actor }) {
    const fields = { receivedMinor, acceptedBy: actor.id, acceptedAt: at };
    return [{ op: 'patch', table: 'cashDays', id, fields }];
  },
};
