import type { Records } from '../records';
import type { EditableTable } from './payloads';

type Creatable = Exclude<EditableTable, 'company'>;

/** What a new record holds in the fields that were left out. */
export const RECORD_DEFAULTS: { [T in Creatable]: Omit<Records[T], 'id'> } = {
  logos: { dataUrl: '' },
  users: { name: '', email: '', role: 'booker', locale: 'en', active: true },
  routes: { name: '', userIds: [], beatDays: [] },
  categories: { name: '' },
  brands: { name: '' },
  units: { name: '', symbol: '' },
  taxRates: { name: '', percent: 0, changes: [] },
  priceGroups: { name: '' },
  products: {
    name: '',
    sku: '',
    barcode: '',
    categoryId: null,
    brandId: null,
    unitId: null,
    taxRateId: null,
    priceMinor: 0,
    retailMinor: null,
    groupPrices: {},
    packs: [],
    active: true,
  },
  schemes: {
    name: '',
    offer: { kind: 'orderValue', slabs: [] },
    fromDay: null,
    toDay: null,
    priceGroupIds: [],
    active: true,
  },
  customers: {
    name: '',
    code: '',
    phone: '',
    area: '',
    routeId: null,
    position: 0,
    priceGroupId: null,
    creditLimitMinor: null,
    creditDays: null,
    taxRegistered: false,
    taxNumber: '',
    createdOffline: false,
    active: true,
  },
};
