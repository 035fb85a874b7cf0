import {
  type DocumentFont,
  documentHtml,
  documentSummary,
  type TradeDocument,
} from '@fob/documents';
import { fontDataUrl } from '../../platform/font-data';
import type { Paper } from '../../platform/paper';
import { FONT_FILES } from '../../ui/fonts';
import { type Script, scriptOf } from '../../ui/script';

async function embed(script: Script): Promise<DocumentFont[]> {
  const family = script === 'latin' ? 'Latin' : 'Script';
  const { regular, bold } = FONT_FILES[script];
  return [
    { family, weight: 400, url: await fontDataUrl(regular) },
    { family, weight: 800, url: await fontDataUrl(bold) },
  ];
}

/** A document with its fonts inside it: the Latin ones, and a second script's only if it has one. */
export async function paperOf(document: TradeDocument): Promise<Paper> {
  const { title, number, shop, fileName, locale } = document;
  const scripts = new Set<Script>(['latin', scriptOf(JSON.stringify(document), locale)]);
  const fonts = (await Promise.all([...scripts].map(embed))).flat();
  return {
    html: documentHtml(document, fonts),
    fileName,
    subject: `${title} ${number || shop.name}`,
    summary: documentSummary(document),
  };
}
