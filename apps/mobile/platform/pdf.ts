import { PAGE } from '@fob/documents';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import type { Paper } from './paper';

const POINTS_PER_PX = 72 / 96;
const MARGIN = PAGE.marginPx * POINTS_PER_PX;

/** Android takes a page's margins from its CSS, and iOS from here. */
const A4 = {
  width: Math.round(PAGE.widthPx * POINTS_PER_PX),
  height: Math.round(PAGE.heightPx * POINTS_PER_PX),
  margins: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN },
};

/** In the cache, from which other apps may be lent a file. */
function pdfFolder(): Directory {
  return new Directory(Paths.cache, 'documents');
}

/** The shop sees the file's name, so it is the document's and not the random one it is made with. */
export async function makePdf({ html, fileName }: Paper): Promise<File> {
  const { uri } = await printToFileAsync({ html, ...A4 });
  pdfFolder().create({ idempotent: true });
  const named = new File(pdfFolder(), `${fileName}.pdf`);
  await new File(uri).move(named, { overwrite: true });
  return named;
}

/** They hold shops' names and balances, so they go when the user signs out. */
export function deletePdfs(): void {
  const folder = pdfFolder();
  if (folder.exists) folder.delete();
}
