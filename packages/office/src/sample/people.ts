import { type Customer, RECORD_DEFAULTS, type Route, type User } from '@fob/domain';
import { Dice } from './dice';

function user(id: string, name: string, role: User['role'], active = true): User {
  return { id, name, email: `${id}@example.com`, role, locale: 'en', active };
}

export const SAMPLE_USERS = {
  admin: user('admin', 'Nadia Qureshi', 'admin'),
  booker: user('booker', 'Bilal Ahmed', 'booker'),
  delivery: user('delivery', 'Imran Gujjar', 'delivery'),
  inactive: user('inactive', 'Kashif Mehmood', 'booker', false),
} as const;

const SHOPS_PER_ROUTE = 25;

const BEATS: [route: string, areas: string[]][] = [
  ['Gulberg', ['Main Market', 'Liberty', 'Ghalib Market', 'Firdous Market']],
  ['Model Town', ['C Block Market', 'Link Road', 'Faisal Town', 'Kotha Pind']],
  ['Johar Town', ['G1 Market', 'Allah Hoo Chowk', 'Khokhar Chowk', 'Wapda Town']],
  ['Samanabad', ['First Roundabout', 'Poonch Road', 'Ichhra', 'Chauburji']],
  ['Iqbal Town', ['Moon Market', 'Karim Block', 'Scheme Mor', 'Wahdat Road']],
  ['Walled City', ['Akbari Mandi', 'Shah Alam', 'Bhati Gate', 'Delhi Gate']],
];

/** One route for each day from Monday to Saturday. The driver works the last one alone. */
export const ROUTES: Route[] = BEATS.map(([name], i) => ({
  id: `r-${i + 1}`,
  name,
  userIds: i < BEATS.length - 1 ? ['booker', 'delivery'] : ['delivery'],
  beatDays: [i + 1],
}));

// prettier-ignore
const OWNERS = ['Madina', 'Bismillah', 'Al-Rehman', 'Butt', 'Chaudhry', 'Malik', 'Sheikh', 'Mian', 'Rana', 'Awan', 'Haji Karam Din', 'Al-Noor', 'Gulshan', 'Punjab', 'Ittefaq', 'Data', 'Shaheen', 'Faisal', 'Usman', 'Hamza', 'New Lahore', 'Kashmir', 'Sitara'];
const TRADES = ['General Store', 'Karyana', 'Super Store', 'Traders', 'Cash & Carry', 'Bakers'];
// prettier-ignore
const URDU_OWNERS = ['کریم', 'امین', 'رحمت', 'برکت', 'فاروق', 'صدیق', 'نعیم', 'سلیم', 'یاسین', 'حبیب'];
const URDU_TRADES = ['جنرل اسٹور', 'کریانہ اسٹور', 'ٹریڈرز'];

/** The lists' lengths share no factor, so no name comes up twice. */
function shopName(index: number): string {
  const urdu = index % 5 === 3;
  const [owners, trades] = urdu ? [URDU_OWNERS, URDU_TRADES] : [OWNERS, TRADES];
  const turn = urdu ? Math.floor(index / 5) : index - Math.floor((index + 1) / 5);
  return `${owners[turn % owners.length]} ${trades[turn % trades.length]}`;
}

function priceGroupOf(name: string): string {
  if (/Traders|ٹریڈرز/.test(name)) return 'wholesale';
  return name.includes('Cash & Carry') ? 'mart' : 'retail';
}

export function sampleShops(): Customer[] {
  const dice = new Dice(54_000);
  return BEATS.flatMap(([, areas], route) =>
    Array.from({ length: SHOPS_PER_ROUTE }, (_, stop): Customer => {
      const index = route * SHOPS_PER_ROUTE + stop;
      const name = shopName(index);
      const priceGroupId = priceGroupOf(name);
      const onTerms = priceGroupId !== 'retail';
      return {
        ...RECORD_DEFAULTS.customers,
        id: `c-${index + 1}`,
        code: String(index + 1).padStart(4, '0'),
        name,
        // No operator has the code 0399.
        phone: `0399 ${String(index + 1).padStart(7, '0')}`,
        area: areas[Math.floor((stop * areas.length) / SHOPS_PER_ROUTE)] ?? '',
        routeId: `r-${route + 1}`,
        position: stop + 1,
        priceGroupId,
        creditLimitMinor: onTerms ? dice.between(25, 40) * 1_000_000 : null,
        creditDays: onTerms ? 45 : null,
        taxRegistered: onTerms,
      };
    }),
  );
}
