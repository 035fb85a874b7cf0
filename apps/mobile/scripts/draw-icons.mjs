// Draws the app's icons: a tick in a Multani star. Run it after changing them.
import { chromium } from '@playwright/test';
import { fileURLToPath } from 'node:url';

const COBALT = '#1238A8';
const TURQUOISE = '#2CC5C9';
const WHITE = '#FFFFFF';

function star(x, y, radius) {
  const points = Array.from({ length: 16 }, (_, index) => {
    const reach = index % 2 === 0 ? radius : radius * 0.765;
    const angle = (index * Math.PI) / 8;
    return `${x + reach * Math.sin(angle)} ${y - reach * Math.cos(angle)}`;
  });
  return `M${points.join('L')}Z`;
}

const TICK = 'M39.5 50.5l3.4-3.4 4.6 4.6 10-10 3.4 3.4L47.5 58.5Z';

/** On a square of 100. At scale 1 it stays inside the circle that Android's masks spare. */
function mark({ scale, plain = false }) {
  const rim = `<path d="${star(50, 50, 30)} ${star(50, 50, 25)}" fill="${plain ? WHITE : TURQUOISE}"/>`;
  const face = `<path d="${star(50, 50, 22)} ${TICK}" fill="${WHITE}"/>`;
  const transform = `translate(50 50) scale(${scale}) translate(-50 -50)`;
  return `<g fill-rule="evenodd" transform="${transform}">${rim}${face}</g>`;
}

const tile = (scale) => `<rect width="100" height="100" fill="${COBALT}"/>${mark({ scale })}`;

const PICTURES = [
  { path: 'assets/icon.png', sizePx: 1024, drawing: tile(1.35) },
  { path: 'assets/mark.png', sizePx: 1024, drawing: mark({ scale: 1 }) },
  { path: 'assets/mark-plain.png', sizePx: 1024, drawing: mark({ scale: 1, plain: true }) },
  { path: 'public/icon-192.png', sizePx: 192, drawing: tile(1.3) },
  { path: 'public/icon-512.png', sizePx: 512, drawing: tile(1.3) },
];

const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
for (const { path, sizePx, drawing } of PICTURES) {
  const page = await browser.newPage({ viewport: { width: sizePx, height: sizePx } });
  await page.setContent(
    `<body style="margin:0"><svg viewBox="0 0 100 100" display="block">${drawing}</svg></body>`,
  );
  const file = fileURLToPath(new URL(`../${path}`, import.meta.url));
  await page.screenshot({ path: file, omitBackground: true });
}
await browser.close();
