import { caselessKey, type Customer, phoneKey } from '@fob/domain';
import type { Entry } from '../entries';
import { groupBy } from '../group-by';
import { nameKey } from '../names';
import type { FileView } from '../view';

/** A shop's or a row's marks as they are compared. Each is empty when unknown. */
interface Marks {
  code: string;
  phone: string;
  name: string;
  route: string;
  area: string;
}

export interface Match {
  row: number;
  entry: Entry<'customers'>;
  /** The stored shop that the row is about. */
  shop?: Customer;
  ambiguous?: true;
  /** The same for two rows about one shop. */
  identity: string;
}

const IDENTIFIERS = ['code', 'phone', 'name'] as const;
type Identifier = (typeof IDENTIFIERS)[number];

function marksOf(
  country: string,
  { code = '', phone = '', name = '', route = '', area = '' }: Partial<Marks>,
): Marks {
  return {
    code: caselessKey(code),
    phone: phone && phoneKey(phone, country),
    name: nameKey(name),
    route: nameKey(route),
    area: nameKey(area),
  };
}

/** Two different codes, or two different phones, are two shops whatever else they share. */
function couldBeSame(row: Marks, shop: Marks, by: Identifier): boolean {
  const agree = (mark: keyof Marks): boolean =>
    !row[mark] || !shop[mark] || row[mark] === shop[mark];
  return by === 'code' || (agree('code') && (by === 'phone' || (agree('phone') && agree('route'))));
}

/** Of shops that share a phone or a name, those that are most like the row. */
function likest<T extends { marks: Marks }>(row: Marks, shops: T[]): T[] {
  return (['code', 'name', 'route', 'phone', 'area'] as const).reduce((left, mark) => {
    const alike = left.filter(({ marks }) => marks[mark] === row[mark]);
    return alike.length > 0 ? alike : left;
  }, shops);
}

/**
 * Pairs rows with stored shops: by code, else by phone, else by name and route. A shop that one row
 * has by a surer mark is not offered to another row.
 */
export function matchShops(
  view: FileView,
  stored: Customer[],
  entries: Entry<'customers'>[],
): Match[] {
  const { country } = view.facts.company;
  const shops = stored.map((shop) => ({
    shop,
    marks: marksOf(country, { ...shop, route: view.name('routes', shop.routeId) }),
  }));
  const rows = entries.map((entry) => {
    const marks = marksOf(country, entry);
    const identity = JSON.stringify(
      marks.code
        ? [marks.code]
        : marks.phone
          ? ['', marks.phone]
          : ['', '', marks.name, marks.route],
    );
    const match: Match = { row: entry.row, entry, identity };
    return { marks, match };
  });
  const taken = new Set<Customer | undefined>();
  for (const by of IDENTIFIERS) {
    const free = groupBy(
      shops.filter(({ shop }) => !taken.has(shop)),
      ({ marks }) => marks[by],
    );
    for (const { marks, match } of rows) {
      if (match.shop || match.ambiguous || !marks[by]) continue;
      const candidates = (free.get(marks[by]) ?? []).filter((other) =>
        couldBeSame(marks, other.marks, by),
      );
      const [first, second] = likest(marks, candidates);
      if (second) match.ambiguous = true;
      else if (first) match.shop = first.shop;
      taken.add(match.shop);
    }
  }
  return rows.map(({ match }) => match);
}
