import type { Urdu } from '../catalog';
import type en from '../en/orders';

export default {
  open: 'ڈیلیوری باقی',
  recent: 'حالیہ آرڈر',
  state: {
    open: 'بک',
    billed: 'بل بن گیا',
    cancelled: 'منسوخ',
    refused: 'لینے سے انکار',
    rejected: 'مسترد',
  },
  items_one: '{{count}} آئٹم',
  items_other: '{{count}} آئٹم',
  view: 'دیکھیں',
  deliver: 'ڈیلیور کریں',
  amend: 'ترمیم کریں',
  reopen: 'کارٹ میں دوبارہ کھولیں',
  cancel: {
    action: 'آرڈر منسوخ کریں',
    title: '{{number}} منسوخ کریں؟',
    done: 'آرڈر منسوخ ہو گیا',
    reasons: {
      changedMind: 'دکاندار نے ارادہ بدل لیا',
      mistake: 'غلطی سے بک ہوا',
      noStock: 'اسٹاک نہیں',
    },
  },
  bill: {
    subtotal: 'ٹیکس سے پہلے',
    discount: 'اسکیم سے بچت',
    tax: 'ٹیکس',
    furtherTax: 'اضافی ٹیکس',
    total: 'کل رقم',
    lineTax: 'ٹیکس {{percent}}: {{amount}}',
    lineDiscount: '{{amount}} رعایت',
    free: '{{quantity}} مفت',
  },
  packOf: '{{name}} ({{factor}} عدد)',
  unknownProduct: 'یہ چیز فہرست میں نہیں',
  rate: '{{price}} / {{unit}}',
  percent: '{{percent}}%',
} satisfies Urdu<typeof en>;
