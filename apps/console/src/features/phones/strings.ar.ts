import type { Strings } from '../../i18n/catalog';

export default {
  title: 'الهواتف',
  subtitle: 'سطر لكل تسجيل دخول. لإخراج هاتف مفقود افتح صفحة مستخدمه.',
  empty: 'لم يسجّل أي هاتف الدخول بعد',
  emptyHint: 'أضف مندوبًا ودعه يسجّل الدخول من هاتفه.',
  prefix: 'تبدأ أرقامه بـ',
  lastContact: 'آخر اتصال',
  backlog: 'المنتظر على الهاتف',
  none: 'لا شيء عند آخر اتصال',
  silent: 'منقطع منذ أكثر من يوم',
} satisfies Strings<'phones'>;
