import type { Strings } from '../i18n/catalog';

export default {
  menu: 'القائمة',
  today: 'اليوم',
  sales: 'المبيعات',
  money: 'المال',
  shops: 'الميدان',
  catalog: 'الأصناف والأسعار',
  setup: 'المكتب',
  signOut: 'تسجيل الخروج',
  signInAgain: 'تسجيل الدخول من جديد',
  cannotOpen: 'تعذّر فتح المكتب',
  notFound: 'لا توجد صفحة بهذا العنوان',
  notFoundHint: 'اختر صفحة من القائمة.',
  broken: 'تعذّر عرض هذه الصفحة',
  brokenHint: 'لم يضع شيء مما حُفظ. تحقق من الاتصال وأعد التحميل.',
  reload: 'إعادة التحميل',
} satisfies Strings<'shell'>;
