import {
  type Day,
  type Facts,
  type Id,
  LIMITS,
  type Named,
  type Percent,
  RECORD_DEFAULTS,
  type Records,
  taxPercentOn,
} from '@fob/domain';
import type { NamedTable } from '@fob/protocol';
import { RowRefusal } from './fault';
import { cleanText } from './words';

export interface NewName {
  table: NamedTable;
  record: Records[NamedTable];
}

/** Files spell one name in any case, width or spacing, and with or without a full stop. */
export function nameKey(name: string): string {
  return cleanText(name).normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').replace(/[.۔]$/, '');
}

/** Finds categories, routes and the like by name, and makes those that are missing. */
export class Names {
  /** What valid rows have named. A name that only refused rows use is never stored. */
  readonly created = new Set<NewName>();
  private readonly byTable = new Map<NamedTable, Map<string, Id>>();
  private readonly rateByPercent = new Map<Percent, Id>();
  private readonly made = new Map<Id, NewName>();
  private named: NewName[] = [];

  constructor(
    private readonly facts: Facts,
    private readonly today: Day,
    private readonly newId: () => Id,
  ) {}

  /** Stays with the `current` record when it has that name. Without a name, nothing changes. */
  idOf(
    table: Exclude<NamedTable, 'taxRates'>,
    name: string | undefined,
    current: Id | null,
  ): Id | null {
    if (name === undefined) return current;
    if (current !== null && this.facts.get(table, current)?.name === name) return current;
    return this.idNamed(table, name);
  }

  idNamed(table: Exclude<NamedTable, 'taxRates'>, name: string): Id {
    const ids = this.idsOf(table);
    let id = ids.get(name);
    if (id === undefined) {
      id = ids.get(nameKey(name)) ?? this.make(table, name);
      ids.set(name, id).set(nameKey(name), id);
    }
    return this.use(id);
  }

  /** A product keeps its rate, and so that rate's coming changes, while the percentage is right. */
  taxRateId(percent: Percent | undefined, current: Id | null): Id | null {
    if (percent === undefined) return current;
    const rate = current === null ? undefined : this.facts.get('taxRates', current);
    if (rate && taxPercentOn(rate, this.today) === percent) return current;
    const id = this.rateByPercent.get(percent) ?? this.findOrMakeRate(percent);
    this.rateByPercent.set(percent, id);
    return this.use(id);
  }

  endRow(valid: boolean): void {
    if (this.named.length === 0) return;
    if (valid) for (const name of this.named) this.created.add(name);
    this.named = [];
  }

  private use(id: Id): Id {
    const made = this.made.get(id);
    if (made && !this.created.has(made)) this.named.push(made);
    return id;
  }

  private findOrMakeRate(percent: Percent): Id {
    const rates = this.facts.all('taxRates').sort((a, b) => (a.name < b.name ? -1 : 1));
    const [found] = rates.filter((rate) => taxPercentOn(rate, this.today) === percent);
    if (found) return found.id;
    // A rate called "17%" may have moved on to 18%.
    const taken = new Set(rates.map(({ name }) => nameKey(name)));
    let name = `${percent}%`;
    for (let count = 2; taken.has(name); count++) name = `${percent}% (${count})`;
    return this.make('taxRates', name, { percent });
  }

  private idsOf(table: NamedTable): Map<string, Id> {
    let ids = this.byTable.get(table);
    if (!ids) {
      const records: (Named & { symbol?: string })[] = this.facts.all(table);
      const symbols = records.flatMap(({ id, symbol }) =>
        symbol ? [[nameKey(symbol), id] as const] : [],
      );
      ids = new Map([...symbols, ...records.map(({ id, name }) => [nameKey(name), id] as const)]);
      for (const { id, name } of records) ids.set(name, id);
      this.byTable.set(table, ids);
    }
    return ids;
  }

  private make(table: NamedTable, name: string, fields: { percent?: Percent } = {}): Id {
    if (table === 'priceGroups' && this.facts.all(table).length >= LIMITS.priceGroups) {
      throw new RowRefusal('price group', {
        code: 'too_many',
        params: { limit: LIMITS.priceGroups },
      });
    }
    const symbol = table === 'units' && name.length <= LIMITS.codeChars ? { symbol: name } : {};
    const record = { ...RECORD_DEFAULTS[table], ...symbol, ...fields, id: this.newId(), name };
    this.facts.apply([{ op: 'put', table: table as 'categories', row: record }]);
    this.made.set(record.id, { table, record });
    return record.id;
  }
}
