import type { Urdu } from '../catalog';
import type en from '../en/reports';

export default {
  title: 'رپورٹس',
  company: 'پوری کمپنی',
  sales: 'فروخت',
  booked: 'بک شدہ',
  returns: 'واپسیاں',
  collections: 'وصولیاں',
  expenses: 'اخراجات',
  salesByDay: 'روزانہ فروخت',
  salesByMonth: 'ماہانہ فروخت',
  byMethod: 'طریقے کے لحاظ سے وصولیاں',
  byCategory: 'مد کے لحاظ سے اخراجات',
  topCustomers: 'سرفہرست دکانیں',
  topProducts: 'سرفہرست پروڈکٹس',
  routes: 'روٹ کی صورتحال',
  visited: '{{total}} میں سے {{visited}} کا دورہ',
  bookedValue: 'بک شدہ {{amount}}',
} satisfies Urdu<typeof en>;
