import { randomUUID } from 'node:crypto';
import type { Id, ShopDetails } from '@fob/domain';
import { type Actor, directCommand, executeAll, type Office } from '@fob/office';
import { type ConsoleCommand, Wire } from '@fob/protocol';
import { type Static, Type } from '@sinclair/typebox';
import type { Api, Services } from '../http/api';
import { readCustomers, RestCustomer, VisitStatus } from './customer-view';
import { Amounts } from './decimals';
import { PAGE_QUERY, PageOf } from './paging';
import { equalIfGiven, withReach } from './reach';
import { type Answer, answerTo, readCompany, writeResponses } from './writing';

const CustomerBody = Type.Partial(
  Type.Object({
    name: Wire.Name,
    phone: Wire.Nullable(Wire.Code),
    area: Wire.Nullable(Wire.Name),
    routeId: Wire.Nullable(Wire.AnyId),
    priceGroupId: Wire.Nullable(Wire.AnyId),
    taxRegistered: Type.Boolean(),
    taxNumber: Wire.Nullable(Wire.Code),
    openingBalance: Type.Number({ description: 'Read only when the customer is new' }),
    visitStatus: VisitStatus,
    skipReason: Wire.Nullable(Wire.Note),
  }),
);

type CustomerBody = Static<typeof CustomerBody>;

const FIELD_NAMES = { openingMinor: 'openingBalance', reason: 'skipReason', customerId: 'id' };

const NO_DETAILS: ShopDetails = {
  name: '',
  phone: '',
  area: '',
  routeId: null,
  priceGroupId: null,
};

function sentDetails(body: CustomerBody): Partial<ShopDetails> {
  const { name, phone, area, routeId, priceGroupId, taxRegistered, taxNumber } = body;
  const texts = Object.entries({ name, phone, area, taxNumber }).map(([field, text]) => [
    field,
    text === null ? '' : text?.trim(),
  ]);
  const fields = [...texts, ...Object.entries({ routeId, priceGroupId, taxRegistered })];
  return Object.fromEntries(
    fields.filter(([, value]) => value !== undefined),
  ) as Partial<ShopDetails>;
}

function commandsFor(
  customerId: Id,
  body: CustomerBody,
  before: RestCustomer | undefined,
  amounts: Amounts,
): ConsoleCommand[] {
  const fields = sentDetails(body);
  const commands: ConsoleCommand[] = [];
  if (before) {
    commands.push({ id: randomUUID(), kind: 'customer.edit', payload: { customerId, fields } });
  } else {
    const openingMinor = amounts.read(body.openingBalance ?? 0, 'openingBalance');
    const payload = { ...NO_DETAILS, ...fields, customerId, openingMinor };
    commands.push({ id: randomUUID(), kind: 'customer.add', payload });
  }
  const { visitStatus: status = 'pending', skipReason } = body;
  if (status !== 'pending' && status !== before?.visitStatus) {
    const payload = { customerId, status, reason: skipReason ?? '' };
    commands.push({ id: randomUUID(), kind: 'visit.record', payload });
  }
  return commands;
}

/** Whoever's route it is on. The rules decide whether the caller may change it, and so see it. */
async function readCustomer(
  office: Office,
  actor: Actor,
  id: Id,
): Promise<RestCustomer | undefined> {
  const request = { where: equalIfGiven('id', id), narrow: true };
  const { items } = await withReach(office, actor, (reach) =>
    readCustomers(reach, request, office.now()),
  );
  return items[0];
}

async function putCustomer(
  office: Office,
  actor: Actor,
  id: Id,
  body: CustomerBody,
): Promise<Answer> {
  const company = await readCompany(office, actor);
  const before = await readCustomer(office, actor, id);
  const submissions = commandsFor(id, body, before, new Amounts(company)).map((command) => ({
    command: directCommand(office, company, command),
  }));
  const result = await executeAll(office, actor, submissions);
  const after = await readCustomer(office, actor, id);
  // The same request, sent twice at once, has made it in the meantime.
  if (!result.ok && !before && after) return putCustomer(office, actor, id, body);
  const outcome = result.ok ? result.outcomes[0] : result.outcome;
  if (!outcome) throw new Error('The office gave no outcome');
  const answer = await answerTo(outcome, async () => after ?? { id }, FIELD_NAMES);
  return before ? { ...answer, status: 200 } : answer;
}

export function customerRoutes(app: Api, { office }: Services): void {
  const config = { access: 'user' } as const;
  const tags = ['Customers'];

  app.get(
    '/customers',
    {
      config,
      schema: {
        tags,
        summary: 'The customers on the user’s routes, with their balances',
        querystring: Type.Object({ ...PAGE_QUERY, routeId: Type.Optional(Wire.Name) }),
        response: { 200: PageOf(RestCustomer) },
      },
    },
    ({ caller, query: { cursor, limit, routeId } }) =>
      withReach(office, caller, async (reach) => {
        const where = [
          ...equalIfGiven('routeId', routeId),
          ...(await reach.onOwnRoutes('routeId')),
        ];
        return readCustomers(
          reach,
          { cursor, limit, where, narrow: where.length > 0 },
          office.now(),
        );
      }),
  );

  app.put(
    '/customers/:id',
    {
      config,
      schema: {
        tags,
        summary: 'Add a customer, or change the fields sent. Never changes a balance',
        params: Type.Object({ id: Wire.OwnId }),
        body: CustomerBody,
        response: writeResponses(RestCustomer),
      },
    },
    async ({ caller, params, body }, reply) => {
      const answer = await putCustomer(office, caller, params.id, body);
      return reply.code(answer.status).send(answer.body);
    },
  );
}
