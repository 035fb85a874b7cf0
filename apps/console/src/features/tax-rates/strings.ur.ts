import type { Strings } from '../../i18n/catalog';

export default {
  title: 'ٹیکس کی شرحیں',
  add: 'نئی شرح',
  purpose:
    'جو شرحیں آپ لگاتے ہیں وہ شامل کریں، پھر مصنوعات پر چنیں۔ جس پروڈکٹ پر شرح نہ ہو اس پر ٹیکس نہیں لگتا۔',
  percent: 'شرح',
  percentHint: 'پہلی تبدیلی کی تاریخ تک',
  today: 'آج کی شرح',
  changes: 'تاریخ وار تبدیلیاں',
  change: '%{day} سے %{percent}',
  addChange: 'تاریخ سے تبدیلی شامل کریں',
  fromDay: 'اس تاریخ سے',
  newPercent: 'نئی شرح',
} satisfies Strings<'tax-rates'>;
