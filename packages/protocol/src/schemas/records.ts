import { type EditableTable, LIMITS, LOCALES, ROLES } from '@fob/domain';
import { type TSchema, Type } from '@sinclair/typebox';
import { Amount, Closed, Code, DayText, List, Name, Note, Nullable, OneOf } from './values';
import { OwnId, Percentage, Quantity } from './values';

export const PackFactor = Type.Integer({ minimum: 2, maximum: LIMITS.packFactor });
export const TaxRounding = OneOf(['line', 'document']);

export const Offer = Type.Union([
  Closed({
    kind: Type.Literal('free'),
    productId: OwnId,
    buyMilli: Quantity,
    freeProductId: OwnId,
    freeMilli: Quantity,
  }),
  Closed({
    kind: Type.Literal('slab'),
    productId: OwnId,
    slabs: List(Closed({ fromMilli: Quantity, percent: Percentage }), LIMITS.slabsPerScheme),
  }),
  Closed({
    kind: Type.Literal('orderValue'),
    slabs: List(Closed({ fromMinor: Amount, percent: Percentage }), LIMITS.slabsPerScheme),
  }),
]);

const GroupPrices = Type.Record(OwnId, Amount, {
  additionalProperties: false,
  maxProperties: LIMITS.priceGroups,
});

const Pack = Closed({
  name: Code,
  factor: PackFactor,
  priceMinor: Amount,
  barcode: Code,
  groupPrices: GroupPrices,
});

export const ShopFields = {
  name: Name,
  phone: Code,
  area: Name,
  routeId: Nullable(OwnId),
  priceGroupId: Nullable(OwnId),
  taxRegistered: Type.Optional(Type.Boolean()),
  taxNumber: Type.Optional(Code),
};

/** The fields that the office may set, by table. */
export const EDITABLE_FIELDS: Record<EditableTable, Record<string, TSchema>> = {
  company: {
    name: Name,
    address: Note,
    phone: Code,
    email: Name,
    taxNumber: Code,
    timeZone: Code,
    deliverLater: Type.Boolean(),
    fieldAdjustments: Type.Boolean(),
    creditPolicy: OneOf(['warn', 'block']),
    trackStock: Type.Boolean(),
    pricesIncludeTax: Type.Boolean(),
    taxRounding: TaxRounding,
    furtherTaxPercent: Percentage,
    stampVisits: Type.Boolean(),
  },
  logos: {
    dataUrl: Type.String({
      maxLength: LIMITS.logoChars,
      pattern: '^data:image/(png|jpeg);base64,[A-Za-z0-9+/]+=*$',
    }),
  },
  users: {
    name: Name,
    email: Name,
    role: OneOf(ROLES),
    locale: OneOf(LOCALES),
    active: Type.Boolean(),
  },
  routes: {
    name: Name,
    userIds: List(OwnId, LIMITS.usersPerRoute),
    beatDays: List(Type.Integer({ minimum: 0, maximum: 6 }), 7),
  },
  categories: { name: Name },
  brands: { name: Name },
  units: { name: Name, symbol: Code },
  taxRates: {
    name: Name,
    percent: Percentage,
    changes: List(Closed({ fromDay: DayText, percent: Percentage }), LIMITS.taxPeriods),
  },
  priceGroups: { name: Name },
  products: {
    name: Name,
    sku: Code,
    barcode: Code,
    categoryId: Nullable(OwnId),
    brandId: Nullable(OwnId),
    unitId: Nullable(OwnId),
    taxRateId: Nullable(OwnId),
    priceMinor: Amount,
    retailMinor: Nullable(Amount),
    groupPrices: GroupPrices,
    packs: List(Pack, LIMITS.packsPerProduct),
    active: Type.Boolean(),
  },
  schemes: {
    name: Name,
    offer: Offer,
    fromDay: Nullable(DayText),
    toDay: Nullable(DayText),
    priceGroupIds: List(OwnId, LIMITS.priceGroups),
    active: Type.Boolean(),
  },
  customers: {
    ...ShopFields,
    code: Code,
    position: Type.Integer({ minimum: 0, maximum: 2 ** 31 }),
    creditLimitMinor: Nullable(Amount),
    creditDays: Nullable(Type.Integer({ minimum: 0, maximum: LIMITS.creditDays })),
    active: Type.Boolean(),
  },
};
