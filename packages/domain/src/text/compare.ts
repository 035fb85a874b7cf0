/** Orders ids, days and names by code unit, the same on every engine. */
export function compareText(a: string, b: string): number {
  return a < b ? -1 : Number(a > b);
}
