import type { Strings } from '../../i18n/catalog';

export default {
  title: 'آرڈر',
  empty: 'ابھی کوئی آرڈر نہیں',
  emptyHint: 'سیلزمین کا فون سنک ہوتے ہی آرڈر یہاں نظر آ جاتا ہے۔',
  order: 'آرڈر',
  open: 'ڈیلیوری باقی',
  billed: 'بل بن گیا',
  cancelled: 'منسوخ',
  refused: 'دکان نے نہیں لیا',
  rejected: 'مسترد',
  amend: 'ترمیم کریں',
  amendTitle: 'آرڈر میں ترمیم',
  amendHint: 'پورے آرڈر کا حساب آج کی قیمتوں اور اسکیموں پر دوبارہ ہوگا۔',
  newTotal: 'نیا کل: %{total}',
  cancel: 'آرڈر منسوخ کریں',
  cancelTitle: 'یہ آرڈر منسوخ کریں؟',
  cancelHint: 'یہ لوڈ شیٹ اور ڈرائیور کی فہرست سے نکل جائے گا۔ اس کا کوئی بل نہیں بنا۔',
} satisfies Strings<'orders'>;
