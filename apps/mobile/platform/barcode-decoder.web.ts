import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

const overrides = { locateFile: (): string => decoderUrl };

/** Points expo-camera's decoder at our own copy. It would otherwise fetch one from a CDN. */
export async function prepareDecoder(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides });
}
