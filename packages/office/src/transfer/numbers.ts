import { asciiDigits, parseDecimal, type ParsedDecimal, unscaleNumber } from '@fob/domain';
import { CellFault } from './fault';

type Mark = '.' | ',';

/** What people write beside an amount in each currency, besides its code. */
const CURRENCY_SIGNS: Record<string, string> = {
  PKR: 'rs|₨|روپے',
  INR: 'rs|₹',
  LKR: 'rs',
  SAR: 'sr|ر\\.?س|ريال|﷼',
  AED: 'dhs?|د\\.?إ|درهم',
  USD: '\\$',
  GBP: '£',
};

/** Enough to tell which mark a cell uses, whatever its column allows. */
const ANY_DECIMALS = 6;
const EXPONENT = /^-?\d(\.\d+)?e[+-]?\d{1,2}$/i;
const PLAIN = /^\d{1,9}(\.\d{1,2})?$/;

export interface NumberRule {
  decimals: number;
  /** Scaled by `decimals`. */
  min: number;
  max: number;
  /** What may stand beside the figure. */
  unit?: 'currency' | 'percent' | 'days';
}

/** How one file writes its numbers. */
export class Numbers {
  private readonly units: Record<NonNullable<NumberRule['unit']>, RegExp>;
  private mark: Mark | 'unknown' | undefined;

  /** `numericCells` is asked for only if some cell could be read in two ways. */
  constructor(
    currency: string,
    private readonly commaSeparated: boolean,
    private readonly numericCells: () => Iterable<string>,
  ) {
    const sign = `(?:${currency}|${CURRENCY_SIGNS[currency] ?? currency})\\.?`;
    this.units = {
      currency: new RegExp(`^${sign}|${sign}$|/[-=]$`, 'gi'),
      percent: /^[%٪]|[%٪]$/g,
      days: /(days?|دن|يوم|أيام)$/gi,
    };
  }

  /** `exact` for a workbook's numeric cell, which always has a dot. */
  read(text: string, exact: boolean, { decimals, min, max, unit }: NumberRule): number | CellFault {
    // Nearly every cell is plain, and short enough for a float to scale it exactly.
    const plain =
      decimals >= 2 && PLAIN.test(text) ? Math.round(Number(text) * 10 ** decimals) : NaN;
    if (plain >= min && plain <= max) return plain;

    const figure = this.figureOf(text, unit);
    const mark = exact || this.commaSeparated ? '.' : this.markOf(figure);
    if (mark === 'unknown') {
      const [whole, fraction] = [figure.replace(/[.,]/, ''), `${figure.replace(',', '.')}0`];
      return CellFault.of('ambiguous_number', text, { whole, exact: fraction });
    }
    const parsed = parseDecimal(figure, decimals, mark);
    if (parsed.ok && parsed.value >= min && parsed.value <= max) return parsed.value;
    if (parsed.ok || parsed.problem === 'tooLarge') {
      const range = { min: unscaleNumber(min, decimals), max: unscaleNumber(max, decimals) };
      return CellFault.of('out_of_range', text, range);
    }
    if (parsed.problem === 'tooManyDecimals')
      return CellFault.of('too_many_decimals', text, { limit: decimals });
    const commaFits = this.commaSeparated && isFigure(parseDecimal(figure, ANY_DECIMALS, ','));
    return CellFault.of(commaFits ? 'decimal_comma' : 'not_number', text);
  }

  /** Without its unit, and with an accountant's brackets or trailing minus as a minus. */
  private figureOf(text: string, unit: NumberRule['unit']): string {
    const typed = asciiDigits(text.normalize('NFKC')).trim();
    const bare = unit ? typed.replace(this.units[unit], '').trim() : typed;
    return EXPONENT.test(bare) ? String(Number(bare)) : bare.replace(/^\((.*)\)$|^(.+)-$/, '-$1$2');
  }

  /** "1,250" may be thousands or decimals. The file's other numbers decide, if they agree. */
  private markOf(figure: string): Mark | 'unknown' {
    const own = onlyMarkOf(figure);
    if (own !== 'either') return own ?? '.';
    if (this.mark === undefined) {
      const marks = new Set<ReturnType<typeof onlyMarkOf>>();
      for (const text of this.numericCells())
        marks.add(onlyMarkOf(this.figureOf(text, 'currency')));
      this.mark = marks.has('.') === marks.has(',') ? 'unknown' : marks.has('.') ? '.' : ',';
    }
    return this.mark;
  }
}

function isFigure(parsed: ParsedDecimal): boolean {
  return parsed.ok || parsed.problem === 'tooManyDecimals' || parsed.problem === 'tooLarge';
}

/** The decimal mark under which a figure makes sense. Undefined when it tells nothing. */
function onlyMarkOf(figure: string): Mark | 'either' | undefined {
  if (!/[.,]/.test(figure)) return undefined;
  const byDot = isFigure(parseDecimal(figure, ANY_DECIMALS, '.'));
  const byComma = isFigure(parseDecimal(figure, ANY_DECIMALS, ','));
  if (byDot) return byComma ? 'either' : '.';
  return byComma ? ',' : undefined;
}
