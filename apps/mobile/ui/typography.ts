import { Platform, type TextStyle } from 'react-native';
import type { Script } from './script';

export const TEXT_SIZES = { caption: 13, body: 16, row: 18, title: 22, headline: 32 } as const;
export type TextSize = keyof typeof TEXT_SIZES;

/**
 * Nastaliq's thin strokes need a size more than Latin captions have. Its words hang on a slope, on
 * a line twice as tall, and their tails need room under the last line.
 */
const METRICS: Record<Script, { smallest: number; leading: number; tail: number }> = {
  latin: { smallest: 13, leading: 1.32, tail: 0 },
  naskh: { smallest: 14, leading: 1.55, tail: 0 },
  nastaliq: { smallest: 14, leading: 1.9, tail: 0.3 },
};

export function textMetrics(size: TextSize, script: Script): TextStyle {
  const { smallest, leading, tail } = METRICS[script];
  const fontSize = Math.max(smallest, TEXT_SIZES[size]);
  return {
    fontSize,
    lineHeight: Math.round(fontSize * leading),
    paddingBottom: Math.round(fontSize * tail),
  };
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
