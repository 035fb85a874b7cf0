import { type Invoice, invoiceSign, type Line, type Percent } from '@fob/domain';
import type { DayRange, TaxFigures, TaxReport } from '@fob/protocol';
import { sql } from 'kysely';
import type { Reading } from '../lists/reading';
import { daysOf, letOthersRun } from './range';

type Rate = TaxReport['rates'][number];

function nothing(): TaxFigures {
  return { netMinor: 0, taxMinor: 0, furtherTaxMinor: 0 };
}

function addLine(figures: TaxFigures, line: Line, sign: 1 | -1): void {
  figures.netMinor += sign * line.netMinor;
  figures.taxMinor += sign * line.taxMinor;
  figures.furtherTaxMinor += sign * (line.furtherTaxMinor ?? 0);
}

/** Adds up the lines as they were printed, so it agrees with the documents to the last coin. */
export async function taxReport(reading: Reading, range: DayRange): Promise<TaxReport> {
  const rates = new Map<Percent, Rate>();
  const due = nothing();
  const rateOf = (percent: Percent): Rate => {
    let rate = rates.get(percent);
    if (!rate) {
      rate = { percent, invoiced: nothing(), credited: nothing(), due: nothing() };
      rates.set(percent, rate);
    }
    return rate;
  };
  for (const day of daysOf(range)) {
    const invoices = await reading.select<Pick<Invoice, 'kind'> & { lines: string }>(
      sql`select "kind", "lines" ${reading.from('invoices', sql`"day" = ${day}`)}`,
    );
    for (const invoice of invoices) {
      const sign = invoiceSign(invoice);
      for (const line of JSON.parse(invoice.lines) as Line[]) {
        const rate = rateOf(line.taxPercent);
        addLine(sign > 0 ? rate.invoiced : rate.credited, line, 1);
        addLine(rate.due, line, sign);
        addLine(due, line, sign);
      }
    }
    if (invoices.length > 0) await letOthersRun();
  }
  return { rates: [...rates.values()].sort((a, b) => a.percent - b.percent), due };
}
