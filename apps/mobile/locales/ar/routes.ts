import type { Arabic } from '../catalog';
import type en from '../en/routes';

export default {
  title: 'المسارات',
  today: 'مسار اليوم',
  others: 'أيام أخرى',
  outstanding: 'المستحقات',
  progress: 'تمت زيارة {{visited}} من {{total}}',
  start: 'ابدأ مسار اليوم',
  resume: 'تابع المسار',
  empty: {
    title: 'لا توجد مسارات مسندة',
    message: 'اطلب من المكتب إسناد مسار إليك، ثم زامن.',
  },
  search: 'ابحث عن متجر',
  filter: {
    all: 'الكل',
    pending: 'لم تُزر',
    owing: 'المدينون',
  },
  noShops: {
    title: 'لا متاجر في هذا المسار بعد',
    message: 'أضف أول متجر أو استورد من جهات الاتصال.',
  },
  noneShown: {
    title: 'لا توجد متاجر مطابقة',
    message: 'غيّر البحث أو اختر «الكل».',
  },
  gone: {
    title: 'لم يعد هذا المسار لك',
    message: 'غيّره المكتب. سيُرسل ما حفظته من عمل.',
  },
  orderFor: 'طلب جديد: {{name}}',
  paymentFrom: 'استلام دفعة: {{name}}',
  next: 'التالي: {{name}}',
  nextShop: 'المتجر التالي',
  nextDelivery: 'التسليم التالي',
  allDone: 'اكتملت اليوم كل متاجر هذا المسار.',
} satisfies Arabic<typeof en>;
