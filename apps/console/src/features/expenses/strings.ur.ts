import type { Strings } from '../../i18n/catalog';

export default {
  title: 'اخراجات',
  category: 'مد',
  empty: 'ابھی کوئی خرچ نہیں',
  emptyHint: 'صارفین راستے میں جو خرچ کرتے ہیں وہ فون سنک ہونے پر یہاں نظر آتا ہے۔',
} satisfies Strings<'expenses'>;
