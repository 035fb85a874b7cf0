/** Phones decode barcodes themselves, so there is nothing to load. */
export async function prepareDecoder(): Promise<void> {}
