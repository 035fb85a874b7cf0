import type { Arabic } from '../catalog';
import type en from '../en/reports';

export default {
  title: 'التقارير',
  company: 'الشركة كلها',
  sales: 'المبيعات',
  booked: 'المحجوز',
  returns: 'المرتجعات',
  collections: 'التحصيلات',
  expenses: 'المصروفات',
  salesByDay: 'المبيعات حسب اليوم',
  salesByMonth: 'المبيعات حسب الشهر',
  byMethod: 'التحصيلات حسب الطريقة',
  byCategory: 'المصروفات حسب الفئة',
  topCustomers: 'أفضل العملاء',
  topProducts: 'أفضل الأصناف',
  routes: 'حالة المسارات',
  visited: 'زيارة {{visited}} من {{total}}',
  bookedValue: 'المحجوز {{amount}}',
} satisfies Arabic<typeof en>;
