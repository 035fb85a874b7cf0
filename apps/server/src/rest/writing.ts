import type { Command, Company, Day, EpochMs, Id, Reason, Records, TableName } from '@fob/domain';
import {
  type Actor,
  directCommand,
  execute,
  type Office,
  type Outcome,
  readFacts,
} from '@fob/office';
import type { ConsoleCommand } from '@fob/protocol';
import { type TObject, type TSchema, Type } from '@sinclair/typebox';
import { Value } from '@sinclair/typebox/value';
import { idConflict, refusal } from '../http/problem';

/** The rules' names for fields, as the REST calls spell them. */
const FIELD_NAMES: Record<string, string> = {
  items: 'lines',
  terms: 'lines',
  day: 'date',
  at: 'date',
  qtyMilli: 'qty',
  priceMinor: 'unitPrice',
};

const ReasonSchema = Type.Object({
  code: Type.String(),
  field: Type.Optional(Type.String()),
  about: Type.Optional(Type.String()),
});

export function writeResponses(record: TObject): Record<number, TSchema> {
  const flags = Type.Array(ReasonSchema, { description: 'What the office will review' });
  const accepted = { ...record.properties, flags };
  return {
    201: Type.Object(accepted, { description: 'Accepted' }),
    200: Type.Object(accepted, { description: 'Accepted before, or changed' }),
    202: Type.Object(
      { id: Type.String(), reason: ReasonSchema },
      { description: 'Held for the office' },
    ),
  };
}

/** `names` gives a call's own spelling of fields that other calls spell otherwise. */
function restReason(reason: Reason, names: Record<string, string>): Reason {
  if (!reason.field) return reason;
  const field = reason.field
    .split('.')
    .map((part) => names[part] ?? FIELD_NAMES[part] ?? part.replace(/Minor$/, ''));
  return { ...reason, field: field.join('.') };
}

export interface Answer {
  status: 200 | 201 | 202;
  body: object;
}

/** The status and body for a command's outcome. `show` reads the record of an accepted one. */
export async function answerTo(
  outcome: Outcome,
  show: () => Promise<object>,
  names: Record<string, string> = {},
): Promise<Answer> {
  if (outcome.conflict) throw idConflict();
  const { id, verdict, resent } = outcome;
  if (verdict.status === 'rejected') throw refusal(restReason(verdict.reason, names));
  if (verdict.status === 'held') {
    return { status: 202, body: { id, reason: restReason(verdict.reason, names) } };
  }
  const flags = (verdict.flags ?? []).map((flag) => restReason(flag, names));
  return { status: resent ? 200 : 201, body: { ...(await show()), flags } };
}

/** A sender's own fields, such as `syncState`, may differ between a write and its resend. */
export function knownFields(schema: TObject, body: object): object {
  return Value.Clean(schema, structuredClone(body)) as object;
}

export interface Write {
  command: ConsoleCommand;
  moment: { at: EpochMs; day: Day };
  /** The body as sent. A resend repeats it, whatever has changed in the books since. */
  content: object;
}

export async function submit(
  office: Office,
  actor: Actor,
  company: Company,
  { command, moment, content }: Write,
): Promise<Outcome> {
  const dated: Command = { ...directCommand(office, company, command), ...moment };
  const [outcome] = await execute(office, actor, [{ command: dated, content }]);
  if (!outcome) throw new Error('The office gave no outcome');
  return outcome;
}

export function readCompany(office: Office, { companyId }: Actor): Promise<Company> {
  return readFacts(office, companyId, (facts) => facts.company);
}

/** A record that an accepted command has made. */
export async function readMade<T extends TableName>(
  office: Office,
  { companyId }: Actor,
  table: T,
  id: Id,
): Promise<Records[T]> {
  const record = await readFacts(office, companyId, (facts) => facts.get(table, id));
  if (!record) throw new Error(`An accepted command left no row in ${table}`);
  return record;
}
