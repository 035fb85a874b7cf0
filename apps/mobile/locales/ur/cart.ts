import type { Urdu } from '../catalog';
import type en from '../en/cart';

export default {
  title: 'نیا آرڈر',
  amending: 'آرڈر میں ترمیم',
  search: 'چیز تلاش کریں',
  scan: 'اسکین',
  inCart: 'کارٹ میں',
  category: 'قسم',
  allCategories: 'سب اقسام',
  brand: 'برانڈ',
  allBrands: 'سب برانڈ',
  usual: 'عام خریداری',
  catalog: 'تمام اشیا',
  repeat: 'پچھلا آرڈر دہرائیں',
  leftOut: 'اب دستیاب نہیں، اس لیے شامل نہیں: {{names}}',
  pricesAsOf: 'ریٹ بمطابق {{time}}',
  addProducts: 'اشیا شامل کریں',
  book: 'بک کریں',
  amended: 'آرڈر میں ترمیم ہو گئی',
  addNote: 'دفتر کے لیے نوٹ',
  clear: {
    action: 'کارٹ خالی کریں',
    title: 'کارٹ خالی کر دیں؟',
    message: 'ہر مقدار صفر ہو جائے گی۔',
  },
  replace: {
    title: 'کارٹ کی چیزیں بدل دیں؟',
    message: 'اس دکان کا ایک آرڈر ادھورا پڑا ہے۔',
    confirm: 'بدل دیں',
    keep: 'کارٹ رہنے دیں',
  },
  empty: {
    title: 'کارٹ خالی ہے',
    message: 'کسی چیز کی مقدار لکھیں یا اسے اسکین کریں۔',
  },
  noProducts: {
    title: 'ابھی کوئی چیز نہیں',
    message: 'دفتر سے فہرست شامل کروائیں، پھر سِنک کریں۔',
  },
  noMatch: {
    title: 'کوئی چیز نہیں ملی',
    message: 'کم الفاظ لکھیں یا فلٹر ہٹائیں۔',
  },
  notSaved: 'کارٹ فون میں محفوظ نہیں ہو سکا۔ کچھ جگہ خالی کریں۔',
  full: 'ایک آرڈر میں زیادہ سے زیادہ {{max}} لائنیں ہو سکتی ہیں۔ اسے بک کر کے نیا شروع کریں۔',
  stock: {
    left: 'اسٹاک {{quantity}}',
    short: 'اسٹاک میں صرف {{quantity}}',
    out: 'اسٹاک ختم',
  },
  hint: {
    free: '{{more}} اور لیں، {{free}} مفت',
    slab: '{{more}} اور لیں، {{percent}} رعایت',
  },
} satisfies Urdu<typeof en>;
