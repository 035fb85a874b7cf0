import { Platform, type TextStyle } from 'react-native';
import type { Script } from './script';

export const TEXT_SIZES = { caption: 13, body: 16, row: 18, title: 22, headline: 32 } as const;
export type TextSize = keyof typeof TEXT_SIZES;

/** Nastaliq hangs its words on a slope, so it is set a little smaller on a much taller line. */
const METRICS: Record<Script, { scale: number; leading: number }> = {
  latin: { scale: 1, leading: 1.32 },
  naskh: { scale: 1.04, leading: 1.55 },
  nastaliq: { scale: 0.92, leading: 2.1 },
};
const SMALLEST = TEXT_SIZES.caption;

export function textMetrics(
  size: TextSize,
  script: Script,
): { fontSize: number; lineHeight: number } {
  const { scale, leading } = METRICS[script];
  const fontSize = Math.max(SMALLEST, Math.round(TEXT_SIZES[size] * scale));
  return { fontSize, lineHeight: Math.round(fontSize * leading) };
}

export type Alignment = 'start' | 'center' | 'end';

/** An input's "left" and "right" are the screen's on every platform. */
export function inputAlignOf(align: Alignment, rtl: boolean): TextStyle['textAlign'] {
  if (align === 'center') return 'center';
  return (align === 'start') === rtl ? 'right' : 'left';
}

/** Phones swap a text's "left" and "right" in a mirrored layout; browsers do not. */
export function textAlignOf(align: Alignment, rtl: boolean): TextStyle['textAlign'] {
  return inputAlignOf(align, rtl && Platform.OS === 'web');
}
