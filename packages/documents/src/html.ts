import { isRightToLeft } from '@fob/domain';
import { Markup, markup } from './markup';
import type { Cell, Fact, Party, Total, TradeDocument } from './model';
import { qrPath } from './qr';
import { STYLES } from './styles';

/**
 * A font file, as a `data:` URL to embed it or as the app's own URL. `Latin` is Nunito. `Script` is
 * Nastaliq for an Urdu document, and Naskh for the others, whose names may be in Arabic script too.
 */
export interface DocumentFont {
  family: 'Latin' | 'Script';
  weight: 400 | 800;
  url: string;
}

/** A phone number or a code has no letters to give it a direction, or Latin ones. */
function isolated({ text, figure }: Cell): Markup {
  const code = figure && !/[\u0600-\u06ff]/.test(text);
  return code ? markup`<bdi dir="ltr">${text}</bdi>` : markup`<bdi>${text}</bdi>`;
}

function cell(value: Cell): Markup {
  return markup`${isolated(value)}${value.note && markup`<small><bdi>${value.note}</bdi></small>`}`;
}

function party({ name, lines }: Party): Markup {
  const details = lines.map(
    ({ label, value }) => markup`<p>${label && `${label} `}${cell(value)}</p>`,
  );
  return markup`<h2><bdi>${name}</bdi></h2>${details}`;
}

function facts(rows: (Fact | Total)[]): Markup[] {
  return rows.map(
    (row) =>
      markup`<div class="${'strong' in row && 'strong'}"><dt>${row.label}</dt><dd class="${row.value.figure && 'figure'}">${cell(row.value)}</dd></div>`,
  );
}

function table({ columns, rows }: NonNullable<TradeDocument['table']>): Markup {
  const kind = (index: number): string => (columns[index]?.figure ? 'figure' : 'words');
  const head = columns.map(({ label }, i) => markup`<th class="${kind(i)}">${label}</th>`);
  const body = rows.map(
    (row) =>
      markup`<tr>${row.map((value, i) => markup`<td class="${kind(i)}">${cell(value)}</td>`)}</tr>`,
  );
  return markup`<table><thead><tr>${head}</tr></thead><tbody>${body}</tbody></table>`;
}

function qrCode(text: string): Markup {
  const { size, path } = qrPath(text);
  return markup`<svg xmlns="http://www.w3.org/2000/svg" role="img" aria-label="QR" viewBox="0 0 ${size} ${size}" shape-rendering="crispEdges"><path d="${path}"/></svg>`;
}

function body(document: TradeDocument): Markup {
  const { issuer, number, marks, notes, qr } = document;
  return markup`
<header>
  ${issuer.logo && markup`<img alt="" src="${issuer.logo}"/>`}
  <div class="issuer">${party(issuer)}</div>
  <div class="title">
    <h1>${document.title}</h1>
    <p class="number figure">${isolated({ text: number, figure: true })}</p>
    ${marks.map((mark) => markup`<span class="mark">${mark}</span>`)}
  </div>
</header>
<section class="parties"><div>${party(document.shop)}</div><dl>${facts(document.facts)}</dl></section>
${document.table && table(document.table)}
<footer>
  <div>${notes.map((note) => markup`<p><bdi>${note}</bdi></p>`)}${qr && qrCode(qr)}</div>
  <dl>${facts([...document.totals, ...document.account])}</dl>
</footer>`;
}

function fontFace({ family, weight, url }: DocumentFont): string {
  return `@font-face { font-family: ${family}; font-weight: ${weight}; src: url("${url}"); }`;
}

/** A whole A4 page that needs nothing but its fonts. A long table repeats its heading on each page. */
export function documentHtml(document: TradeDocument, fonts: DocumentFont[]): string {
  const { locale, title, number } = document;
  const styles = new Markup(fonts.map(fontFace).join('\n') + STYLES);
  return markup`<!DOCTYPE html>
<html lang="${locale}" dir="${isRightToLeft(locale) ? 'rtl' : 'ltr'}">
<head><meta charset="utf-8"/><title>${`${title} ${number}`.trim()}</title><style>${styles}</style></head>
<body>${body(document)}</body>
</html>`.text;
}
