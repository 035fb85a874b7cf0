import { mulDiv, sumOf } from '../arithmetic';
import type { ReturnedLine } from '../commands/payloads';
import type { Bill, Invoice, Item, Line } from '../records';
import { type Milli, ONE } from '../units';
import { billOf, itemOf } from './bill';
import { unitsOf } from './schemes';

/** For each line of an invoice, the base units that its credit notes have not yet taken back. */
export function returnableUnits(invoice: Invoice, credits: readonly Invoice[]): Milli[] {
  const credited = credits.flatMap((credit) => credit.lines);
  return invoice.lines.map(
    (line, index) => unitsOf(line) - sumOf(credited, (c) => (c.ofLine === index ? unitsOf(c) : 0)),
  );
}

/** Whole packs come back as packs; anything else as base units, at the pack's price for each. */
function returnedItem(sold: Line, units: Milli): Item {
  const { pack, ...item } = itemOf(sold);
  if (!pack) return { ...item, qtyMilli: units };
  if (units % (pack.factor * ONE) === 0) return { ...item, pack, qtyMilli: units / pack.factor };
  if (item.retailMinor !== undefined) item.retailMinor = mulDiv(item.retailMinor, 1, pack.factor);
  return { ...item, qtyMilli: units, priceMinor: mulDiv(item.priceMinor, 1, pack.factor) };
}

function creditLine(sold: Line, returned: ReturnedLine, leftBefore: Milli): Line {
  const soldUnits = unitsOf(sold);
  const takenBefore = soldUnits - leftBefore;
  // The share of all that has come back, less the share credited before: the parts add up exactly.
  const share = (amount = 0): number =>
    mulDiv(amount, takenBefore + returned.unitsMilli, soldUnits) -
    mulDiv(amount, takenBefore, soldUnits);

  const netMinor = share(sold.netMinor);
  const taxMinor = share(sold.taxMinor);
  const furtherTaxMinor = share(sold.furtherTaxMinor);
  const discountMinor = share(sold.discountMinor);
  return {
    ...returnedItem(sold, returned.unitsMilli),
    netMinor,
    taxMinor,
    totalMinor: netMinor + taxMinor + furtherTaxMinor,
    ...(furtherTaxMinor > 0 && { furtherTaxMinor }),
    ...(discountMinor > 0 && { discountMinor }),
    ...(sold.free && { free: true }),
    ...(returned.damaged && { damaged: true }),
    ofLine: returned.line,
  };
}

/** The credit for returned goods, at the prices charged. Undefined if more comes back than is left. */
export function priceReturn(
  invoice: Invoice,
  credits: readonly Invoice[],
  returned: readonly ReturnedLine[],
): Bill | undefined {
  const left = returnableUnits(invoice, credits);
  const lines: Line[] = [];
  for (const part of returned) {
    const sold = invoice.lines[part.line];
    const leftBefore = left[part.line] ?? 0;
    if (!sold || part.unitsMilli > leftBefore) return undefined;
    lines.push(creditLine(sold, part, leftBefore));
    left[part.line] = leftBefore - part.unitsMilli;
  }
  return billOf(lines);
}

/** +1 for an invoice, and −1 for the documents that take one back. */
export function invoiceSign({ kind }: Pick<Invoice, 'kind'>): 1 | -1 {
  return kind === 'invoice' ? 1 : -1;
}
