import { renderHook } from '@testing-library/react-native';
import { useScanGate } from './use-scan-gate';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Shows some codes for 30 frames, and returns those that the gate let through. */
function show(passes: (code: string) => boolean, codes: string[], frameMs = 33) {
  return Array.from({ length: 30 }).flatMap(() => {
    jest.advanceTimersByTime(frameMs);
    return codes.filter(passes);
  });
}

const openGate = () => renderHook(useScanGate).result.current;

test('T4: a barcode held for 30 frames counts once, and once more after 2 s out of view', () => {
  const gate = openGate();
  expect(show(gate, ['A'])).toEqual(['A']);
  jest.advanceTimersByTime(2000);
  expect(show(gate, ['A'])).toEqual(['A']);
});

test('a slow camera that misses every other frame does not count a held barcode twice', () => {
  expect(show(openGate(), ['A'], 1000)).toEqual(['A']);
});

test('a phone that stalls does not count a held barcode twice', () => {
  const gate = openGate();
  show(gate, ['A']);
  jest.setSystemTime(Date.now() + 5000);
  expect(show(gate, ['A'])).toEqual([]);
});

test('two barcodes in view together count once each', () => {
  expect(show(openGate(), ['A', 'B'])).toEqual(['A', 'B']);
});

test('a barcode read now with 12 digits and now with 13 is one barcode', () => {
  expect(show(openGate(), ['036602301467', '0036602301467'])).toHaveLength(1);
});
