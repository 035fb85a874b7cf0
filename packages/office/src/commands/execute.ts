import { type Command, COMMAND_VERSION, type Company, dayOf, ruleOf, RULES } from '@fob/domain';
import type { ConsoleCommand } from '@fob/protocol';
import type { Actor, Office } from '../office';
import { writeCompany } from '../write-company';
import { Batch, type Outcome, type Submission } from './batch';

export type AllOrNone =
  { ok: true; outcomes: Outcome[] } | { ok: false; index: number; outcome: Outcome };

class Refused extends Error {
  constructor(readonly result: AllOrNone) {
    super('A command of the batch was refused');
  }
}

/** Dates a command now, and leaves its number, if its kind has one, to the office. */
export function directCommand(
  office: Office,
  { timeZone }: Pick<Company, 'timeZone'>,
  { id, kind, payload }: ConsoleCommand,
): Command {
  const at = office.now();
  const numbered = Object.hasOwn(RULES, kind) && ruleOf({ kind }).series;
  const full = numbered ? { number: '', ...payload } : payload;
  return { id, kind, v: COMMAND_VERSION, at, day: dayOf(at, timeZone), payload: full } as Command;
}

/** Runs commands that do not come from a phone's queue. Each gets a verdict that is kept. */
export function execute(
  office: Office,
  actor: Actor,
  submissions: Submission[],
): Promise<Outcome[]> {
  return writeCompany(office, actor.companyId, (write) =>
    Batch.run(write, actor, 'direct', submissions),
  );
}

/** Applies every command or none. A refusal is not kept, so a corrected form may reuse its ids. */
export async function executeAll(
  office: Office,
  actor: Actor,
  submissions: Submission[],
): Promise<AllOrNone> {
  try {
    return await writeCompany(office, actor.companyId, async (write) => {
      const outcomes = await Batch.run(write, actor, 'direct', submissions);
      const index = outcomes.findIndex((one) => one.conflict || one.verdict.status !== 'accepted');
      const outcome = outcomes[index];
      if (outcome) throw new Refused({ ok: false, index, outcome });
      return { ok: true, outcomes };
    });
  } catch (error) {
    if (error instanceof Refused) return error.result;
    throw error;
  }
}
