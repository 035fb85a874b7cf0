import { daysBetween } from '@fob/domain';
import { statement, sync, tradeByDay } from '@fob/office';
import { type DayRange, REPORT_LIMITS, SYNC_LIMITS, type SyncRequest, Wire } from '@fob/protocol';
import { Type } from '@sinclair/typebox';
import type { Api, Services } from './api';
import { invalidField, Problem } from './problem';
import { IdParams } from './validation';

const Reason = Wire.Closed({
  code: Wire.Code,
  field: Type.Optional(Wire.Name),
  about: Type.Optional(Wire.Note),
});

const Verdict = Type.Union([
  Wire.Closed({ status: Type.Literal('accepted'), flags: Type.Optional(Wire.List(Reason, 100)) }),
  Wire.Closed({ status: Wire.OneOf(['rejected', 'held']), reason: Reason }),
]);

/** The office checks each command apart, so that a malformed one does not stop the others. */
const SyncBody = Type.Object({
  cursor: Wire.Nullable(Type.String({ maxLength: 2000 })),
  commands: Wire.List(
    Type.Object({ id: Type.String({ maxLength: 200 }) }, { additionalProperties: true }),
    SYNC_LIMITS.commandsPerBatch,
  ),
  priors: Type.Optional(
    Type.Record(Type.String(), Verdict, { maxProperties: SYNC_LIMITS.commandsPerBatch }),
  ),
  backlog: Type.Optional(Type.Integer({ minimum: 0, maximum: 1e9 })),
  needsPrefix: Type.Optional(Type.Literal(true)),
  needsOwnRows: Type.Optional(Type.Literal(true)),
});

const Range = Type.Object({ from: Wire.DayText, to: Wire.DayText });

function checkRange({ from, to }: DayRange, maxDays = Infinity): void {
  const days = daysBetween(from, to) + 1;
  if (days < 1) throw invalidField('to', 'may not be before the first day', { status: 400 });
  if (days > maxDays) {
    throw invalidField('to', `a report covers at most ${maxDays} days`, { status: 400 });
  }
}

/** The three calls of `SyncApi`, which are all that a phone makes. */
export function syncRoutes(app: Api, { office, metrics }: Services): void {
  const tags = ['Phone'];

  app.post(
    '/sync',
    {
      config: { access: 'user', quiet: true },
      bodyLimit: SYNC_LIMITS.bodyBytes,
      schema: { tags, summary: 'Send queued commands and fetch changes', body: SyncBody },
    },
    ({ caller, body }) => {
      if (body.commands.length > 0) metrics.commands.inc(body.commands.length);
      return sync(office, caller, body as unknown as SyncRequest, caller.sessionId, caller.head);
    },
  );

  app.get(
    '/customers/:id/statement',
    {
      config: { access: 'user' },
      schema: {
        tags,
        summary: 'A shop’s statement, in minor units',
        params: IdParams,
        querystring: Range,
      },
    },
    async ({ caller, params, query }) => {
      checkRange(query);
      const found = await statement(office, caller, params.id, query);
      if (!found) throw new Problem(404, 'not_found', 'There is no such shop on your routes.');
      return found;
    },
  );

  app.get(
    '/reports/trade',
    {
      config: { access: 'user' },
      schema: {
        tags,
        summary: 'The user’s trade by day, or the company’s for an admin',
        querystring: Range,
      },
    },
    async ({ caller, query }) => {
      checkRange(query, REPORT_LIMITS.rangeDays);
      return tradeByDay(office, caller, query);
    },
  );
}
