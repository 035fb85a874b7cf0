import {
  type Command,
  type Context,
  type Day,
  type Facts,
  type Id,
  replayEffects,
} from '@fob/domain';
import { factsIn } from '../storage/facts';
import { applyChanges } from '../storage/records';
import type { Db } from '../storage/schema';
import { rowsOf } from '../storage/statement';
import { recordEffects, RowChanges } from './local-effects';

export function phoneContext(facts: Facts, userId: Id, today: Day): Context {
  const user = facts.get('users', userId);
  if (!user) throw new Error('The first download has not ended');
  return { actor: { id: userId, role: user.role }, origin: 'phone', today };
}

/** Works out again, in order, what open commands do to the books, and how to take that back. */
export async function replay(db: Db, userId: Id, commands: readonly Command[]): Promise<void> {
  if (commands.length === 0) return;
  const facts = factsIn(db);
  const changes = new RowChanges();
  const undos: [Id, string][] = [];
  for (const command of commands) {
    const effects = await facts.run(() =>
      replayEffects(command, facts, phoneContext(facts, userId, command.day)),
    );
    undos.push([
      command.id,
      JSON.stringify(await recordEffects(effects, facts, changes, { allNew: false })),
    ]);
  }
  await applyChanges(db, changes);
  await rowsOf(
    db,
    `update outbox set undo = replayed.value ->> 1
    from jsonb_each(?) as replayed where outbox.id = replayed.value ->> 0`,
    JSON.stringify(undos),
  );
}
