import type { Line, Order } from '@fob/domain';
import { readFacts } from '@fob/office';
import { Wire } from '@fob/protocol';
import { type Static, Type } from '@sinclair/typebox';
import type { Api, Services } from '../http/api';
import { Amounts, showQty } from './decimals';
import { bookingFrom, OrderBody } from './order-booking';
import { PageOf } from './paging';
import { readShopWork, ShopWorkQuery, withReach } from './reach';
import { readMoment, showTime } from './times';
import { answerTo, knownFields, readMade, submit, writeResponses } from './writing';

const RestLine = Type.Object({
  productId: Type.String(),
  qty: Type.Number(),
  unitPrice: Type.Number(),
  taxPercent: Type.Number(),
  lineTotal: Type.Number(),
  pack: Type.Optional(Type.String({ description: 'The pack that `qty` and `unitPrice` count' })),
  discount: Type.Optional(Type.Number()),
  free: Type.Optional(Type.Literal(true, { description: 'Given by a scheme' })),
});

const RestOrder = Type.Object({
  id: Type.String(),
  number: Type.String(),
  customerId: Type.String(),
  userId: Type.String(),
  status: Wire.OneOf(['booked', 'rejected', 'cancelled', 'refused']),
  billed: Type.Boolean({ description: 'False until delivery under "deliver later"' }),
  lines: Type.Array(RestLine),
  subtotal: Type.Number(),
  taxTotal: Type.Number(),
  total: Type.Number(),
  createdAt: Type.String(),
  day: Type.String(),
  note: Type.String(),
  rejectReason: Wire.Nullable(Type.String()),
});

function showLine(line: Line, amounts: Amounts): Static<typeof RestLine> {
  return {
    productId: line.productId,
    qty: showQty(line.qtyMilli),
    unitPrice: amounts.show(line.priceMinor),
    taxPercent: line.taxPercent,
    lineTotal: amounts.show(line.totalMinor),
    pack: line.pack?.name,
    discount: line.discountMinor && amounts.show(line.discountMinor),
    free: line.free,
  };
}

function showOrder(order: Order, amounts: Amounts): Static<typeof RestOrder> {
  const { id, number, customerId, userId, state, day, note } = order;
  return {
    id,
    number,
    customerId,
    userId,
    status: state === 'open' || state === 'billed' ? 'booked' : state,
    billed: state === 'billed',
    lines: order.lines.map((line) => showLine(line, amounts)),
    subtotal: amounts.show(order.subtotalMinor),
    taxTotal: amounts.show(order.taxMinor + order.furtherTaxMinor),
    total: amounts.show(order.totalMinor),
    createdAt: showTime(order.at),
    day,
    note,
    rejectReason: order.stateReason || null,
  };
}

export function orderRoutes(app: Api, { office }: Services): void {
  const config = { access: 'user' } as const;
  const tags = ['Orders'];

  app.get(
    '/orders',
    {
      config,
      schema: {
        tags,
        summary: 'The orders of the shops on the user’s routes',
        querystring: ShopWorkQuery,
        response: { 200: PageOf(RestOrder) },
      },
    },
    ({ caller, query }) =>
      withReach(office, caller, async (reach) => {
        const page = await readShopWork(reach, 'orders', query);
        return { ...page, items: page.items.map((order) => showOrder(order, reach.amounts)) };
      }),
  );

  app.post(
    '/orders',
    {
      config,
      schema: {
        tags,
        summary: 'Book an order, and post its sale. Idempotent on `id`',
        body: OrderBody,
        response: writeResponses(RestOrder),
      },
    },
    async ({ caller, body }, reply) => {
      const now = office.now();
      const { company, moment, payload } = await readFacts(office, caller.companyId, (facts) => {
        const { company } = facts;
        const moment = readMoment(body.createdAt, 'createdAt', { now, timeZone: company.timeZone });
        return { company, moment, payload: bookingFrom(body, moment.day, facts) };
      });
      const outcome = await submit(office, caller, company, {
        command: { id: body.id, kind: 'order.book', payload },
        moment,
        content: { ...knownFields(OrderBody, body), status: undefined },
      });
      const show = async (): Promise<object> =>
        showOrder(await readMade(office, caller, 'orders', body.id), new Amounts(company));
      const answer = await answerTo(outcome, show, { day: 'createdAt', at: 'createdAt' });
      return reply.code(answer.status).send(answer.body);
    },
  );
}
