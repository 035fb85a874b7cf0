import {
  type Company,
  currencyDecimals,
  LIMITS,
  type Milli,
  type Minor,
  scaleNumber,
  unscaleNumber,
} from '@fob/domain';
import { invalidField } from '../http/problem';

const QTY_DECIMALS = 3;

function scaled(value: number, field: string, decimals: number, limit: number): number {
  const parsed = scaleNumber(value, decimals);
  if (parsed.ok && Math.abs(parsed.value) <= limit) return parsed.value;
  if (!parsed.ok && parsed.problem === 'tooManyDecimals') {
    throw invalidField(field, `may have at most ${decimals} decimals`);
  }
  throw invalidField(field, `may be at most ${unscaleNumber(limit, decimals)}`, {
    code: 'too_large',
  });
}

export function readQty(value: number, field: string): Milli {
  return scaled(value, field, QTY_DECIMALS, LIMITS.qtyMilli);
}

export function showQty(qtyMilli: Milli): number {
  return unscaleNumber(qtyMilli, QTY_DECIMALS);
}

/** Between the books' minor units and the decimal amounts of the REST calls. Nothing is rounded. */
export class Amounts {
  private readonly decimals: number;

  constructor({ currency }: Company) {
    this.decimals = currencyDecimals(currency);
  }

  read(value: number, field: string): Minor {
    return scaled(value, field, this.decimals, LIMITS.amountMinor);
  }

  show(amountMinor: Minor): number {
    return unscaleNumber(amountMinor, this.decimals);
  }

  showOptional(amountMinor: Minor | null): number | null {
    return amountMinor === null ? null : this.show(amountMinor);
  }
}
