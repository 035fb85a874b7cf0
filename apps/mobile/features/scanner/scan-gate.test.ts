import { createScanGate } from './scan-gate';

function passed(frames: [code: string, atMs: number][]) {
  const gate = createScanGate();
  return frames.filter(([code, at]) => gate(code, at)).map(([code]) => code);
}

const held = (code: string, fromMs: number, everyMs = 33) =>
  Array.from({ length: 30 }, (_, frame): [string, number] => [code, fromMs + frame * everyMs]);

test('T4: a barcode held for 30 frames counts once, and once more after 2 s out of view', () => {
  expect(passed([...held('A', 0), ...held('A', 3000)])).toEqual(['A', 'A']);
});

test('a slow camera does not count a held barcode twice', () => {
  expect(passed(held('A', 0, 500))).toEqual(['A']);
});

test('two barcodes in view together count once each', () => {
  const frames = [...held('A', 0), ...held('B', 10)].sort((a, b) => a[1] - b[1]);
  expect(passed(frames)).toEqual(['A', 'B']);
});

test('a barcode read now with 12 digits and now with 13 is one barcode', () => {
  expect(
    passed([
      ['036602301467', 0],
      ['0036602301467', 33],
    ]),
  ).toHaveLength(1);
});
