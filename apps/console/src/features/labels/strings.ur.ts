import type { Strings } from '../../i18n/catalog';

export default {
  title: 'اقسام اور برانڈ',
  categories: 'اقسام',
  brands: 'برانڈ',
  units: 'اکائیاں',
  categoriesAdd: 'نئی قسم',
  brandsAdd: 'نیا برانڈ',
  unitsAdd: 'نئی اکائی',
  categoriesPurpose:
    'سیلزمین مصنوعات کو قسم سے چھانٹتے ہیں۔ یہاں شامل کریں، یا مصنوعات کی امپورٹ میں لکھ دیں۔',
  brandsPurpose:
    'سیلزمین مصنوعات کو برانڈ سے چھانٹتے ہیں۔ یہاں شامل کریں، یا مصنوعات کی امپورٹ میں لکھ دیں۔',
  unitsPurpose: 'اکائی وہ ہے جس میں مال گنا جاتا ہے، جیسے عدد یا کلوگرام۔ اپنی اکائیاں شامل کریں۔',
  symbol: 'مخفف',
  symbolHint: 'مقدار کے ساتھ لکھا جاتا ہے، جیسے کلو',
} satisfies Strings<'labels'>;
