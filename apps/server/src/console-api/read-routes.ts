import { LIST_NAMES, readList, readReport } from '@fob/office';
import { LIST_LIMITS, type ReportName, type Reports, Wire } from '@fob/protocol';
import { type TSchema, Type } from '@sinclair/typebox';
import type { Api, Services } from '../http/api';
import { FilterParameter, parseFilter, refuseBadQuery } from './list-query';

const { Closed, DayText, OneOf, OwnId } = Wire;
const { Optional } = Type;

const DayRange = Closed({ from: DayText, to: DayText });
const OneRoute = Closed({ routeId: Optional(OwnId) });

const REPORTS: {
  [R in ReportName]: { summary: string; querystring: TSchema & { static: Reports[R]['query'] } };
} = {
  dashboard: {
    summary: 'One day’s trade, the fortnight before it, and what waits for the office',
    querystring: Closed({ day: Optional(DayText) }),
  },
  collections: { summary: 'Money received, by user and method', querystring: DayRange },
  ageing: { summary: 'What each shop owes today, by age', querystring: OneRoute },
  tax: { summary: 'Tax charged and credited, by rate', querystring: DayRange },
  loadSheet: { summary: 'The goods of the open orders, by route', querystring: OneRoute },
  stock: { summary: 'What the stock is worth, and how much has run out', querystring: Closed({}) },
  account: {
    summary: 'A shop’s balance and unpaid invoices',
    querystring: Closed({ customerId: OwnId }),
  },
};

const tags = ['Back office'];

export function readRoutes(app: Api, { office }: Services): void {
  app.get(
    '/api/lists/:list',
    {
      config: { access: 'admin' },
      schema: {
        tags,
        summary: 'One page of a list',
        params: Type.Object({ list: OneOf(LIST_NAMES) }),
        querystring: Closed({
          filter: FilterParameter,
          sort: Optional(Wire.Code),
          order: Optional(OneOf(['asc', 'desc'])),
          offset: Optional(Type.Integer({ minimum: 0 })),
          limit: Optional(Type.Integer({ minimum: 1, maximum: LIST_LIMITS.rowsPerPage })),
        }),
      },
    },
    async ({ caller, params, query }) => {
      const filter = parseFilter(query.filter);
      return readList(office, caller.companyId, params.list, { ...query, filter }).catch(
        refuseBadQuery,
      );
    },
  );

  for (const name of Object.keys(REPORTS) as ReportName[]) {
    app.get(
      `/api/reports/${name}`,
      { config: { access: 'admin' }, schema: { tags, ...REPORTS[name] } },
      ({ caller, query }) => readReport(office, caller, name, query).catch(refuseBadQuery),
    );
  }
}
