import type { Strings } from '../../i18n/catalog';

export default {
  title: 'التحصيلات',
  byUser: 'ما حصّله كل مستخدم',
  empty: 'لا توجد تحصيلات بعد',
  emptyHint: 'تصل الدفعات من الهواتف. لتسجيل دفعة هنا افتح حساب المتجر.',
} satisfies Strings<'collections'>;
