import { Asset } from 'expo-asset';
import { fromByteArray } from 'base64-js';

/** A page that is drawn as an image can load nothing, so its fonts must be inside it. */
export async function fontDataUrl(font: number): Promise<string> {
  const response = await fetch(Asset.fromModule(font).uri);
  if (!response.ok) throw new Error(`A font could not be loaded (${response.status})`);
  return `data:font/ttf;base64,${fromByteArray(new Uint8Array(await response.arrayBuffer()))}`;
}
