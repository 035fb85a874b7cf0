import { barcodeKey, type EpochMs } from '@fob/domain';

/** Longer than the camera's slowest repeat of a code in view, with room for a missed frame. */
const OUT_OF_VIEW_MS = 1200;

/**
 * A camera reports a barcode on every frame that shows it. The gate lets a code through once, and
 * again only after it has been out of view. Each code is timed apart, as two may be in view at once.
 */
export function createScanGate(): (code: string, now: EpochMs) => boolean {
  const lastSeen = new Map<string, EpochMs>();
  return (code, now) => {
    const key = barcodeKey(code);
    const before = lastSeen.get(key);
    lastSeen.set(key, now);
    return before === undefined || now - before > OUT_OF_VIEW_MS;
  };
}
