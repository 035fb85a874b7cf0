/** A horizontal band of a document that is laid out as one long page. */
export interface Band {
  top: number;
  bottom: number;
}

/**
 * Deals a document's blocks, which follow one another from the top, out to pages that are `height`
 * tall. A page that starts with a row of the table gets the table's heading again.
 */
export function breakIntoPages(
  blocks: (Band & { isRow: boolean })[],
  heading: Band | undefined,
  height: number,
): Band[][] {
  const pages: Band[][] = [];
  let room = -1;
  for (const { top, bottom, isRow } of blocks) {
    if (bottom - top > room) {
      const repeated = isRow && heading ? [heading] : [];
      pages.push(repeated);
      room = height - (repeated[0] ? repeated[0].bottom - repeated[0].top : 0);
    }
    pages.at(-1)?.push({ top, bottom });
    room -= bottom - top;
  }
  return pages;
}
