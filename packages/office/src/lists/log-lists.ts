import type { Command, Id, Verdict } from '@fob/domain';
import type { AuditRow, PhoneRow, ReviewRow } from '@fob/protocol';
import { sql } from 'kysely';
import { isCashReceipt } from '../commands/judge';
import type { VerdictRow } from '../schema/tables';
import { equalities, equals, momentRange, whether } from './filters';
import type { Lists } from './list';
import { isNamedTable, type NamedTable, namesOf } from './names';
import type { Condition, Reading } from './reading';
import { searchByShop } from './search';
import { byColumns } from './sorts';

export const IN_REVIEW: Condition = sql`"review" is not null`;
export const UNSETTLED: Condition = sql`"reviewedAt" is null`;

type Logged = AuditRow['command'];

/** The fields by which a payload points to the record that it acts on. */
const SUBJECT_FIELDS: [field: string, table: NamedTable][] = [
  ['orderId', 'orders'],
  ['invoiceId', 'invoices'],
  ['entryId', 'ledger'],
  ['chequeId', 'cheques'],
  ['cashDayId', 'cashDays'],
  ['productId', 'products'],
  ['routeId', 'routes'],
];

function subjectOf(command: Logged): { table: NamedTable; id: unknown } | undefined {
  const payload = command.payload as Record<string, unknown>;
  if (typeof payload.table === 'string' && isNamedTable(payload.table)) {
    return { table: payload.table, id: payload.id };
  }
  const [field, table] = SUBJECT_FIELDS.find(([name]) => name in payload) ?? [];
  return field && table ? { table, id: payload[field] } : undefined;
}

async function subjectNames(reading: Reading, commands: Logged[]): Promise<string[]> {
  const subjects = commands.map(subjectOf);
  const names = new Map<NamedTable, Map<unknown, string>>();
  for (const table of new Set(subjects.flatMap((subject) => subject?.table ?? []))) {
    const ids = subjects.map((subject) => subject?.table === table && subject.id);
    names.set(table, await namesOf(reading, table, ids));
  }
  return subjects.map((subject) => (subject && names.get(subject.table)?.get(subject.id)) ?? '');
}

async function readLog(reading: Reading, ids: Id[]): Promise<[AuditRow, VerdictRow][]> {
  const rows = await reading.select<VerdictRow>(
    sql`select * ${reading.from('verdicts', reading.among('id', ids))}`,
  );
  const entries = rows.map((row) => ({ row, command: JSON.parse(row.command) as Logged }));
  const subjects = await subjectNames(
    reading,
    entries.map(({ command }) => command),
  );
  return entries.map(({ row, command }, index) => {
    const { id, userId, customerId, origin, receivedAt } = row;
    const verdict = JSON.parse(row.verdict) as Verdict;
    const subject = subjects[index] ?? '';
    return [{ id, userId, customerId, origin, receivedAt, command, verdict, subject }, row];
  });
}

function toReview([entry, row]: [AuditRow, VerdictRow]): ReviewRow[] {
  if (!row.review) return [];
  const { verdict } = entry;
  const { reviewedAt, reviewedBy, reviewAction, reviewNote } = row;
  const reasons = verdict.status === 'accepted' ? (verdict.flags ?? []) : [verdict.reason];
  const review = { reviewedAt, reviewedBy, reviewAction, reviewNote };
  const rejectable = verdict.status === 'held' && !isCashReceipt(entry.command as Command);
  return [{ ...entry, kind: row.review, reasons, rejectable, ...review }];
}

const COMMAND_FILTERS = {
  q: searchByShop,
  ...momentRange('receivedAt'),
  ...equalities('userId', 'customerId'),
};

/** What the office notes about commands and phones. */
export const LOG_LISTS: Lists<'audit' | 'reviews' | 'phones'> = {
  audit: {
    table: 'verdicts',
    filters: { ...COMMAND_FILTERS, ...equalities('kind') },
    sorts: { receivedAt: byColumns('receivedAt', 'sequence') },
    newestFirst: true,
    names: { userId: 'users', customerId: 'customers' },
    load: async (reading, ids) => (await readLog(reading, ids)).map(([entry]) => entry),
  },
  reviews: {
    table: 'verdicts',
    only: IN_REVIEW,
    filters: { ...COMMAND_FILTERS, kind: equals('review'), open: whether(UNSETTLED) },
    sorts: { receivedAt: byColumns('sequence') },
    newestFirst: true,
    names: { userId: 'users', customerId: 'customers', reviewedBy: 'users' },
    load: async (reading, ids) => (await readLog(reading, ids)).flatMap(toReview),
  },
  phones: {
    table: 'phones',
    filters: { ...equalities('userId'), behind: whether(sql`"backlog" > 0`) },
    sorts: { lastContactAt: byColumns('lastContactAt'), backlog: byColumns('backlog') },
    newestFirst: true,
    names: { userId: 'users' },
    load: (reading, ids) =>
      reading.select<PhoneRow>(
        sql`select "id", "userId", "prefix", "lastContactAt", "backlog"
          ${reading.from('phones', reading.among('id', ids))}`,
      ),
  },
};
