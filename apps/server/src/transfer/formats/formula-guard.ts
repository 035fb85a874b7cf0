/**
 * Excel runs a CSV cell that starts with one of these signs. A leading apostrophe makes it text.
 * Text that already has apostrophes before such a sign gets one more, so that taking one off
 * always restores the original.
 */
const FORMULA_START = /^['\s]*[=+\-@＝＋－＠]|^'*[\t\r\n]/;

/** How other programs' exports keep a code's leading zeros in Excel. */
const QUOTED_CONSTANT = /^="([^"]*)"$/;

export function guardFormula(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

export function unguardFormula(text: string): string {
  if (text.startsWith("'")) return FORMULA_START.test(text.slice(1)) ? text.slice(1) : text;
  return text.startsWith('=') ? text.replace(QUOTED_CONSTANT, '$1') : text;
}
