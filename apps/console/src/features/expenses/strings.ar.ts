import type { Strings } from '../../i18n/catalog';

export default {
  title: 'المصروفات',
  category: 'الفئة',
  empty: 'لا توجد مصروفات بعد',
  emptyHint: 'يظهر هنا ما ينفقه المستخدمون في الطريق عند مزامنة هواتفهم.',
} satisfies Strings<'expenses'>;
