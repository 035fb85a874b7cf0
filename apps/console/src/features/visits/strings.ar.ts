import type { Strings } from '../../i18n/catalog';

export default {
  title: 'الزيارات',
  empty: 'لا توجد زيارات بعد',
  emptyHint: 'يُسجَّل الطلب أو الدفعة أو التأشير في الهاتف زيارةً للمتجر.',
  visited: 'تمت الزيارة',
  skipped: 'لم تتم الزيارة',
  place: 'الموقع',
  within: 'بدقة %{metres} م',
} satisfies Strings<'visits'>;
