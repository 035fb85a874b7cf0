import type { Strings } from '../../i18n/catalog';

export default {
  title: 'اسٹاک',
  levels: 'موجودہ مقدار',
  moves: 'آمد و رفت',
  inStock: 'اسٹاک میں',
  out: 'اسٹاک ختم',
  inPacks: 'پیک میں',
  value: 'بنیادی قیمتوں پر مالیت',
  products: 'فعال پروڈکٹس',
  noProducts: 'ابھی کوئی پروڈکٹ نہیں',
  noProductsHint: 'پروڈکٹس شامل یا امپورٹ کریں، پھر ان کی موجودہ مقدار درج کریں۔',
  noMoves: 'ابھی کوئی آمد و رفت نہیں',
  noMovesHint: 'گودام میں موجود مال کی گنتی سے شروع کریں۔',
  receipt: 'آمد',
  count: 'گنتی',
  sale: 'فروخت',
  return: 'واپسی',
  void: 'کالعدم',
  receiptAction: 'مال وصول کریں',
  receiptHint: 'یہ مقداریں اسٹاک میں جمع ہو جائیں گی۔',
  countAction: 'گنتی درج کریں',
  countHint:
    'ہر پروڈکٹ کا اسٹاک وہی ہو جائے گا جو آپ نے گنا۔ کارٹن اور کھلے عدد کے لیے پروڈکٹ کی دو سطریں بنائیں۔',
  change: 'تبدیلی',
  reference: 'حوالہ',
} satisfies Strings<'stock'>;
