import {
  currencyDecimals,
  type Day,
  dayOf,
  decimalText,
  type EpochMs,
  type Facts,
  type Id,
  type Milli,
  type Minor,
  ONE,
} from '@fob/domain';
import type { NamedTable } from '@fob/protocol';

/** Spells the books' values as files hold them. It reads `facts`, so use it within `facts.run`. */
export class FileView {
  readonly today: Day;
  private readonly decimals: number;
  private clock?: Intl.DateTimeFormat;

  constructor(
    readonly facts: Facts,
    now: EpochMs,
  ) {
    this.today = dayOf(now, facts.company.timeZone);
    this.decimals = currencyDecimals(facts.company.currency);
  }

  amount(minor: Minor | null | undefined): string {
    return typeof minor === 'number' ? decimalText(minor, this.decimals) : '';
  }

  quantity(milli: Milli): string {
    return String(milli / ONE);
  }

  flag(value: boolean): string {
    return value ? 'yes' : 'no';
  }

  time(at: EpochMs | null | undefined): string {
    // Swedish is the one locale whose short form is `2027-01-31 14:05`.
    this.clock ??= new Intl.DateTimeFormat('sv-SE', {
      dateStyle: 'short',
      timeStyle: 'short',
      timeZone: this.facts.company.timeZone,
    });
    return typeof at === 'number' ? this.clock.format(at) : '';
  }

  name(table: NamedTable | 'users' | 'customers' | 'products', id: Id | null): string {
    return id === null ? '' : (this.facts.get(table, id)?.name ?? '');
  }

  sku(productId: Id): string {
    return this.facts.get('products', productId)?.sku ?? '';
  }
}
