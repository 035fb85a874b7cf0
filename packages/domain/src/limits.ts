/** Bounds on what one command may hold. Phone and server enforce the same ones. */
export const LIMITS = {
  idChars: 64,
  nameChars: 200,
  codeChars: 64,
  noteChars: 1000,
  logoChars: 300_000,
  orderLines: 500,
  schemesPerOrder: 200,
  slabsPerScheme: 20,
  packsPerProduct: 10,
  priceGroups: 200,
  taxPeriods: 100,
  usersPerRoute: 200,
  shopsPerRoute: 5000,
  stockLines: 2000,
  packFactor: 100_000,
  creditDays: 3650,
  qtyMilli: 1_000_000_000,
  /** Keeps every intermediate value of a bill below 2^53. */
  amountMinor: 1_000_000_000_000,
} as const;

/** A phone holds at least this much history behind its brought-forward balances. */
export const HISTORY_DAYS = 90;
