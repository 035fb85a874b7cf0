import type { Strings } from '../../i18n/catalog';

export default {
  title: 'فون',
  subtitle: 'ہر سائن اِن کی ایک سطر۔ گم شدہ فون کو سائن آؤٹ کرنے کے لیے اس کا صارف کھولیں۔',
  empty: 'ابھی کسی فون نے سائن اِن نہیں کیا',
  emptyHint: 'سیلزمین شامل کریں، اور اسے اپنے فون پر سائن اِن کرنے دیں۔',
  prefix: 'اس کے نمبروں کا آغاز',
  lastContact: 'آخری رابطہ',
  backlog: 'فون پر باقی',
  none: 'آخری رابطے پر کچھ نہیں',
  silent: 'ایک دن سے زیادہ خاموش',
} satisfies Strings<'phones'>;
