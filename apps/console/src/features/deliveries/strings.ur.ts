import type { Strings } from '../../i18n/catalog';

export default {
  title: 'ڈیلیوری',
  subtitle: 'وہ آرڈر جو بک ہو چکے مگر ابھی ڈیلیور نہیں ہوئے',
  empty: 'کوئی ڈیلیوری باقی نہیں',
  emptyHint: 'بک شدہ آرڈر ڈرائیور کے ڈیلیور کرنے تک یہاں رہتا ہے۔',
  loadSheet: 'لوڈ شیٹ',
  noRoute: 'بغیر روٹ کی دکانیں',
  goods: 'لوڈ ہونے والا مال',
  sku: 'ایس کے یو',
  packs: 'پیک',
  inAll: 'کل عدد',
  loaded: 'لوڈ ہوا',
  stops: 'دکانیں، روٹ کی ترتیب سے',
  area: 'علاقہ',
} satisfies Strings<'deliveries'>;
