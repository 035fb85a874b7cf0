import type { Percent } from './units';

/** A percentage has three decimals, so 100% is this many steps. */
export const PERCENT_STEPS = 100_000;

export function percentSteps(percent: Percent): number {
  return Math.round(percent * 1000);
}

/** `a × b ÷ divisor` for whole numbers that are not negative: exact, and rounded half up. */
export function mulDiv(a: number, b: number, divisor: number): number {
  const product = a * b;
  if (product <= Number.MAX_SAFE_INTEGER) {
    const remainder = product % divisor;
    return (product - remainder) / divisor + (remainder * 2 >= divisor ? 1 : 0);
  }
  // BigInt is slow on Hermes, so it is kept for the amounts that need it.
  return Number((2n * BigInt(a) * BigInt(b) + BigInt(divisor)) / (2n * BigInt(divisor)));
}

export function sumOf<T>(items: readonly T[], amountOf: (item: T) => number): number {
  let sum = 0;
  for (const item of items) sum += amountOf(item);
  return sum;
}

/** Unlike unary minus, never gives −0, which prints with a sign. */
export function negate(amount: number): number {
  return 0 - amount;
}
