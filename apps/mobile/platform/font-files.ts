import { type FontSource, loadAsync } from 'expo-font';

/** Makes bundled font files usable, each under its family name. */
export function loadFontFiles(families: Record<string, FontSource>): Promise<void> {
  return loadAsync(families);
}
