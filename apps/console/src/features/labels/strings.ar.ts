import type { Strings } from '../../i18n/catalog';

export default {
  title: 'الفئات والعلامات',
  categories: 'الفئات',
  brands: 'العلامات التجارية',
  units: 'الوحدات',
  categoriesAdd: 'إضافة فئة',
  brandsAdd: 'إضافة علامة',
  unitsAdd: 'إضافة وحدة',
  categoriesPurpose: 'يرشّح المندوبون المنتجات بالفئة. أضف فئة هنا، أو اذكرها عند استيراد المنتجات.',
  brandsPurpose: 'يرشّح المندوبون المنتجات بالعلامة. أضف علامة هنا، أو اذكرها عند استيراد المنتجات.',
  unitsPurpose: 'الوحدة هي ما يُعدّ به المنتج، كالقطعة أو الكيلوغرام. أضف الوحدات التي تبيع بها.',
  symbol: 'الرمز',
  symbolHint: 'يظهر بجانب الكميات، مثل كغ',
} satisfies Strings<'labels'>;
