import type { Strings } from '../../i18n/catalog';

export default {
  title: 'نسب الضريبة',
  add: 'إضافة نسبة',
  purpose: 'أضف كل نسبة تطبقها، ثم اخترها في المنتجات. المنتج بلا نسبة لا تُحسب عليه ضريبة.',
  percent: 'النسبة',
  percentHint: 'حتى أول تغيير مؤرخ',
  today: 'النسبة اليوم',
  changes: 'التغييرات المؤرخة',
  change: '%{percent} من %{day}',
  addChange: 'إضافة تغيير مؤرخ',
  fromDay: 'اعتبارًا من',
  newPercent: 'النسبة الجديدة',
} satisfies Strings<'tax-rates'>;
