import type { TranslationMessages } from 'react-admin';

/** Files each `…/<feature>/strings.xx.ts` under its folder's name, beside react-admin's own. */
export function bundleMessages(
  builtIn: TranslationMessages,
  stringsByPath: Record<string, unknown>,
): TranslationMessages {
  const features = Object.entries(stringsByPath).map(([path, strings]) => [
    path.split('/').at(-2),
    strings,
  ]);
  return { ...builtIn, ...(Object.fromEntries(features) as object) };
}
