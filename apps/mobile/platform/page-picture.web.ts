import { PAGE } from '@fob/documents';

/** The side of a font's probe. Probes lie in the page's top margin, which no sheet shows. */
const PROBE_PX = PAGE.marginPx;
const FONT_WAIT = { tries: 200, pauseMs: 50 };

/** One letter in each font, side by side. Returns how many there are. */
function addFontProbes(page: Document): number {
  const fonts = [...page.fonts];
  fonts.forEach(({ family, weight }, index) => {
    const probe = page.body.appendChild(page.createElement('div'));
    probe.textContent = family.includes('Latin') ? 'M' : '\u0645';
    probe.style.cssText = `position:absolute;top:0;left:${index * PROBE_PX}px;width:${PROBE_PX}px;height:${PROBE_PX}px;overflow:hidden;text-align:center;font:${weight} 24px/${PROBE_PX}px ${family}`;
  });
  return fonts.length;
}

function showsProbes(picture: HTMLImageElement, count: number): boolean {
  const canvas = document.createElement('canvas');
  canvas.width = PAGE.widthPx;
  canvas.height = PROBE_PX;
  const pen = canvas.getContext('2d', { willReadFrequently: true });
  if (!pen) throw new Error('The page could not be drawn');
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, canvas.width, canvas.height);
  pen.drawImage(picture, 0, 0);
  const isInked = (index: number): boolean =>
    pen.getImageData(index * PROBE_PX, 0, PROBE_PX, PROBE_PX).data.some((level) => level < 128);
  return [...Array(count).keys()].every(isInked);
}

/**
 * The page as an image, in which the browser itself shapes the Urdu and Arabic. An image counts as
 * decoded before its fonts are, and until then its text is blank, so this waits for each to show.
 */
export async function pictureOf(page: Document): Promise<HTMLImageElement> {
  const probes = addFontProbes(page);
  const xhtml = new XMLSerializer().serializeToString(page.documentElement);
  const size = `width="${PAGE.widthPx}" height="${page.documentElement.scrollHeight}"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${size}><foreignObject ${size}>${xhtml}</foreignObject></svg>`;
  const picture = new Image();
  picture.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await picture.decode();
  for (let tries = 0; tries < FONT_WAIT.tries; tries++) {
    if (showsProbes(picture, probes)) return picture;
    await new Promise((resolve) => setTimeout(resolve, FONT_WAIT.pauseMs));
  }
  throw new Error('The document’s fonts did not load');
}
