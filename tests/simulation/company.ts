import {
  type Company,
  type Day,
  type Id,
  newCompany,
  RECORD_DEFAULTS,
  type Role,
  type User,
} from '@fob/domain';
import { type Actor, createCompany, type Office, writeCompany } from '@fob/office';
import type { Dice } from './dice';

export const COMPANY_ID = 'ravi';
export const TIME_ZONE = 'Asia/Karachi';

function actor(id: Id, role: Role): Actor {
  return { companyId: COMPANY_ID, id, role };
}

export const ADMIN = actor('admin', 'admin');
export const FIELD_USERS = [
  actor('asif', 'booker'),
  actor('bilal', 'booker'),
  actor('danish', 'delivery'),
] as const;

/** One user has two phones. */
export const PHONE_USERS = [...FIELD_USERS, FIELD_USERS[0]];

export const ROUTE_IDS = ['north', 'south'] as const;
export const PRODUCT_IDS = ['tea', 'soap', 'salt', 'juice'] as const;
export const PRICE_GROUP_IDS = ['retail', 'fair'] as const;

function user({ id, role }: Actor): User {
  return { id, name: id, email: `${id}@ravi.example`, role, locale: 'en', active: true };
}

export function companySettings(dice: Dice) {
  return {
    deliverLater: dice.chance(0.5),
    fieldAdjustments: dice.chance(0.8),
    creditPolicy: dice.chance(0.8) ? 'warn' : 'block',
    trackStock: dice.chance(0.7),
    pricesIncludeTax: dice.chance(0.3),
    taxRounding: dice.pick(['line', 'document'] as const),
    furtherTaxPercent: dice.pick([0, 4]),
  } satisfies Partial<Company>;
}

/** Few shops and products, so that the phones' work often meets. */
export async function foundCompany(office: Office, dice: Dice, today: Day): Promise<void> {
  const company = {
    ...newCompany(COMPANY_ID, 'Ravi Traders', 'PK', today),
    ...companySettings(dice),
  };
  const carton = { name: 'Carton', factor: 24, priceMinor: 115_000, barcode: '', groupPrices: {} };
  const products = PRODUCT_IDS.map((id, index) => ({
    ...RECORD_DEFAULTS.products,
    id,
    name: id,
    sku: id,
    priceMinor: dice.int(100, 9999),
    taxRateId: index === 0 ? null : 'gst',
    retailMinor: id === 'juice' ? 12_000 : null,
    packs: index % 2 ? [carton] : [],
  }));
  const shops = [1, 2, 3, 4, 5].map((position) => ({
    ...RECORD_DEFAULTS.customers,
    id: `shop${position}`,
    name: `Shop ${position}`,
    position,
    routeId: position <= 3 ? 'north' : 'south',
    priceGroupId: position % 2 ? 'retail' : null,
    creditLimitMinor: position === 2 ? 300_000 : null,
    creditDays: position === 4 ? 15 : null,
  }));

  await createCompany(office, { company, admin: user(ADMIN) });
  await writeCompany(office, COMPANY_ID, async (write) => {
    await write.put('users', FIELD_USERS.map(user));
    await write.put('routes', [
      { id: 'north', name: 'North', userIds: ['asif', 'danish'], beatDays: [] },
      { id: 'south', name: 'South', userIds: ['bilal', 'danish'], beatDays: [] },
    ]);
    await write.put(
      'priceGroups',
      PRICE_GROUP_IDS.map((id) => ({ id, name: id })),
    );
    await write.put('taxRates', [{ id: 'gst', name: 'GST', percent: 17, changes: [] }]);
    await write.put('products', products);
    await write.put('customers', shops);
  });
}
