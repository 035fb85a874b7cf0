import {
  type Id,
  LIMITS,
  type Offer,
  RECORD_DEFAULTS,
  type Scheme,
  unscaleNumber,
} from '@fob/domain';
import type { ImportField } from '@fob/protocol';
import type { Entry } from '../entries';
import { RowRefusal } from '../fault';
import { groupBy } from '../group-by';
import { type KindRow, LIST_SEPARATOR, schemeRows } from '../kind-rows';
import { nameKey } from '../names';
import type { Plan, Step } from '../plan';
import { loadProducts, productOf } from './catalog';

type SchemeEntry = Entry<'schemes'>;

/** The rows of one scheme: one for free goods, or one for each slab. */
interface SchemeRows {
  row: number;
  rowCount: number;
  first: SchemeEntry;
  rest: SchemeEntry[];
}

const OFFER_FIELDS = [
  'sku',
  'quantity',
  'free sku',
  'free quantity',
  'order value',
  'discount',
] as const;
const SHARED_FIELDS = ['last day', 'price groups', 'active'] as const;

/** The kind of offer follows from which cells are filled. */
function offerOf(plan: Plan, entry: SchemeEntry): Offer {
  const filled = OFFER_FIELDS.filter((field) => entry[field] !== undefined).join();
  const { sku = '', quantity = 0, discount = 0 } = entry;
  const percent = unscaleNumber(discount, 3);
  const productId = (field: ImportField, code: string): Id => productOf(plan, field, code).id;
  switch (filled) {
    case 'order value,discount':
      return { kind: 'orderValue', slabs: [{ fromMinor: entry['order value'] ?? 0, percent }] };
    case 'sku,quantity,discount':
      return {
        kind: 'slab',
        productId: productId('sku', sku),
        slabs: [{ fromMilli: quantity, percent }],
      };
    case 'sku,quantity,free quantity':
    case 'sku,quantity,free sku,free quantity':
      return {
        kind: 'free',
        productId: productId('sku', sku),
        buyMilli: quantity,
        freeProductId: productId('free sku', entry['free sku'] ?? sku),
        freeMilli: entry['free quantity'] ?? 0,
      };
    default:
      throw new RowRefusal(null, { code: 'unclear_offer' });
  }
}

/** Undefined unless `next` is a further slab of the same offer. */
function withSlab(offer: Offer, next: Offer): Offer | undefined {
  if (offer.kind === 'orderValue' && next.kind === 'orderValue') {
    const isNew = offer.slabs.every(({ fromMinor }) => fromMinor !== next.slabs[0]?.fromMinor);
    return isNew ? { ...offer, slabs: [...offer.slabs, ...next.slabs] } : undefined;
  }
  if (offer.kind !== 'slab' || next.kind !== 'slab' || offer.productId !== next.productId)
    return undefined;
  const isNew = offer.slabs.every(({ fromMilli }) => fromMilli !== next.slabs[0]?.fromMilli);
  return isNew ? { ...offer, slabs: [...offer.slabs, ...next.slabs] } : undefined;
}

function wholeOffer(plan: Plan, { first, rest }: SchemeRows): Offer {
  if (rest.length >= LIMITS.slabsPerScheme) {
    throw new RowRefusal('discount', {
      code: 'too_many',
      params: { limit: LIMITS.slabsPerScheme },
    });
  }
  return rest.reduce(
    (offer, entry) => {
      const agrees = SHARED_FIELDS.every(
        (field) => entry[field] === undefined || entry[field] === first[field],
      );
      const longer = agrees ? withSlab(offer, offerOf(plan, entry)) : undefined;
      if (!longer)
        throw new RowRefusal('name', { code: 'offer_differs', params: { other: entry.row } });
      return longer;
    },
    offerOf(plan, first),
  );
}

function priceGroupIdsOf(plan: Plan, list: string): Id[] {
  const names = list
    .split(LIST_SEPARATOR)
    .map((name) => name.trim())
    .filter((name) => name !== '');
  if (names.some((name) => name.length > LIMITS.nameChars)) {
    throw new RowRefusal('price groups', { code: 'too_long', params: { limit: LIMITS.nameChars } });
  }
  return [...new Set(names.map((name) => plan.names.idNamed('priceGroups', name)))];
}

/** A scheme's rows as one, for the preview: slabs read "12, 24". */
function summary(plan: Plan, scheme: Scheme): Partial<KindRow<'schemes'>> {
  const rows = schemeRows(plan.view, scheme);
  const slabs = (field: 'quantity' | 'order value' | 'discount'): string =>
    rows
      .map((row) => row[field])
      .filter(Boolean)
      .join(', ');
  return {
    ...rows[0],
    quantity: slabs('quantity'),
    'order value': slabs('order value'),
    discount: slabs('discount'),
  };
}

function stepOf(plan: Plan, rows: SchemeRows, stored: Scheme | undefined): Step {
  const { first } = rows;
  const base = stored ?? { ...RECORD_DEFAULTS.schemes, id: plan.newId() };
  const before = stored && summary(plan, stored);
  const groups = first['price groups'];
  const keepsGroups = groups === undefined || groups === before?.['price groups'];
  const scheme: Scheme = {
    id: base.id,
    name: first.name,
    offer: wholeOffer(plan, rows),
    fromDay: first['first day'] ?? base.fromDay,
    toDay: first['last day'] ?? base.toDay,
    priceGroupIds: keepsGroups ? base.priceGroupIds : priceGroupIdsOf(plan, groups),
    active: first.active ?? base.active,
  };
  return {
    label: scheme.name,
    before,
    after: () => summary(plan, scheme),
    save: () => plan.save('schemes', scheme),
  };
}

/** A scheme is known by its name and first day, as a seasonal offer comes back under its old name. */
function keyOf(name: string, firstDay: string | null | undefined): string {
  return `${firstDay ?? ''} ${nameKey(name)}`;
}

/** `refused` has the names of rows with bad cells: a scheme short of a slab is another offer. */
export async function planSchemes(
  plan: Plan,
  entries: SchemeEntry[],
  refused: { row: number; name: string }[],
): Promise<void> {
  const schemes = await plan.facts.run((facts) => facts.all('schemes'));
  await plan.facts.run(() => schemes.forEach((scheme) => schemeRows(plan.view, scheme)));
  await loadProducts(
    plan,
    entries.flatMap((entry) => [entry.sku ?? [], entry['free sku'] ?? []].flat()),
  );
  const stored = groupBy(schemes, ({ name, fromDay }) => keyOf(name, fromDay));
  const refusedRows = new Map(refused.map(({ row, name }) => [nameKey(name), row]));
  const groups = [...groupBy(entries, (entry) => keyOf(entry.name, entry['first day'])).values()];
  const schemesInFile = groups.flatMap(([first, ...rest]) =>
    first ? { row: first.row, rowCount: rest.length + 1, first, rest } : [],
  );
  plan.each(schemesInFile, (rows) => {
    const { name, 'first day': firstDay } = rows.first;
    const other = refusedRows.get(nameKey(name));
    if (other !== undefined)
      throw new RowRefusal('name', { code: 'incomplete_scheme', params: { other } });
    const [scheme, namesake] = stored.get(keyOf(name, firstDay)) ?? [];
    if (namesake) throw RowRefusal.of('name', 'ambiguous_scheme', name);
    return stepOf(plan, rows, scheme);
  });
}
