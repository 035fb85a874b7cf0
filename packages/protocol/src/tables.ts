import type { Records, TableName } from '@fob/domain';

/** `int` is 64 bits wide. A trailing `?` allows null. */
export type ColumnType = `${'text' | 'int' | 'real' | 'bool' | 'json'}${'' | '?'}`;

/**
 * Whose phone holds a row.
 * - `company`: everyone's.
 * - `shop`: those of the users on the shop's route, and that of the user who made it.
 * - `user`: that of the user whom it names.
 * - `admin`: admins'.
 * - `office`: nobody's.
 */
export type Audience = 'company' | 'shop' | 'user' | 'admin' | 'office';

export interface TableSpec<R> {
  audience: Audience;
  /** In the order in which a row is sent as an array. `id` is first. */
  columns: { [F in keyof R]-?: ColumnType };
}

const named = { id: 'text', name: 'text' } as const;
const shopRecord = {
  id: 'text',
  customerId: 'text',
  userId: 'text',
  day: 'text',
  at: 'int',
} as const;
const registerRecord = {
  id: 'text',
  userId: 'text',
  day: 'text',
  at: 'int',
  cashDayId: 'text',
  amountMinor: 'int',
} as const;
const bill = {
  number: 'text',
  subtotalMinor: 'int',
  discountMinor: 'int',
  taxMinor: 'int',
  furtherTaxMinor: 'int',
  totalMinor: 'int',
  note: 'text',
  terms: 'json',
  lines: 'json',
} as const;

/** The tables that phone and server have in common: the shape of both schemas and of the feed. */
export const TABLES: { [T in TableName]: TableSpec<Records[T]> } = {
  company: {
    audience: 'company',
    columns: {
      ...named,
      address: 'text',
      phone: 'text',
      email: 'text',
      taxNumber: 'text',
      country: 'text',
      currency: 'text',
      timeZone: 'text',
      historyFrom: 'text',
      deliverLater: 'bool',
      fieldAdjustments: 'bool',
      creditPolicy: 'text',
      trackStock: 'bool',
      pricesIncludeTax: 'bool',
      taxRounding: 'text',
      furtherTaxPercent: 'real',
      stampVisits: 'bool',
    },
  },
  logos: { audience: 'company', columns: { id: 'text', dataUrl: 'text' } },
  users: {
    audience: 'user',
    columns: { ...named, email: 'text', role: 'text', locale: 'text', active: 'bool' },
  },
  routes: { audience: 'shop', columns: { ...named, userIds: 'json', beatDays: 'json' } },
  categories: { audience: 'company', columns: named },
  brands: { audience: 'company', columns: named },
  units: { audience: 'company', columns: { ...named, symbol: 'text' } },
  taxRates: { audience: 'company', columns: { ...named, percent: 'real', changes: 'json' } },
  priceGroups: { audience: 'company', columns: named },
  products: {
    audience: 'company',
    columns: {
      ...named,
      sku: 'text',
      barcode: 'text',
      categoryId: 'text?',
      brandId: 'text?',
      unitId: 'text?',
      taxRateId: 'text?',
      priceMinor: 'int',
      retailMinor: 'int?',
      groupPrices: 'json',
      packs: 'json',
      active: 'bool',
    },
  },
  schemes: {
    audience: 'company',
    columns: {
      ...named,
      offer: 'json',
      fromDay: 'text?',
      toDay: 'text?',
      priceGroupIds: 'json',
      active: 'bool',
    },
  },
  stockLevels: { audience: 'company', columns: { id: 'text', qtyMilli: 'int' } },
  customers: {
    audience: 'shop',
    columns: {
      ...named,
      code: 'text',
      phone: 'text',
      area: 'text',
      routeId: 'text?',
      position: 'int',
      priceGroupId: 'text?',
      creditLimitMinor: 'int?',
      creditDays: 'int?',
      taxRegistered: 'bool',
      taxNumber: 'text',
      createdOffline: 'bool',
      active: 'bool',
    },
  },
  broughtForward: {
    audience: 'shop',
    columns: { id: 'text', balanceMinor: 'int', openItems: 'json' },
  },
  visits: {
    audience: 'shop',
    columns: { ...shopRecord, status: 'text', reason: 'text', place: 'json?' },
  },
  orders: {
    audience: 'shop',
    columns: { ...shopRecord, state: 'text', stateReason: 'text', ...bill },
  },
  invoices: {
    audience: 'shop',
    columns: {
      ...shopRecord,
      kind: 'text',
      orderId: 'text',
      ofInvoiceId: 'text?',
      dueDay: 'text?',
      ...bill,
    },
  },
  ledger: {
    audience: 'shop',
    columns: {
      ...shopRecord,
      type: 'text',
      amountMinor: 'int',
      method: 'text?',
      number: 'text',
      orderId: 'text?',
      invoiceId: 'text?',
      dueDay: 'text?',
      reverses: 'text?',
      note: 'text',
    },
  },
  cheques: {
    audience: 'shop',
    columns: {
      ...shopRecord,
      number: 'text',
      bank: 'text',
      dueDay: 'text',
      amountMinor: 'int',
      state: 'text',
      settledDay: 'text?',
    },
  },
  cashEntries: { audience: 'user', columns: { ...registerRecord, customerId: 'text' } },
  expenses: { audience: 'user', columns: { ...registerRecord, category: 'text', note: 'text' } },
  cashDays: {
    audience: 'user',
    columns: {
      id: 'text',
      userId: 'text',
      day: 'text',
      openingMinor: 'int',
      collectedMinor: 'int?',
      expensesMinor: 'int?',
      countedMinor: 'int?',
      differenceMinor: 'int?',
      handedInMinor: 'int?',
      closedAt: 'int?',
      receivedMinor: 'int?',
      acceptedBy: 'text?',
      acceptedAt: 'int?',
    },
  },
  dayTotals: { audience: 'admin', columns: { id: 'text', totals: 'json' } },
  stockMoves: {
    audience: 'office',
    columns: {
      id: 'text',
      productId: 'text',
      userId: 'text',
      day: 'text',
      at: 'int',
      kind: 'text',
      changeMilli: 'int',
      reference: 'text',
    },
  },
  formerRecords: { audience: 'office', columns: { id: 'text', subject: 'text', record: 'json' } },
};

export const TABLE_NAMES = Object.keys(TABLES) as TableName[];
