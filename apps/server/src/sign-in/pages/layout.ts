import { type Locale, LOCALES } from '@fob/domain';
import { html, type Markup } from './markup';
import { WORDS } from './words';

function languageLinks(current: Locale): Markup {
  const links = LOCALES.map(
    (locale) =>
      html`<a
        href="?lang=${locale}"
        lang="${locale}"
        ${locale === current && html`aria-current="true"`}
        >${WORDS[locale].language}</a
      >`,
  );
  return html`<nav aria-label="${WORDS[current].languages}">${links}</nav>`;
}

/** A page that answers a form has no language links, since its address no longer leads to it. */
export function page(
  locale: Locale,
  title: string,
  content: Markup,
  { final = false } = {},
): string {
  const { product } = WORDS[locale];
  return html`<!doctype html>
    <html lang="${locale}" dir="${locale === 'en' ? 'ltr' : 'rtl'}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="theme-color" content="#1238A8" />
        <meta name="robots" content="noindex" />
        <title>${title} · ${product}</title>
        <link rel="icon" href="/assets/emblem.svg" />
        <link rel="stylesheet" href="/assets/hosted.css" />
        <script type="module" src="/assets/hosted.js"></script>
      </head>
      <body>
        <header><img src="/assets/emblem.svg" alt="" width="30" height="35" />${product}</header>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
        ${!final && languageLinks(locale)}
      </body>
    </html>`.text;
}

interface Field {
  name: string;
  label: string;
  hint?: string;
  fault?: string;
}

/** `control` is given the attributes that tie it to its label, hint and fault. */
export function field(
  { name, label, hint, fault }: Field,
  control: (ties: Markup) => Markup,
): Markup {
  const note = fault ?? hint;
  const ties = html`id="${name}" name="${name}" required
  ${note && html`aria-describedby="${name}-note"`} ${fault && html`aria-invalid="true"`}`;
  return html`<div>
    <label for="${name}">${label}</label>
    ${control(ties)}
    ${note && html`<small id="${name}-note" ${fault && html`class="fault" role="alert"`}>${note}</small>`}
  </div>`;
}

/** A text field, since browsers refuse some addresses that an account may have. */
export function emailField(
  locale: Locale,
  value: string,
  options: { fault?: string; fixed?: boolean } = {},
): Markup {
  return field(
    { name: 'email', label: WORDS[locale].email, fault: options.fault },
    (ties) =>
      html`<input
        ${ties}
        value="${value}"
        dir="ltr"
        inputmode="email"
        autocomplete="username"
        autocapitalize="none"
        spellcheck="false"
        ${options.fixed && html`readonly`}
      />`,
  );
}

export function passwordField(locale: Locale, use: 'current' | 'new', fault?: string): Markup {
  const { password, passwordHint, show, hide } = WORDS[locale];
  return field(
    { name: 'password', label: password, hint: use === 'new' ? passwordHint : undefined, fault },
    (ties) =>
      html`<div class="secret">
        <input
          ${ties}
          type="password"
          dir="ltr"
          autocomplete="${use}-password"
          autocapitalize="none"
          spellcheck="false"
        />
        <button type="button" class="reveal" data-show="${show}" data-hide="${hide}" hidden>
          ${show}
        </button>
      </div>`,
  );
}

/** Posts back to the page's own address. */
export function form(action: string, ...fields: Markup[]): Markup {
  return html`<form method="post">
    ${fields}<button type="submit" class="action">${action}</button>
  </form>`;
}

export function appLinks(locale: Locale, { withConsole }: { withConsole: boolean }): Markup {
  const { openApp, openConsole } = WORDS[locale];
  return html`${withConsole && html`<a class="action" href="/office/">${openConsole}</a>`}<a
      class="action"
      href="/app/"
      >${openApp}</a
    >`;
}
