import { COUNTRIES, type Locale } from '@fob/domain';
import type { Founding } from '../../new-company';
import { appLinks, emailField, field, form, page, passwordField } from './layout';
import { html, type Markup } from './markup';
import { WORDS } from './words';

export function setPasswordPage(locale: Locale, email: string, fault?: string): string {
  const { setPassword, savePassword } = WORDS[locale];
  const fields = [emailField(locale, email, { fixed: true }), passwordField(locale, 'new', fault)];
  return page(locale, setPassword, form(savePassword, ...fields));
}

export type FirstRunFaults = Partial<Record<keyof Founding | 'password', string>>;

function countryOptions(locale: Locale, chosen: string): Markup[] {
  const names = new Intl.DisplayNames(locale, { type: 'region' });
  return Object.entries(COUNTRIES).map(
    ([code, { currency }]) =>
      html`<option value="${code}" ${code === chosen && html`selected`}>
        ${names.of(code)} (${currency})
      </option>`,
  );
}

export function firstRunPage(
  locale: Locale,
  typed: Partial<Founding> = {},
  faults: FirstRunFaults = {},
): string {
  const words = WORDS[locale];
  const nameField = (name: 'company' | 'name', label: string, autocomplete: string): Markup =>
    field(
      { name, label, fault: faults[name] },
      (ties) => html`<input ${ties} value="${typed[name]}" autocomplete="${autocomplete}" />`,
    );
  const fields = [
    nameField('company', words.companyName, 'organization'),
    field(
      { name: 'country', label: words.country, hint: words.countryHint, fault: faults.country },
      (ties) =>
        html`<select ${ties}>
          ${countryOptions(locale, typed.country ?? '')}
        </select>`,
    ),
    nameField('name', words.yourName, 'name'),
    emailField(locale, typed.email ?? '', { fault: faults.email }),
    passwordField(locale, 'new', faults.password),
  ];
  return page(
    locale,
    words.firstRun,
    html`<p>${words.firstRunWhy}</p>
      ${form(words.createCompany, ...fields)}`,
  );
}

export function setupDonePage(locale: Locale, title: string, isAdmin: boolean): string {
  const content = html`<p>${WORDS[locale].signInNow}</p>
    ${appLinks(locale, { withConsole: isAdmin })}`;
  return page(locale, title, content, { final: true });
}

export function deadLinkPage(locale: Locale): string {
  const { linkDead, linkDeadWhy } = WORDS[locale];
  return page(locale, linkDead, html`<p>${linkDeadWhy}</p>`);
}
