import type { Bill, Id, Line, Terms } from '@fob/domain';
import { figure, type Frame } from './frame';
import type { Cell, Column, Total, TradeDocument } from './model';

/** A product's name and the symbol of its base unit. */
export type ProductNames = (productId: Id) => { name: string; unit: string } | undefined;

type Billed = Bill & { terms: Terms };

function description(frame: Frame, line: Line, name: string, terms: Terms): Cell {
  const { labels, formats } = frame;
  const notes = [
    line.free && labels.free,
    terms.schemes?.find(({ id }) => id === line.schemeId)?.name,
    line.damaged && labels.damaged,
    line.retailMinor !== undefined && `${labels.retailPrice} ${formats.amount(line.retailMinor)}`,
  ].filter(Boolean);
  return notes.length > 0 ? { text: name, note: notes.join(' · ') } : { text: name };
}

function tableOf(frame: Frame, bill: Billed, productOf: ProductNames): TradeDocument['table'] {
  const { labels, formats, setting } = frame;
  const percent = (line: Line): string =>
    formats.number(line.taxPercent) + (setting.locale === 'ar' ? '٪' : '%');
  const quantity = ({ qtyMilli, pack, productId }: Line): Cell =>
    figure(
      formats.quantity(qtyMilli),
      pack ? `${pack.name} × ${formats.number(pack.factor)}` : productOf(productId)?.unit,
    );
  const columns: [Column, (line: Line) => Cell, shown: boolean][] = [
    [
      { label: labels.item },
      (line) =>
        description(frame, line, productOf(line.productId)?.name ?? line.productId, bill.terms),
      true,
    ],
    [{ label: labels.quantity, figure: true }, quantity, true],
    [{ label: labels.rate, figure: true }, (line) => frame.amount(line.priceMinor), true],
    [
      { label: labels.discount, figure: true },
      (line) => (line.discountMinor ? frame.amount(line.discountMinor) : figure('')),
      bill.discountMinor > 0,
    ],
    [
      { label: labels.tax, figure: true },
      (line) => (line.taxMinor ? frame.amount(line.taxMinor, percent(line)) : figure('')),
      bill.taxMinor > 0,
    ],
    // Further tax is the shop's, not the product's: it is shown once, under the table.
    [
      { label: labels.amount, figure: true },
      (line) => frame.amount(line.netMinor + line.taxMinor),
      true,
    ],
  ];
  const shown = columns.filter(([, , isShown]) => isShown);
  return {
    columns: shown.map(([column]) => column),
    rows: bill.lines.map((line) => shown.map(([, cellOf]) => cellOf(line))),
  };
}

function totalsOf(frame: Frame, bill: Billed): Total[] {
  const { labels } = frame;
  const discounted = bill.discountMinor > 0;
  const rows: [label: string, amount: number, shown: boolean][] = [
    [labels.discount, bill.discountMinor, discounted],
    [discounted ? labels.afterDiscount : labels.subtotal, bill.subtotalMinor, true],
    [labels.tax, bill.taxMinor, true],
    [labels.furtherTax, bill.furtherTaxMinor, bill.furtherTaxMinor > 0],
  ];
  return [
    ...rows.flatMap(([label, amount, shown]) =>
      shown ? [{ label, value: frame.amount(amount) }] : [],
    ),
    { label: labels.total, value: frame.money(bill.totalMinor), strong: true },
  ];
}

/** The goods, totals and notes of an order, an invoice or a credit note. */
export function billParts(
  frame: Frame,
  bill: Billed & { note: string },
  productOf: ProductNames,
): Pick<TradeDocument, 'table' | 'totals' | 'notes'> {
  const notes = [bill.terms.pricesIncludeTax ? frame.labels.pricesIncludeTax : '', bill.note];
  return {
    table: tableOf(frame, bill, productOf),
    totals: totalsOf(frame, bill),
    notes: notes.filter(Boolean),
  };
}
