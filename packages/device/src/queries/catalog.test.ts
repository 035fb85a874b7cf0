import { matchesSearch, type Product, RECORD_DEFAULTS, searchKey, searchWords } from '@fob/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { queries } from '.';
import { ScriptedOffice } from '../testing/scripted-office';
import type { ProductSearch } from './product-search';

function product(id: string, name: string, fields: Partial<Product> = {}): Product {
  return { ...RECORD_DEFAULTS.products, id, sku: id, name, ...fields };
}

async function catalogOf(products: Product[], office = new ScriptedOffice()) {
  office.send('products', ...products);
  const device = await office.phone();
  return {
    device,
    find: async (search: ProductSearch) =>
      (await device.read(queries.products(search))).map((found) => found.product.id),
    scan: async (code: string) =>
      (await device.read(queries.barcode(code))).map(({ product: { id }, pack }) => [id, pack]),
    async change(...changed: Product[]) {
      office.send('products', ...changed);
      await device.sync.now();
    },
  };
}

it('T2: finds a name whichever letters it is typed with, and keeps its spelling', async () => {
  const { device, find } = await catalogOf([
    product('1', 'كريم'),
    product('2', 'أمين'),
    product('3', 'Café Crème'),
  ]);
  expect([
    await find({ text: 'کریم' }),
    await find({ text: 'امین' }),
    await find({ text: 'CREME caf' }),
  ]).toEqual([['1'], ['2'], ['3']]);
  expect((await device.read(queries.products({ text: 'کر' })))[0]?.product.name).toBe('كريم');
});

it('T3: finds a product or a pack by any spelling of its barcode', async () => {
  const carton = {
    name: 'Carton',
    factor: 24,
    priceMinor: 1,
    barcode: '10036602301464',
    groupPrices: {},
  };
  const { scan } = await catalogOf([
    product('tea', 'Tea', { barcode: '036602301467', packs: [carton] }),
    product('salt', 'Salt'),
  ]);
  expect([await scan('0036602301467'), await scan('036602301467')]).toEqual([
    [['tea', undefined]],
    [['tea', undefined]],
  ]);
  expect([await scan('10036602301464'), await scan('999'), await scan('')]).toEqual([
    [['tea', 'Carton']],
    [],
    [],
  ]);
});

it('follows a product that is renamed, given another barcode, withdrawn and brought back', async () => {
  const { find, scan, change } = await catalogOf([product('1', 'Green tea', { barcode: 'old' })]);
  const renamed = product('1', 'Black tea', { barcode: 'new' });
  await change(renamed);
  expect([await find({ text: 'green' }), await find({ text: 'black' }), await scan('old')]).toEqual(
    [[], ['1'], []],
  );
  await change({ ...renamed, active: false });
  expect([await find({ text: 'black' }), await find({}), await scan('new')]).toEqual([[], [], []]);
  await change(renamed, renamed);
  expect([await find({ text: 'black' }), await scan('new')]).toEqual([['1'], [['1', undefined]]]);
});

it('finds what a plain scan would, for rare and common words and for any punctuation', async () => {
  const words = ['tea', 'چائے', '7"', '50%', 'a_b', 'x*', 'NOT', "o'k", 'masala', '😀😀😀', '[1]?'];
  const products = Array.from({ length: 3000 }, (_, i) =>
    product(`S${i}`, `${words[i % 2]} ${words[i % 11]} ${words[i % 7]} ${i % 300}g`, {
      categoryId: `c${i % 3}`,
      brandId: `b${i % 50}`,
      active: i % 13 !== 0,
    }),
  );
  const keyOf = ({ name, sku }: Product) => searchKey(`${name} ${sku}`);
  const { find } = await catalogOf(products);
  products.sort((a, b) => Buffer.compare(Buffer.from(keyOf(a)), Buffer.from(keyOf(b))));
  const word = fc.oneof(
    fc.constantFrom(...words, 's12', '25g', 'sal', 'e'),
    fc.string({ maxLength: 4 }),
  );
  const search = fc.record({
    text: fc.array(word, { maxLength: 3 }).map((typed) => typed.join(' ')),
    categoryId: fc.constantFrom(null, 'c1'),
    brandId: fc.constantFrom(null, null, 'b7'),
    limit: fc.constantFrom(5, 50),
  });
  const agrees = fc.asyncProperty(search, async ({ text, categoryId, brandId, limit }) => {
    const wanted = products
      .filter(
        (one) =>
          one.active &&
          (categoryId ?? one.categoryId) === one.categoryId &&
          (brandId ?? one.brandId) === one.brandId,
      )
      .filter((one) => matchesSearch(keyOf(one), text));
    const starts = (one: Product) => Number(keyOf(one).startsWith(searchWords(text)[0] ?? ''));
    wanted.sort((a, b) => starts(b) - starts(a));
    expect(await find({ text, categoryId, brandId, limit })).toEqual(
      wanted.slice(0, limit).map(({ id }) => id),
    );
  });
  await fc.assert(agrees, { seed: 2, numRuns: 150 });
});

it('gives the unit, and the stock only where it is tracked', async () => {
  const found = [];
  for (const trackStock of [true, false]) {
    const office = new ScriptedOffice({ trackStock });
    office.send('units', { id: 'kg', name: 'Kilogram', symbol: 'kg' });
    office.send('stockLevels', { id: 'rice', qtyMilli: 2500 });
    const { device } = await catalogOf([product('rice', 'Rice', { unitId: 'kg' })], office);
    found.push(...(await device.read(queries.products({}))));
  }
  expect(found).toMatchObject([
    { unit: 'kg', stockMilli: 2500 },
    { unit: 'kg', stockMilli: null },
  ]);
});

it('offers what a shop buys most often, its last order, and the gifts of its schemes', async () => {
  const office = new ScriptedOffice();
  const offer = {
    kind: 'free' as const,
    productId: 'tea',
    buyMilli: 12_000,
    freeProductId: 'cup',
    freeMilli: 1000,
  };
  office.send('schemes', { ...RECORD_DEFAULTS.schemes, id: 'eid', offer });
  const { device } = await catalogOf(
    ['tea', 'salt', 'soap', 'cup'].map((id) => product(id, id)),
    office,
  );
  for (const ids of [['soap', 'tea'], ['tea'], ['salt', 'tea']]) {
    const items = ids.map((productId) => ({
      productId,
      qtyMilli: 1000,
      priceMinor: 0,
      taxPercent: 0,
    }));
    const payload = { customerId: 'karim', items, terms: {}, totalMinor: 0 };
    await device.submit({ id: ids.join('-'), kind: 'order.book', payload });
    office.clock.skip(1000);
  }
  const usual = await device.read(queries.usualProducts('karim'));
  expect(usual.map((item) => item.product.id)).toEqual(['tea', 'salt', 'soap']);
  expect((await device.read(queries.lastOrder('karim')))?.id).toBe('salt-tea');
  const prices = await device.read(queries.cartPrices('karim', ['tea']));
  expect([...prices!.products.keys()].sort()).toEqual(['cup', 'tea']);
});
