import { writeFile } from 'node:fs/promises';

const WIDTH = 320;
const HEIGHT = 240;
const MODULE_PX = 2;
const FRAMES_PER_SECOND = 4;
const [BLACK, WHITE, NO_COLOUR] = [16, 235, 128];

const ODD = '0001101 0011001 0010011 0111101 0100011 0110001 0101111 0111011 0110111 0001011';
const PARITIES = 'OOOOOO OOEOEE OOEEOE OOEEEO OEOOEE OEEOOE OEEEOO OEOEOE OEOEEO OEEOEO';

/** The 95 modules of an EAN-13 symbol, 1 being a bar. */
function ean13(code: string): string {
  const [first = 0, ...digits] = [...code].map(Number);
  const odd = (digit: number) => ODD.split(' ')[digit]!;
  const right = (digit: number) => odd(digit).replace(/./g, (bit) => (bit === '0' ? '1' : '0'));
  const even = (digit: number) => [...right(digit)].reverse().join('');
  const parity = PARITIES.split(' ')[first]!;
  const left = digits.slice(0, 6).map((digit, i) => (parity[i] === 'O' ? odd : even)(digit));
  return `101${left.join('')}01010${digits.slice(6).map(right).join('')}101`;
}

function frameOf(code: string | null): Buffer {
  const bars = [...(code ? ean13(code) : '')];
  const line = Buffer.alloc(WIDTH, WHITE);
  const margin = (WIDTH - bars.length * MODULE_PX) / 2;
  bars.forEach((bar, i) => {
    if (bar === '1') line.fill(BLACK, margin + i * MODULE_PX, margin + (i + 1) * MODULE_PX);
  });
  const brightness = Buffer.alloc(WIDTH * HEIGHT, line);
  const colour = Buffer.alloc((WIDTH * HEIGHT) / 2, NO_COLOUR);
  return Buffer.concat([Buffer.from('FRAME\n'), brightness, colour]);
}

export type Scene = [ean13: string | null, seconds: number];

/** Writes a y4m film for Chromium's fake camera, which reads it on opening and plays it in a loop. */
export function writeBarcodeFilm(path: string, scenes: Scene[]): Promise<void> {
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F${FRAMES_PER_SECOND}:1 Ip A1:1 C420jpeg\n`;
  const frames = scenes.flatMap(([code, seconds]) =>
    Array<Buffer>(seconds * FRAMES_PER_SECOND).fill(frameOf(code)),
  );
  return writeFile(path, [Buffer.from(header), ...frames]);
}
