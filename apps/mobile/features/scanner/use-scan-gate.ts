import { barcodeKey } from '@fob/domain';
import { useEffect, useState } from 'react';

const TICK_MS = 250;
/** Well over the camera's slowest repeat of a code in view, which is two ticks. */
const OUT_OF_VIEW_TICKS = 5;

/**
 * A camera reports a barcode on every frame that shows it. The gate lets a code through once, and
 * again only after it has been out of view. Each code is timed apart, as two may be in view at once.
 * Time is counted in ticks, so that a slow phone that stalls does not take the pause for an absence.
 */
export function useScanGate(): (code: string) => boolean {
  const [ticksUnseen] = useState(() => new Map<string, number>());
  useEffect(() => {
    const timer = setInterval(() => {
      for (const [key, ticks] of ticksUnseen) {
        if (ticks < OUT_OF_VIEW_TICKS) ticksUnseen.set(key, ticks + 1);
        else ticksUnseen.delete(key);
      }
    }, TICK_MS);
    return () => clearInterval(timer);
  }, [ticksUnseen]);

  return (code) => {
    const key = barcodeKey(code);
    const isNew = !ticksUnseen.has(key);
    ticksUnseen.set(key, 0);
    return isNew;
  };
}
