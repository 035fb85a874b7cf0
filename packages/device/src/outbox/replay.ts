import {
  type Command,
  type Context,
  type Day,
  type Effect,
  type Facts,
  type Id,
  replayEffects,
} from '@fob/domain';
import { sql } from 'kysely';
import { factsIn } from '../storage/facts';
import { applyChanges } from '../storage/records';
import type { Db } from '../storage/schema';
import { recordEffects, RowChanges, rowIdOf } from './local-effects';

export function phoneContext(facts: Facts, userId: Id, today: Day): Context {
  const user = facts.get('users', userId);
  if (!user) throw new Error('The first download has not ended');
  return { actor: { id: userId, role: user.role }, origin: 'phone', today };
}

function effectsOf(command: Command, facts: Facts, userId: Id): Effect[] {
  return replayEffects(command, facts, phoneContext(facts, userId, command.day));
}

/** Works out again, in order, what open commands do to the books, and how to take that back. */
export async function replay(db: Db, userId: Id, commands: readonly Command[]): Promise<void> {
  if (commands.length === 0) return;
  const facts = factsIn(db);
  const changes = new RowChanges();
  const undos: [Id, string][] = [];
  for (const command of commands) {
    const effects = await facts.run(() => effectsOf(command, facts, userId));
    undos.push([
      command.id,
      JSON.stringify(await recordEffects(effects, facts, changes, { allNew: false })),
    ]);
  }
  await applyChanges(db, changes);
  await sql`update outbox set undo = replayed.value ->> 1
    from jsonb_each(${JSON.stringify(undos)}) as replayed
    where outbox.id = replayed.value ->> 0`.execute(db);
}

/** Puts back the rows of self-contained commands, where the office has not sent its own. */
export async function restoreRows(db: Db, userId: Id, commands: readonly Command[]): Promise<void> {
  const facts = factsIn(db);
  const effects = await facts.run(() =>
    commands.flatMap((command) => effectsOf(command, facts, userId)),
  );
  await facts.load(
    effects.map((effect) => ({ table: effect.table, field: 'id', values: [rowIdOf(effect)] })),
  );
  const missing = effects.filter((effect) => !facts.get(effect.table, rowIdOf(effect)));
  const changes = new RowChanges();
  await recordEffects(missing, facts, changes, { allNew: true });
  await applyChanges(db, changes);
}
