import type { ImportField, ImportKind } from '@fob/protocol';

// Headings that distributors' files use for each field, separated by `|`, the surest first. A
// field's own name comes before them all. Case, spaces, punctuation and letter variants are ignored.

const SKU =
  'sku code|product code|item code|product id|item id|item no|item number|product no|article no|article|part no|code|id' +
  '|پروڈکٹ کوڈ|آئٹم کوڈ|کوڈ|رمز الصنف|رمز المنتج|كود الصنف|كود المنتج|رقم الصنف|الرمز|الكود|رمز|كود';
const PRICE =
  'unit price|base price|selling price|sale price|sales price|trade price|tp|rate|sale rate|list price' +
  '|قیمت|قیمت فروخت|ریٹ|نرخ|السعر|سعر البيع|سعر الوحدة|سعر';
const BARCODE = 'ean|ean13|upc|gtin|بار کوڈ|الباركود|باركود|الرمز الشريطي';
const ACTIVE = 'is active|enabled|فعال|نشط|مفعل';
const PRICE_GROUP =
  'customer group|price level|customer type|price list|group' +
  '|قیمت گروپ|پرائس گروپ|گروپ|مجموعة الأسعار|مجموعة السعر|فئة السعر|قائمة الأسعار';
const PACK = 'pack name|packing|package|پیک|پیکنگ|العبوة|عبوة';
const QUANTITY = 'qty|مقدار|تعداد|الكمية|كمية';

export const USUAL_HEADINGS: { [K in ImportKind]: Record<ImportField<K>, string> } = {
  products: {
    sku: SKU,
    name: 'product name|item name|product|item|item description|description|نام|پروڈکٹ کا نام|آئٹم کا نام|پروڈکٹ|آئٹم|الاسم|اسم الصنف|اسم المنتج|الصنف|المنتج|اسم',
    price: PRICE,
    tax: 'tax percent|tax rate|sales tax|gst|gst rate|vat|vat rate|ٹیکس|سیلز ٹیکس|ٹیکس کی شرح|الضريبة|نسبة الضريبة|ضريبة',
    barcode: BARCODE,
    category:
      'category name|product category|item group|category id|زمرہ|کیٹیگری|قسم|الفئة|التصنيف|القسم|فئة',
    brand: 'brand name|manufacturer|برانڈ|العلامة التجارية|الماركة',
    unit: 'uom|unit of measure|unit name|اکائی|یونٹ|الوحدة|وحدة القياس|وحدة',
    active: ACTIVE,
    'retail price': 'mrp|printed price|rrp|پرچون قیمت|ریٹیل قیمت|سعر التجزئة|سعر المستهلك',
  },
  customers: {
    code: 'customer code|shop code|customer id|shop id|account code|account no|customer no|party code|id|کوڈ|گاہک کوڈ|دکان کوڈ|رمز العميل|كود العميل|رقم العميل|الرمز|الكود',
    name: 'customer name|shop name|company name|outlet name|party name|account name|customer|shop|outlet|party|company|نام|دکان کا نام|گاہک کا نام|دکان|گاہک|الاسم|اسم العميل|اسم المحل|اسم المتجر|العميل|اسم',
    phone:
      'phone number|phone no|mobile|mobile number|mobile no|cell|telephone|tel|contact number|contact no|whatsapp|فون|فون نمبر|موبائل|موبائل نمبر|الهاتف|رقم الهاتف|الجوال|رقم الجوال|هاتف|جوال',
    area: 'locality|neighbourhood|town|city|address|علاقہ|محلہ|شہر|پتہ|المنطقة|الحي|المدينة|العنوان',
    route: 'route name|beat|روٹ|راستہ|المسار|خط السير|مسار',
    'price group': PRICE_GROUP,
    'opening balance':
      'opening|op balance|opening bal|previous balance|outstanding|balance|ابتدائی بیلنس|ابتدائی بقایا|سابقہ بقایا|بقایا|بیلنس|الرصيد الافتتاحي|رصيد افتتاحي|الرصيد',
    'credit limit': 'limit|ادھار کی حد|کریڈٹ کی حد|حد الائتمان|الحد الائتماني',
    'credit days':
      'payment terms|credit terms|terms|ادھار کے دن|کریڈٹ کے دن|أيام الائتمان|مدة الائتمان',
    'tax registered':
      'registered|vat registered|gst registered|ٹیکس رجسٹرڈ|رجسٹرڈ|مسجل ضريبيا|مسجل',
    'tax number': 'tax no|tax id|vat number|vat no|strn|ntn|trn|ٹیکس نمبر|الرقم الضريبي',
    active: ACTIVE,
  },
  prices: { 'price group': PRICE_GROUP, sku: SKU, price: `group price|${PRICE}`, pack: PACK },
  packs: {
    sku: SKU,
    pack: `${PACK}|name`,
    factor: `pieces|units|pack size|units per pack|pieces per pack|quantity|فی پیک تعداد|عدد الوحدات|${QUANTITY}`,
    price: `pack price|${PRICE}`,
    barcode: BARCODE,
  },
  schemes: {
    name: 'scheme name|scheme|offer|promotion|نام|اسکیم|الاسم|العرض|اسم العرض',
    sku: SKU,
    quantity: `buy quantity|buy qty|buy|min quantity|${QUANTITY}`,
    'free sku': 'free product|free item|مفت پروڈکٹ کوڈ|رمز الصنف المجاني',
    'free quantity': 'free qty|free|مفت مقدار|الكمية المجانية',
    'order value': 'min order value|min order|آرڈر کی مالیت|قيمة الطلب',
    discount: 'discount percent|percent|رعایت|ڈسکاؤنٹ|الخصم|نسبة الخصم',
    'first day': 'start date|valid from|from|start|پہلا دن|آغاز|أول يوم|تاريخ البداية',
    'last day': 'end date|valid to|to|until|end|آخری دن|اختتام|آخر يوم|تاريخ النهاية',
    'price groups': `price group|قیمت گروپس|مجموعات الأسعار|${PRICE_GROUP}`,
    active: ACTIVE,
  },
  stock: {
    sku: SKU,
    quantity: `stock|in stock|units in stock|on hand|count|اسٹاک|المخزون|${QUANTITY}`,
  },
};

/** What the first cell of a row of sums says. */
export const TOTAL_WORDS =
  'total|totals|grand total|subtotal|sum|کل|ٹوٹل|میزان|کل میزان|الإجمالي|إجمالي|المجموع';
export const YES_WORDS = 'yes|y|true|1|active|registered|ہاں|جی|جی ہاں|فعال|نعم|نشط|مسجل';
export const NO_WORDS = 'no|n|false|0|inactive|unregistered|نہیں|غیر فعال|لا|غير نشط|غير مسجل';
