import type { Locale } from '@fob/domain';
import { appLinks, emailField, form, page, passwordField } from './layout';
import { html } from './markup';
import { WORDS } from './words';

interface SignInForm {
  email: string;
  forConsole: boolean;
  /** Why the last try failed. */
  message?: string;
}

export function signInPage(locale: Locale, { email, forConsole, message }: SignInForm): string {
  const words = WORDS[locale];
  const lead = message
    ? html`<p class="alert" role="alert">${message}</p>`
    : html`<p>${forConsole ? words.signInToConsole : words.signInToPhone}</p>`;
  const fields = [emailField(locale, email), passwordField(locale, 'current')];
  return page(
    locale,
    words.signIn,
    html`${lead}${form(words.signIn, ...fields)}<small>${words.forgot}</small>`,
  );
}

/** `cause` is the provider's own, in English, for whoever is setting up a client. */
export function signInFailedPage(locale: Locale, cause?: string): string {
  const { signInFailed, signInExpired } = WORDS[locale];
  const content = html`<p>${signInExpired}</p>
    ${cause && html`<small lang="en" dir="ltr">${cause}</small>`}
    ${appLinks(locale, { withConsole: true })}`;
  return page(locale, signInFailed, content, { final: true });
}
