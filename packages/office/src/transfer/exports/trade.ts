import {
  type Bill,
  describeReason,
  invoiceSign,
  type Line,
  type Reason,
  type ShopRecord,
  type Totals,
  type Verdict,
} from '@fob/domain';
import type { AuditRow, ListRow } from '@fob/protocol';
import {
  amount,
  type Column,
  day,
  expandList,
  type Export,
  flag,
  fromList,
  number,
  productColumns,
  quantity,
  referencesOf,
  shopColumns,
  text,
  time,
  userColumn,
} from './definition';

const dated: Column<Pick<ShopRecord, 'day' | 'at' | 'userId'>>[] = [
  day('day', (row) => row.day),
  time('time', (row) => row.at),
  userColumn(),
];
const atShop: Column<ShopRecord>[] = [...dated, ...shopColumns<ShopRecord>()];
const numbered = text<{ number: string }>('number', (row) => row.number);
const noted = text<{ note: string }>('note', (row) => row.note);
const moved = amount<{ amountMinor: number }>('amount', (row) => row.amountMinor);

/** Credit notes and voids are negative, so that a column's sum is what was sold. */
function totals<R extends Totals>(signOf: (row: R) => number): Column<R>[] {
  return [
    amount('discount', (row) => signOf(row) * row.discountMinor),
    amount('subtotal', (row) => signOf(row) * row.subtotalMinor),
    amount('tax', (row) => signOf(row) * row.taxMinor),
    amount('further tax', (row) => signOf(row) * row.furtherTaxMinor),
    amount('total', (row) => signOf(row) * row.totalMinor),
  ];
}

type DocumentLine = ShopRecord & Line & { number: string; status: string; sign: number };

function linesOf<L extends 'orders' | 'invoices'>(
  list: L,
  statusHeading: string,
  describe: (document: ListRow<L>) => { status: string; sign: number },
): Export {
  const columns: Column<DocumentLine>[] = [
    numbered,
    text(statusHeading, (line) => line.status),
    ...atShop,
    ...productColumns<DocumentLine>(),
    text('pack', (line) => line.pack?.name),
    quantity('quantity', (line) => line.sign * line.qtyMilli),
    flag('free', (line) => line.free ?? false),
    amount('price', (line) => line.priceMinor),
    amount('discount', (line) => line.sign * (line.discountMinor ?? 0)),
    amount('subtotal', (line) => line.sign * line.netMinor),
    number('tax percent', (line) => line.taxPercent),
    amount('tax', (line) => line.sign * line.taxMinor),
    amount('further tax', (line) => line.sign * (line.furtherTaxMinor ?? 0)),
    amount('total', (line) => line.sign * line.totalMinor),
  ];
  return expandList(
    list,
    (row) => {
      const document: ShopRecord & Bill & { number: string } = row;
      return document.lines.map((line): DocumentLine => ({
        ...document,
        ...describe(row),
        ...line,
      }));
    },
    columns,
    (documents: Bill[]) => referencesOf([...documents, ...documents.flatMap(({ lines }) => lines)]),
  );
}

function inWords(reasons: Reason[]): string {
  return reasons.map((reason) => describeReason(reason, 'en')).join('; ');
}

function reasonsOf(verdict: Verdict): Reason[] {
  return verdict.status === 'accepted' ? (verdict.flags ?? []) : [verdict.reason];
}

const logged: Column<AuditRow>[] = [
  time('time', (row) => row.receivedAt),
  userColumn(),
  text('action', (row) => String(row.command.kind)),
  ...shopColumns<AuditRow>(),
  text('subject', (row) => row.subject),
  text('verdict', (row) => row.verdict.status),
  text('reasons', (row) => inWords(reasonsOf(row.verdict))),
];

/** Excel refuses a workbook with a cell of more than 32,767 characters, and a logo is longer. */
const DETAIL_CHARS = 30_000;

export const TRADE_EXPORTS = {
  orders: fromList('orders', [
    numbered,
    text('state', (order) => order.state),
    ...atShop,
    ...totals(() => 1),
    noted,
  ]),
  orderLines: linesOf('orders', 'state', ({ state }) => ({ status: state, sign: 1 })),
  invoices: fromList('invoices', [
    numbered,
    text('kind', (invoice) => invoice.kind),
    ...atShop,
    day('due day', (invoice) => invoice.dueDay),
    ...totals<ListRow<'invoices'>>(invoiceSign),
    text('order', (invoice) => invoice.names.orderId),
    text('against invoice', (invoice) => invoice.names.ofInvoiceId),
    noted,
  ]),
  invoiceLines: linesOf('invoices', 'kind', (invoice) => ({
    status: invoice.kind,
    sign: invoiceSign(invoice),
  })),
  ledger: fromList('ledger', [
    numbered,
    text('type', (entry) => entry.type),
    ...atShop,
    moved,
    text('method', (entry) => entry.method),
    day('due day', (entry) => entry.dueDay),
    flag('reversed', (entry) => entry.reversed),
    noted,
  ]),
  cheques: fromList('cheques', [
    numbered,
    text('bank', (cheque) => cheque.bank),
    ...atShop,
    moved,
    day('due day', (cheque) => cheque.dueDay),
    text('state', (cheque) => cheque.state),
    day('settled day', (cheque) => cheque.settledDay),
  ]),
  visits: fromList('visits', [
    ...atShop,
    text('status', (visit) => visit.status),
    text('reason', (visit) => visit.reason),
    number('latitude', (visit) => visit.place?.latitude),
    number('longitude', (visit) => visit.place?.longitude),
  ]),
  cashEntries: fromList('cashEntries', [...atShop, moved]),
  expenses: fromList('expenses', [
    ...dated,
    text('category', (expense) => expense.category),
    moved,
    noted,
  ]),
  cashDays: fromList('cashDays', [
    day('day', (row) => row.day),
    userColumn(),
    amount('opening', (row) => row.openingMinor),
    amount('collected', (row) => row.register.collectedMinor),
    amount('expenses', (row) => row.register.expensesMinor),
    amount('counted', (row) => row.countedMinor),
    amount('difference', (row) => row.differenceMinor),
    amount('handed in', (row) => row.handedInMinor),
    amount('received', (row) => row.receivedMinor),
    time('closed', (row) => row.closedAt),
    text('accepted by', (row) => row.names.acceptedBy),
  ]),
  stockMoves: fromList('stockMoves', [
    ...dated,
    ...productColumns<ListRow<'stockMoves'>>(),
    text('kind', (move) => move.kind),
    quantity('change', (move) => move.changeMilli),
    text('reference', (move) => move.reference),
  ]),
  audit: fromList('audit', [
    ...logged,
    text('details', (row) => JSON.stringify(row.command.payload)?.slice(0, DETAIL_CHARS)),
  ]),
  reviews: fromList('reviews', [
    ...logged,
    time('settled', (row) => row.reviewedAt),
    text('settled by', (row) => row.names.reviewedBy),
    text('settled as', (row) => row.reviewAction),
    text('note', (row) => row.reviewNote),
  ]),
  phones: fromList('phones', [
    userColumn(),
    text('prefix', (phone) => phone.prefix),
    time('last contact', (phone) => phone.lastContactAt),
    number('backlog', (phone) => phone.backlog),
  ]),
};
