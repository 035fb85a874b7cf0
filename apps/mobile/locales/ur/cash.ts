import type { Urdu } from '../catalog';
import type en from '../en/cash';

export default {
  title: 'کیش رجسٹر',
  opening: 'ابتدائی کیش',
  collected: 'وصول شدہ کیش',
  expenses: 'اخراجات',
  expected: 'متوقع اختتامی کیش',
  counted: 'گنا ہوا کیش',
  handedIn: 'دفتر میں جمع کرایا',
  handedInHint: 'باقی رقم اگلے دن کے ابتدائی کیش کے طور پر تجویز ہو گی۔',
  handedInTooMuch: 'یہ گنی ہوئی رقم سے زیادہ ہے۔',
  received: 'کیشیئر نے وصول کیا',
  difference: {
    even: 'فرق',
    short: 'کمی',
    over: 'زائد',
  },
  closed: 'دن بند ہو گیا',
  accepted: 'کیشیئر نے قبول کر لیا',
  amendment: 'دن بند ہونے کے بعد: {{collected}} وصول، {{spent}} خرچ۔',
  unclosed: '{{day}} بند نہیں ہوا۔ بند کرنے کے لیے دبائیں۔',
  setOpening: 'ابتدائی کیش درج کریں',
  openingHint: 'پچھلا دن بند کرتے وقت آپ کے پاس {{amount}} رہے۔',
  closeDay: 'دن بند کریں',
  closeHint: 'بند کرنے کے بعد دن کے اعداد تبدیل نہیں ہوتے۔',
  collections: 'دکانوں سے کیش',
  noCollections: 'دکانوں سے وصول شدہ کیش یہاں نظر آئے گا۔',
  formerShop: 'دکان جو اب آپ کے روٹ پر نہیں',
} satisfies Urdu<typeof en>;
