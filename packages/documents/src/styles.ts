/** A4 at 96 dots to the inch, which is how a browser measures it. */
export const PAGE = { widthPx: 794, heightPx: 1123, marginPx: 48 } as const;

export const STYLES = `
@page { size: A4; margin: ${PAGE.marginPx}px; }
* { box-sizing: border-box; margin: 0; }
body { font: 13px/1.45 Latin, Script, sans-serif; color: #0d1a44; background: #fff;
  -webkit-print-color-adjust: exact; print-color-adjust: exact; font-synthesis: none; }
@media screen { body { padding: ${PAGE.marginPx}px; } }
:lang(ur) body { line-height: 2.1; }
:lang(ur) header { padding-top: 20px; }
:lang(ar) body { font-size: 14px; line-height: 1.7; }
h1, h2, b, th, .strong { font-weight: 800; }
small, th, dt { color: #4a5781; }
small { display: block; font-size: 11px; }
bdi { overflow-wrap: anywhere; }
.figure, .figure bdi { white-space: nowrap; font-variant-numeric: tabular-nums; }
header { display: flex; gap: 20px; padding-bottom: 16px; border-bottom: 3px solid #1238a8; }
header img { max-width: 110px; max-height: 80px; object-fit: contain; }
header .issuer { flex: 1; }
header .title { text-align: end; }
h1 { font-size: 24px; color: #1238a8; }
h2 { font-size: 18px; }
.number { font-size: 16px; }
.mark { display: inline-block; margin: 6px 2px 0; padding: 1px 12px; border: 2px solid #b3261e;
  border-radius: 6px; color: #b3261e; font-weight: 800; font-size: 16px; }
.parties, footer { display: flex; gap: 32px; padding: 18px 0; break-inside: avoid; }
.parties > div, footer > div:first-child { flex: 1; min-width: 0; }
.parties > dl, footer > dl { flex: none; width: 300px; }
dl div { display: flex; justify-content: space-between; align-items: baseline; gap: 16px; padding: 2px 8px; }
dd { text-align: end; }
dd small { display: inline; margin-inline-start: 6px; }
dl .strong { margin-top: 6px; padding: 8px; border-radius: 8px; background: #eaf1fd; font-size: 17px; }
dl .strong dt { color: inherit; }
footer p { padding-bottom: 6px; white-space: pre-line; }
footer svg { width: 140px; height: 140px; }
table { width: 100%; border-collapse: collapse; }
tr { break-inside: avoid; }
th, td { padding: 6px 8px; text-align: start; vertical-align: baseline; }
th { background: #eaf1fd; font-size: 12px; white-space: nowrap; }
td { border-bottom: 1px solid #c9d6f0; }
td.words { width: 100%; }
.words ~ .figure { text-align: end; }
`;
