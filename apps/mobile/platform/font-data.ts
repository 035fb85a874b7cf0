import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** A bundled font as a `data:` URL. iOS prints no local file that a page names. */
export async function fontDataUrl(font: number): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(font).downloadAsync();
  return `data:font/ttf;base64,${await new File(localUri ?? uri).base64()}`;
}
