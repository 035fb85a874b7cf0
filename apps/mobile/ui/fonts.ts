import { NotoNaskhArabic_500Medium } from '@expo-google-fonts/noto-naskh-arabic/500Medium';
import { NotoNaskhArabic_700Bold } from '@expo-google-fonts/noto-naskh-arabic/700Bold';
import { NotoNastaliqUrdu_500Medium } from '@expo-google-fonts/noto-nastaliq-urdu/500Medium';
import { NotoNastaliqUrdu_700Bold } from '@expo-google-fonts/noto-nastaliq-urdu/700Bold';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import type { Locale } from '@fob/domain';
import { useEffect, useSyncExternalStore } from 'react';
import { loadFontFiles } from '../platform/font-files';
import type { Script } from './script';

export const FONT_FILES = {
  latin: { regular: Nunito_600SemiBold, bold: Nunito_800ExtraBold },
  nastaliq: { regular: NotoNastaliqUrdu_500Medium, bold: NotoNastaliqUrdu_700Bold },
  naskh: { regular: NotoNaskhArabic_500Medium, bold: NotoNaskhArabic_700Bold },
};

export const LOCALE_SCRIPTS: Record<Locale, Script> = { en: 'latin', ur: 'nastaliq', ar: 'naskh' };

const requests = new Map<Script, Promise<void>>();
const loaded = new Set<Script>();
const listeners = new Set<() => void>();

export function familyOf(script: Script, bold: boolean): string {
  return `${script}-${bold ? 'bold' : 'regular'}`;
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

async function fetchScript(script: Script): Promise<void> {
  const { regular, bold } = FONT_FILES[script];
  try {
    await loadFontFiles({ [familyOf(script, false)]: regular, [familyOf(script, true)]: bold });
  } catch {
    // The system's typeface stands in, and the next text in this script asks again.
    requests.delete(script);
    return;
  }
  loaded.add(script);
  for (const listener of listeners) listener();
}

function loadScript(script: Script): Promise<void> {
  const request = requests.get(script) ?? fetchScript(script);
  requests.set(script, request);
  return request;
}

/** Loads what a language's screens are set in. Any other script loads when a name needs it. */
export async function loadFonts(locale: Locale): Promise<void> {
  await Promise.all([loadScript('latin'), loadScript(LOCALE_SCRIPTS[locale])]);
}

/** The family for a script, or undefined (the system's) until it has loaded. */
export function useFontFamily(script: Script, bold: boolean): string | undefined {
  const ready = useSyncExternalStore(subscribe, () => loaded.has(script));
  useEffect(() => {
    if (!ready) void loadScript(script);
  }, [ready, script]);
  return ready ? familyOf(script, bold) : undefined;
}
