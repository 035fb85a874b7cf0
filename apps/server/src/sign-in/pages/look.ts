/** Each font file of the hosted pages, by its name under `/assets/`, as a package path. */
export const FONT_FILES: Record<string, string> = {
  'latin.woff2': '@fontsource-variable/nunito/files/nunito-latin-wght-normal.woff2',
  'urdu.woff2':
    '@fontsource-variable/noto-nastaliq-urdu/files/noto-nastaliq-urdu-arabic-wght-normal.woff2',
  'arabic.woff2':
    '@fontsource-variable/noto-naskh-arabic/files/noto-naskh-arabic-arabic-wght-normal.woff2',
};

const STAR =
  'M8 1l2.05 2.05h2.9v2.9L15 8l-2.05 2.05v2.9h-2.9L8 15l-2.05-2.05h-2.9v-2.9L1 8l2.05-2.05v-2.9h2.9z';

export const FRIEZE = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 28 16" fill="#2CC5C9"><path d="${STAR}"/><path d="M22 5l3 3-3 3-3-3z"/></svg>`;

export const EMBLEM = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 28"><path d="M0 28V12a12 12 0 0 1 24 0v16z" fill="#fff"/><path d="${STAR}" transform="translate(4 6)" fill="#1238A8"/><circle cx="12" cy="14" r="2.6" fill="#2CC5C9"/></svg>`;

/** The pages work without it. */
export const SCRIPT = `
for (const button of document.querySelectorAll('button.reveal')) {
  const input = button.previousElementSibling;
  button.hidden = false;
  button.addEventListener('click', () => {
    const reveal = input.type === 'password';
    input.type = reveal ? 'text' : 'password';
    button.textContent = reveal ? button.dataset.hide : button.dataset.show;
  });
}
// A second tap would send the form again, after the first has used up the page.
let sentAt = 0;
addEventListener('submit', (event) => {
  if (Date.now() - sentAt < 5000) event.preventDefault();
  else sentAt = Date.now();
});
`;

export const STYLE = `
@font-face { font-family: Nunito; font-weight: 200 1000; font-display: swap; src: url(latin.woff2); }
@font-face { font-family: Nastaliq; font-weight: 400 700; font-display: swap; src: url(urdu.woff2); unicode-range: U+600-6FF, U+750-77F, U+FB50-FDFF, U+FE70-FEFF; }
@font-face { font-family: Naskh; font-weight: 400 700; font-display: swap; src: url(arabic.woff2); unicode-range: U+600-6FF, U+750-77F, U+FB50-FDFF, U+FE70-FEFF; }
:root {
  color-scheme: light dark;
  --ground: #fff; --glaze: #eaf1fd; --line: #c9d6f0; --ink: #0d1a44; --ink-soft: #4a5781;
  --cobalt: #1238a8; --on-cobalt: #fff; --header: #1238a8; --owes: #b3261e; --owes-ground: #fdecea;
}
@media (prefers-color-scheme: dark) {
  :root {
    --ground: #0a1230; --glaze: #16224d; --line: #2d3c73; --ink: #f1f5ff; --ink-soft: #aebbe3;
    --cobalt: #9db8ff; --on-cobalt: #0a1230; --header: #12286f; --owes: #ffb4ab; --owes-ground: #4d1714;
  }
}
* { box-sizing: border-box; margin: 0; }
body { background: var(--ground); color: var(--ink); font: 600 1rem/1.4 Nunito, system-ui, sans-serif; overflow-wrap: anywhere; }
body:lang(ur) { font-family: Nunito, Nastaliq, system-ui, sans-serif; font-weight: 500; line-height: 2.1; }
body:lang(ar) { font-family: Nunito, Naskh, system-ui, sans-serif; font-size: 1.0625rem; line-height: 1.6; }
header {
  display: flex; gap: 12px; align-items: center; justify-content: center; padding: 16px 16px 36px;
  background: var(--header) url(frieze.svg) center bottom 5px / 21px 12px repeat-x;
  color: #fff; font-size: 1.125rem; font-weight: 800;
}
main, nav { max-width: 26rem; margin-inline: auto; padding: 16px; }
main, form { display: grid; grid-template-columns: minmax(0, 1fr); gap: 16px; }
h1 { font-size: 1.375rem; font-weight: 800; }
p, small { color: var(--ink-soft); }
small { display: block; margin-top: 4px; font-size: 0.8125rem; }
label { display: block; margin-bottom: 4px; }
input, select, button, .action { font: inherit; }
input, select {
  width: 100%; height: 52px; padding: 0 16px; border: 1px solid var(--ink-soft); border-radius: 14px;
  background: var(--glaze); color: inherit;
}
select {
  appearance: none; background-repeat: no-repeat; background-size: 6px 6px;
  background-image: linear-gradient(45deg, transparent 50%, currentColor 50%), linear-gradient(135deg, currentColor 50%, transparent 50%);
  background-position: right 22px center, right 16px center;
}
[dir='rtl'] select { background-position: left 16px center, left 22px center; }
input[aria-invalid='true'] { border: 2px solid var(--owes); }
input[readonly] { border-color: var(--line); background: none; }
:focus-visible { outline: 3px solid var(--cobalt); outline-offset: 1px; }
.secret { position: relative; }
.secret input { padding-right: 88px; }
.reveal { position: absolute; inset: 0 0 0 auto; min-width: 80px; border: 0; border-radius: 14px; background: none; color: var(--cobalt); cursor: pointer; }
.action {
  display: grid; place-items: center; min-height: 56px; padding: 4px 24px; border: 2px solid var(--cobalt); border-radius: 28px;
  background: var(--cobalt); color: var(--on-cobalt); font-size: 1.125rem; font-weight: 800; text-decoration: none; cursor: pointer;
}
.action + .action { background: none; color: var(--cobalt); }
.action:lang(ur) { padding-top: 18px; }
h1:lang(ur) { padding-top: 12px; }
.action:active { opacity: 0.8; }
.alert { padding: 12px 16px; border-radius: 14px; background: var(--owes-ground); }
.alert, .fault { color: var(--owes); }
nav { display: flex; flex-wrap: wrap; justify-content: center; gap: 8px; padding-top: 0; line-height: 1; }
nav a { display: grid; place-items: center; min-height: 48px; padding: 0 16px; border-radius: 24px; color: var(--cobalt); text-decoration: none; }
nav a[aria-current] { background: var(--glaze); color: var(--ink); }
@media (min-width: 600px) and (min-height: 700px) {
  header { flex-direction: column; padding: 48px 16px 56px; font-size: 1.375rem; }
  header img { width: 60px; height: 70px; }
  main { padding-top: 40px; }
}
`;
