import { type Command, type Context, decide, type Decision, type Facts } from '@fob/domain';
import type { CompanyWrite } from '../books/company-write';
import { claimEmail } from '../books/directory';

/** Cash that has changed hands stays in the books, whoever would like it gone. */
export function isCashReceipt(command: Command): boolean {
  return command.kind === 'payment.receive' && command.payload.method === 'cash';
}

async function decideSafely(
  write: CompanyWrite,
  command: Command,
  context: Context,
): Promise<Decision> {
  return write.facts.run((facts: Facts): Decision => {
    try {
      return decide(command, facts, context);
    } catch (thrown) {
      // `Facts` throws what is not an `Error` to load more. A fault in a rule must not block a queue.
      if (!(thrown instanceof Error) || context.origin !== 'field') throw thrown;
      write.office.report(thrown);
      return { verdict: { status: 'held', reason: { code: 'rule_failed' } }, effects: [] };
    }
  });
}

/** The rules' decision, unless it would give a user an address that another company's user has. */
export async function judge(
  write: CompanyWrite,
  command: Command,
  context: Context,
): Promise<Decision> {
  const decision = await decideSafely(write, command, context);
  for (const effect of decision.effects) {
    if (effect.op !== 'put' || effect.table !== 'users') continue;
    const { id, email } = effect.row;
    if (await claimEmail(write, id, email)) continue;
    const reason = { code: 'duplicate_value' as const, field: 'email', about: email };
    return { verdict: { status: 'rejected', reason }, effects: [] };
  }
  return decision;
}
