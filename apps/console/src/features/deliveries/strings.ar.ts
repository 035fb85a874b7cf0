import type { Strings } from '../../i18n/catalog';

export default {
  title: 'التسليمات',
  subtitle: 'طلبات محجوزة لم تُسلَّم بعد',
  empty: 'لا شيء بانتظار التسليم',
  emptyHint: 'يبقى الطلب المحجوز هنا حتى يسلّمه السائق.',
  loadSheet: 'كشف التحميل',
  noRoute: 'متاجر بلا مسار',
  goods: 'البضاعة المطلوب تحميلها',
  sku: 'رمز الصنف',
  packs: 'العبوات',
  inAll: 'إجمالي الوحدات',
  loaded: 'حُمِّل',
  stops: 'المتاجر بترتيب المسار',
  area: 'المنطقة',
} satisfies Strings<'deliveries'>;
