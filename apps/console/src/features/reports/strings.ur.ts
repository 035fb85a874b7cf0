import type { Strings } from '../../i18n/catalog';

export default {
  title: 'رپورٹس',
  ageing: 'بقایا کی عمر',
  asOf: '%{day} تک',
  nobodyOwes: 'کسی دکان کا بقایا نہیں',
  nobodyOwesHint:
    'جن دکانوں کے ذمے رقم ہے یا جن کی رقم جمع ہے وہ یہاں آتی ہیں، سب سے بڑا بقایا پہلے۔',
  overLimit: 'حد سے زیادہ',
  showAll: 'تمام %{count} دکانیں دکھائیں',
  tax: 'ٹیکس کا خلاصہ',
  rate: 'شرح',
  invoicedNet: 'انوائس، ٹیکس سے پہلے',
  invoicedTax: 'انوائس کا ٹیکس',
  creditedNet: 'واپسی، ٹیکس سے پہلے',
  creditedTax: 'واپسی کا ٹیکس',
  netSales: 'خالص فروخت',
  netTax: 'خالص ٹیکس',
  noInvoices: 'ان دنوں میں کوئی انوائس نہیں۔',
  taxHint:
    'یہ آپ کی اپنی انوائس اور کریڈٹ نوٹس کا خلاصہ ہے۔ کسی ٹیکس ادارے کو کچھ نہیں بھیجا جاتا۔',
  downloads: 'اکاؤنٹنٹ کے لیے',
  journal: 'جرنل',
  journalHint:
    'فروخت، واپسی، ادائیگیاں اور اخراجات دوہرے اندراج میں، جن کے ڈیبٹ اور کریڈٹ برابر ہیں۔',
  invoiceLines: 'انوائس کی سطریں',
  invoiceLinesHint: 'ہر انوائس اور کریڈٹ نوٹ کی ہر پروڈکٹ کی ایک سطر۔',
  orderLines: 'آرڈر کی سطریں',
  orderLinesHint: 'آرڈر کی گئی ہر پروڈکٹ کی ایک سطر۔',
} satisfies Strings<'reports'>;
