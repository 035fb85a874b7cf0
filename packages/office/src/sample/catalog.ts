import { gtinCheckDigit, type Named, ONE, type Product, RECORD_DEFAULTS } from '@fob/domain';
import type { Scheme, TaxRate, Unit } from '@fob/domain';

interface Range {
  category: string;
  brand: string;
  unitId: string;
  /** Staple foods are not taxed. */
  exempt?: true;
  kinds: string[];
  /** Size, price in rupees, and pieces in a carton. */
  sizes: [string, number, number][];
}

// Every brand is invented.
// prettier-ignore
const RANGES: Range[] = [
  { category: 'Biscuits', brand: 'Chaskaa', unitId: 'pack',
    kinds: ['Zeera Biscuits', 'Butter Biscuits', 'Peanut Biscuits', 'Chocolate Cream', 'Lemon Cream', 'Coconut Cookies', 'Marie Biscuits', 'Cake Rusk', 'نان خطائی', 'باقر خانی'],
    sizes: [['Family Pack', 100, 24], ['Half Roll', 42, 48], ['Snack Pack', 18, 96]] },
  { category: 'Tea', brand: 'Subah Savera', unitId: 'pack',
    kinds: ['Danedar Tea', 'Family Mixture', 'Cardamom Tea', 'Green Tea', 'کشمیری چائے', 'پشاوری قہوہ'],
    sizes: [['45 g', 95, 72], ['85 g', 175, 48], ['170 g', 340, 24], ['430 g', 830, 12], ['900 g', 1650, 6]] },
  { category: 'Drinks', brand: 'Ravi Fresh', unitId: 'bottle',
    kinds: ['Mango Juice', 'Apple Juice', 'Guava Nectar', 'Orange Drink', 'Peach Nectar', 'Lemon Soda', 'Cola', 'Ice Cream Soda', 'شربت صندل', 'شربت بزوری'],
    sizes: [['250 ml', 48, 24], ['500 ml', 85, 12], ['1 L', 165, 12], ['1.5 L', 215, 6]] },
  { category: 'Snacks', brand: 'Kurkurram', unitId: 'pack',
    kinds: ['Salted Chips', 'Masala Chips', 'Cheese Puffs', 'Chilli Sticks', 'Salted Peanuts', 'Popcorn', 'Daal Moth', 'مکس نمکو', 'چٹپٹے پاپڑ', 'بھنے چنے'],
    sizes: [['18 g', 25, 72], ['40 g', 50, 48], ['90 g', 105, 24]] },
  { category: 'Spices', brand: 'Dastarkhwan Ghar', unitId: 'pack',
    kinds: ['Biryani Masala', 'Karahi Masala', 'Nihari Masala', 'Haleem Masala', 'Chaat Masala', 'Tikka Masala', 'Qorma Masala', 'Black Pepper', 'سرخ مرچ', 'ہلدی پاؤڈر', 'دھنیا پاؤڈر', 'گرم مصالحہ'],
    sizes: [['50 g', 110, 72], ['100 g', 205, 48], ['200 g', 390, 24]] },
  { category: 'Staples', brand: 'Sunehri Baali', unitId: 'bag', exempt: true,
    kinds: ['Basmati Rice', 'Sella Rice', 'Besan', 'Daal Chana', 'Daal Masoor', 'White Chana', 'دال مونگ', 'دال ماش', 'سوجی'],
    sizes: [['500 g', 170, 20], ['1 kg', 325, 10], ['2 kg', 640, 5], ['5 kg', 1560, 4]] },
  { category: 'Oil and ghee', brand: 'Sarson Khet', unitId: 'piece',
    kinds: ['Cooking Oil', 'Canola Oil', 'Sunflower Oil', 'Banaspati Ghee', 'سرسوں کا تیل'],
    sizes: [['500 ml', 255, 24], ['1 L', 495, 12], ['3 L', 1470, 6], ['5 L', 2420, 4]] },
  { category: 'Dairy', brand: 'Neeli Bar', unitId: 'pack',
    kinds: ['Full Cream Milk', 'Tea Whitener', 'Dairy Cream', 'Chocolate Milk', 'Pista Milk', 'نمکین لسی'],
    sizes: [['200 ml', 65, 27], ['500 ml', 155, 12], ['1 L', 295, 12]] },
  { category: 'Personal care', brand: 'Gul Rukh', unitId: 'piece',
    kinds: ['Rose Soap', 'Neem Soap', 'Sandal Soap', 'Egg Shampoo', 'Herbal Shampoo', 'Mint Toothpaste', 'Miswak Toothpaste', 'Hand Wash', 'آملہ تیل', 'عرق گلاب'],
    sizes: [['Small', 75, 72], ['Medium', 140, 48], ['Large', 260, 24]] },
  { category: 'Household', brand: 'Ujla Din', unitId: 'piece',
    kinds: ['Washing Powder', 'Dishwash Bar', 'Dishwash Liquid', 'Bleach', 'Floor Cleaner', 'Tissue Roll', 'Mosquito Coil', 'Scouring Pad', 'کپڑے دھونے کا صابن', 'نیل'],
    sizes: [['Small', 55, 72], ['Medium', 150, 36], ['Large', 380, 12]] },
];

export const PRICE_GROUPS: Named[] = [
  { id: 'retail', name: 'Retail' },
  { id: 'wholesale', name: 'Wholesale' },
  { id: 'mart', name: 'Supermarket' },
];

export const UNITS: Unit[] = [
  { id: 'piece', name: 'Piece', symbol: 'pc' },
  { id: 'pack', name: 'Packet', symbol: 'pkt' },
  { id: 'bottle', name: 'Bottle', symbol: 'btl' },
  { id: 'bag', name: 'Bag', symbol: 'bag' },
];

export const TAX_RATES: TaxRate[] = [
  { id: 'gst', name: 'Sales tax', percent: 17, changes: [] },
  { id: 'exempt', name: 'Exempt', percent: 0, changes: [] },
];

export const CATEGORIES: Named[] = RANGES.map((r, i) => ({ id: `cat-${i + 1}`, name: r.category }));
export const BRANDS: Named[] = RANGES.map((r, i) => ({ id: `brand-${i + 1}`, name: r.brand }));

function tradePrices(priceMinor: number): Product['groupPrices'] {
  const toHalfRupee = (amount: number): number => Math.round(amount / 50) * 50;
  return { wholesale: toHalfRupee(priceMinor * 0.94), mart: toHalfRupee(priceMinor * 0.97) };
}

/** GS1 keeps the prefixes 20 to 29 for use inside a business, so these are nobody's products. */
function barcode(serial: number): string {
  const body = `29${String(serial).padStart(10, '0')}`;
  return body + gtinCheckDigit(body);
}

function productsOf(range: Range, rangeIndex: number): Omit<Product, 'id' | 'sku' | 'barcode'>[] {
  return range.kinds.flatMap((kind, kindIndex) =>
    range.sizes.map(([size, rupees, factor]) => {
      const priceMinor = Math.round(rupees * (1 + (kindIndex % 4) * 0.05)) * 100;
      const cartonMinor = Math.round((priceMinor * factor * 0.98) / 100) * 100;
      const carton = { name: 'Carton', factor, priceMinor: cartonMinor, barcode: '' };
      return {
        ...RECORD_DEFAULTS.products,
        name: /^[A-Z]/.test(kind) ? `${range.brand} ${kind} ${size}` : `${kind} ${size}`,
        categoryId: `cat-${rangeIndex + 1}`,
        brandId: `brand-${rangeIndex + 1}`,
        unitId: range.unitId,
        taxRateId: range.exempt ? 'exempt' : 'gst',
        priceMinor,
        groupPrices: tradePrices(priceMinor),
        // Drinks, milk and oil move by the carton.
        packs: ['Drinks', 'Dairy', 'Oil and ghee'].includes(range.category)
          ? [{ ...carton, groupPrices: tradePrices(cartonMinor) }]
          : [],
      };
    }),
  );
}

/** The first, `p-1`, costs a retail shop 100.00 plus 17% tax. */
export function sampleProducts(): Product[] {
  return RANGES.flatMap(productsOf).map((product, index) => ({
    ...product,
    id: `p-${index + 1}`,
    sku: String(1001 + index),
    barcode: barcode(index + 1),
    packs: product.packs.map((pack) => ({ ...pack, barcode: barcode(100_000 + index + 1) })),
  }));
}

const always = { fromDay: null, toDay: null, priceGroupIds: [], active: true };

export const SCHEMES: Scheme[] = [
  {
    ...always,
    id: 'tea-12-1',
    name: 'Danedar 85 g: buy 12, get 1 free',
    offer: {
      kind: 'free',
      productId: 'p-32',
      buyMilli: 12 * ONE,
      freeProductId: 'p-32',
      freeMilli: ONE,
    },
  },
  {
    ...always,
    id: 'mango-slabs',
    name: 'Mango Juice 250 ml: 3% from 2 cartons, 5% from 5',
    offer: {
      kind: 'slab',
      productId: 'p-61',
      slabs: [
        { fromMilli: 48 * ONE, percent: 3 },
        { fromMilli: 120 * ONE, percent: 5 },
      ],
    },
  },
  {
    ...always,
    id: 'big-order',
    name: 'Wholesale: 2% off orders from Rs 50,000',
    priceGroupIds: ['wholesale'],
    offer: { kind: 'orderValue', slabs: [{ fromMinor: 5_000_000, percent: 2 }] },
  },
];
