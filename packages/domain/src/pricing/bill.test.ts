import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { mulDiv, sumOf } from '../arithmetic';
import type { FrozenScheme, Invoice, Item, Offer, Terms } from '../records';
import { priceItems, withinLimits } from './bill';
import { priceReturn } from './credit-note';
import { schemeHints } from './hints';
import { taxPercentOn } from './quote';
import { splitIntoPacks, unitsOf } from './schemes';

const SEEDED = { seed: 11, numRuns: 500 };

function item(qty: number, price: number, taxPercent: number, more: Partial<Item> = {}): Item {
  return {
    productId: 'p',
    qtyMilli: qty * 1000,
    priceMinor: Math.round(price * 100),
    taxPercent,
    ...more,
  };
}

function scheme(id: string, offer: Offer): FrozenScheme {
  return { id, name: id, offer, freeUnitMinor: 10_000 };
}

const twelvePlusOne = scheme('free', {
  kind: 'free',
  productId: 'p',
  buyMilli: 12_000,
  freeProductId: 'p',
  freeMilli: 1000,
});
const slabs = scheme('slab', {
  kind: 'slab',
  productId: 'p',
  slabs: [
    { fromMilli: 10_000, percent: 2 },
    { fromMilli: 50_000, percent: 10 },
  ],
});
const bigOrder = scheme('big', { kind: 'orderValue', slabs: [{ fromMinor: 100_000, percent: 5 }] });

const anyItems = fc.array(
  fc.record(
    {
      productId: fc.constantFrom('p', 'q'),
      qtyMilli: fc.integer({ min: 1, max: 90_000 }),
      priceMinor: fc.integer({ min: 0, max: 900_000 }),
      taxPercent: fc.constantFrom(0, 5, 8.875, 17, 100),
      pack: fc.constant({ name: 'Carton', factor: 24 }),
      retailMinor: fc.integer({ min: 0, max: 900_000 }),
    },
    { requiredKeys: ['productId', 'qtyMilli', 'priceMinor', 'taxPercent'] },
  ),
  { minLength: 1, maxLength: 6 },
);
const anyTerms: fc.Arbitrary<Terms> = fc.record(
  {
    pricesIncludeTax: fc.constant(true as const),
    taxRounding: fc.constant('document' as const),
    furtherTaxPercent: fc.constant(4),
    schemes: fc.subarray([twelvePlusOne, slabs, bigOrder]),
  },
  { requiredKeys: [] },
);

describe('tax', () => {
  it('M1: 6 × 1.25 at 17% is 8.78', () => {
    expect(priceItems([item(6, 1.25, 17)], {})).toMatchObject({
      subtotalMinor: 750,
      taxMinor: 128,
      totalMinor: 878,
    });
  });

  it('M2: three of 10.10 at 15% are 34.86 per line, and 34.85 per document', () => {
    const items = ['a', 'b', 'c'].map((productId) => item(1, 10.1, 15, { productId }));
    expect(priceItems(items, {}).totalMinor).toBe(3486);
    expect(priceItems(items, { taxRounding: 'document' }).totalMinor).toBe(3485);
  });

  it('M8: further tax is shown apart', () => {
    const bill = priceItems([item(10, 100, 18)], { furtherTaxPercent: 4 });
    expect(bill).toMatchObject({ taxMinor: 18_000, furtherTaxMinor: 4000, totalMinor: 122_000 });
  });

  it('M9: tax is charged on the printed retail price', () => {
    const bill = priceItems([item(10, 100, 18, { retailMinor: 12_000 })], {});
    expect(bill).toMatchObject({ taxMinor: 21_600, totalMinor: 121_600 });
  });

  it('takes tax out of a price that includes it', () => {
    const bill = priceItems([item(3, 115, 15)], { pricesIncludeTax: true });
    expect(bill).toMatchObject({ subtotalMinor: 30_000, taxMinor: 4500, totalMinor: 34_500 });
  });

  it('uses the rate in force on the day', () => {
    const changes = [
      { fromDay: '2027-07-01', percent: 19 },
      { fromDay: '2026-07-01', percent: 18 },
    ];
    const rate = { id: 'gst', name: 'GST', percent: 17, changes };
    const days = ['2026-06-30', '2026-07-01', '2027-07-01'];
    expect(days.map((day) => taxPercentOn(rate, day))).toEqual([17, 18, 19]);
  });

  it('rounds a line once, exactly, however large it is', () => {
    const [quantities, prices] = [
      fc.integer({ min: 1, max: 1e7 }),
      fc.integer({ min: 0, max: 1e7 }),
    ];
    fc.assert(
      fc.property(
        quantities,
        prices,
        fc.integer({ min: 0, max: 100_000 }),
        (qtyMilli, priceMinor, steps) => {
          const exact = BigInt(qtyMilli) * BigInt(priceMinor) * BigInt(100_000 + steps);
          const bill = priceItems(
            [{ productId: 'p', qtyMilli, priceMinor, taxPercent: steps / 1000 }],
            {},
          );
          expect(BigInt(bill.totalMinor)).toBe((exact + 50_000_000n) / 100_000_000n);
        },
      ),
      SEEDED,
    );
    expect(mulDiv(999_999_999_999_999, 117_000, 100_000_000)).toBe(1_170_000_000_000);
    expect(withinLimits(priceItems([item(1_000_000, 1e9, 17)], {}))).toBe(false);
  });
});

describe('schemes', () => {
  const totalOf = (qty: number, ...schemes: FrozenScheme[]) =>
    priceItems([item(qty, 100, 0)], { schemes }).totalMinor;

  it('counts cartons and pieces together', () => {
    const items = [item(1, 2300, 0, { pack: { name: 'Carton', factor: 23 } }), item(1, 100, 0)];
    expect(priceItems(items, { schemes: [twelvePlusOne] }).lines[2]).toMatchObject({
      free: true,
      qtyMilli: 2000,
      totalMinor: 0,
    });
    expect(splitIntoPacks(54_000, [{ factor: 24 }])).toEqual({
      packs: [{ pack: { factor: 24 }, count: 2 }],
      looseMilli: 6000,
    });
  });

  it('gives a product its one best scheme, and the order discount on top', () => {
    expect(totalOf(11, twelvePlusOne, slabs)).toBe(107_800);
    expect(totalOf(12, twelvePlusOne, slabs)).toBe(120_000);
    expect(totalOf(50, twelvePlusOne, slabs)).toBe(450_000);
    expect(totalOf(50, twelvePlusOne, slabs, bigOrder)).toBe(427_500);
    // 10 come to 980 after their slab, which is short of the order discount.
    expect(totalOf(10, slabs, bigOrder)).toBe(98_000);
  });

  it('hints at the next benefit, unless a better scheme would displace it', () => {
    const hints = (qty: number) =>
      schemeHints({
        items: [item(qty, 100, 0)],
        terms: { schemes: [twelvePlusOne, slabs, bigOrder] },
        totalMinor: 0,
      });
    expect(hints(10).byProduct.get('p')).toMatchObject({
      kind: 'free',
      moreMilli: 2000,
      freeMilli: 1000,
    });
    expect(hints(10).order).toEqual({ moreMinor: 2000, percent: 5 });
    expect(hints(58).byProduct.size).toBe(0);
  });
});

it('makes bills whose parts are whole, not negative, and add up', () => {
  fc.assert(
    fc.property(anyItems, anyTerms, (items, terms) => {
      const { lines, ...totals } = priceItems(items, terms);
      expect(totals.subtotalMinor + totals.taxMinor + totals.furtherTaxMinor).toBe(
        totals.totalMinor,
      );
      for (const amount of lines.flatMap((line) => [
        line.netMinor,
        line.taxMinor,
        line.totalMinor,
      ])) {
        expect(Number.isInteger(amount) && amount >= 0).toBe(true);
      }
    }),
    SEEDED,
  );
});

it('credits exactly an invoice’s total when it comes back in any number of parts', () => {
  const cuts = fc.array(fc.integer({ min: 0, max: 100 }), { maxLength: 6 });
  fc.assert(
    fc.property(anyItems, anyTerms, cuts, (items, terms, percents) => {
      const invoice = priceItems(items, terms) as Invoice;
      const credits: Invoice[] = [];
      const left = invoice.lines.map(unitsOf);
      for (const percent of [...percents, 100]) {
        const parts = left
          .map((units, line) => ({
            line,
            unitsMilli: Math.floor((units * percent) / 100),
            damaged: false,
          }))
          .filter(({ unitsMilli }) => unitsMilli > 0);
        for (const { line, unitsMilli } of parts) left[line]! -= unitsMilli;
        credits.push(priceReturn(invoice, credits, parts) as Invoice);
      }
      expect(sumOf(credits, (credit) => credit.totalMinor)).toBe(invoice.totalMinor);
      expect(sumOf(credits, (credit) => credit.taxMinor)).toBe(invoice.taxMinor);
      expect(
        priceReturn(invoice, credits, [{ line: 0, unitsMilli: 1, damaged: false }]),
      ).toBeUndefined();
    }),
    SEEDED,
  );
});
