import { COMMAND_KINDS } from '@fob/domain';
import { type AllOrNone, directCommand, executeAll, readFacts, settle } from '@fob/office';
import {
  type CommandsResponse,
  CONSOLE_LIMITS,
  type ConsoleCommand,
  CORRECTABLE_FIELDS,
  SYNC_LIMITS,
  Wire,
} from '@fob/protocol';
import { Type } from '@sinclair/typebox';
import type { Api, Services } from '../http/api';
import { idConflict, refusal } from '../http/problem';

const { Closed, OneOf, OwnId } = Wire;
const tags = ['Back office'];

/** The executor checks each payload against its kind, and names the field at fault. */
const Commands = Closed({
  commands: Wire.List(
    Closed({ id: OwnId, kind: OneOf(COMMAND_KINDS), payload: Type.Object({}) }),
    CONSOLE_LIMITS.commandsPerRequest,
    1,
  ),
});

const Correction = Type.Optional(Wire.Nullable(Wire.AnyId));

const Settlement = Closed({
  action: OneOf(['approve', 'reject', 'dismiss']),
  corrections: Type.Optional(
    Closed(Object.fromEntries(CORRECTABLE_FIELDS.map((field) => [field, Correction]))),
  ),
  note: Type.Optional(Wire.Note),
});

function verdictsOf(result: AllOrNone): CommandsResponse {
  if (result.ok) {
    return { verdicts: result.outcomes.flatMap((one) => (one.conflict ? [] : [one.verdict])) };
  }
  const { outcome, index } = result;
  if (!outcome.conflict && outcome.verdict.status !== 'accepted') {
    throw refusal(outcome.verdict.reason, { index });
  }
  throw idConflict({ index });
}

export function writeRoutes(app: Api, { office }: Services): void {
  app.post(
    '/api/commands',
    {
      config: { access: 'admin' },
      bodyLimit: SYNC_LIMITS.bodyBytes,
      schema: { tags, summary: 'Apply commands, all or none', body: Commands },
    },
    async ({ caller, body }) => {
      const company = await readFacts(office, caller.companyId, (facts) => facts.company);
      const submissions = (body.commands as ConsoleCommand[]).map((sent) => ({
        command: directCommand(office, company, sent),
      }));
      return verdictsOf(await executeAll(office, caller, submissions));
    },
  );

  app.post(
    '/api/reviews/:id/settle',
    {
      config: { access: 'admin' },
      schema: {
        tags,
        summary: 'Approve or reject a held command, or dismiss a flagged one',
        params: Type.Object({ id: OwnId }),
        body: Settlement,
      },
    },
    async ({ caller, params, body }) => {
      const result = await settle(office, caller, params.id, body);
      if (!result.ok) throw refusal(result.reason);
      return { verdict: result.verdict };
    },
  );
}
