import { type Command, type Context, dayOf, type Decision, type Id } from '@fob/domain';
import type { Verdict } from '@fob/domain';
import { sql } from 'kysely';
import type { Books } from '../books/books';
import type { CompanyWrite, VerdictEntry } from '../books/company-write';
import { among } from '../engine';
import type { VerdictRow } from '../schema/tables';
import { judge } from './judge';
import { verdictEntry } from './verdict-entry';

export function storedVerdicts({ engine, db, companyId }: Books, ids: Id[]): Promise<VerdictRow[]> {
  return db
    .selectFrom('verdicts')
    .selectAll()
    .where('companyId', '=', companyId)
    .where(among(engine, 'id', ids))
    .execute();
}

export interface Rehearing extends Decision {
  entry: VerdictEntry;
}

/** Decides a held command again, as its own user, and stores nothing. */
export async function rehear(
  write: CompanyWrite,
  held: VerdictEntry,
  change: Pick<Context, 'prior' | 'approved'> & { command?: Command } = {},
): Promise<Rehearing> {
  const command = change.command ?? (JSON.parse(held.command) as Command);
  const prior = change.prior ?? (held.prior ? (JSON.parse(held.prior) as Verdict) : undefined);
  const context = await write.facts.run((facts): Context => ({
    actor: { id: held.userId, role: facts.get('users', held.userId)?.role ?? 'booker' },
    origin: 'field',
    today: dayOf(write.now, facts.company.timeZone),
    prior,
    approved: change.approved,
  }));
  const decision = await judge(write, command, context);
  return { ...decision, entry: verdictEntry(command, decision.verdict, held, prior) };
}

/** Stores the outcome of a rehearing, which its user's next download brings him. */
export function conclude(write: CompanyWrite, { entry, effects }: Rehearing): void {
  write.apply(effects);
  write.storeVerdict(entry);
  if (entry.status !== 'held') write.head.heldCount -= 1;
}

async function awakenedIds({ db, companyId, touched }: CompanyWrite): Promise<Id[]> {
  const held = await db
    .selectFrom('verdicts')
    .select(['id', 'waitsFor'])
    .where('companyId', '=', companyId)
    .where('status', '=', sql.lit('held'))
    .execute();
  return held
    .filter(({ waitsFor }) =>
      (JSON.parse(waitsFor ?? '[]') as string[]).some((key) => touched.has(key)),
    )
    .map(({ id }) => id);
}

/** Tries again, oldest first, the held commands that wait for something that this write brought. */
export async function releaseHeld(write: CompanyWrite): Promise<void> {
  while (write.head.heldCount > 0 && write.touched.size > 0) {
    await write.flush();
    const ids = await awakenedIds(write);
    write.touched.clear();
    if (ids.length === 0) return;
    const awakened = await storedVerdicts(write, ids);
    for (const held of awakened.sort((a, b) => a.sequence - b.sequence)) {
      const rehearing = await rehear(write, held);
      if (rehearing.entry.verdict !== held.verdict) conclude(write, rehearing);
    }
  }
}
