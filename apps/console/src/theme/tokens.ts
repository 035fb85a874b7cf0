import type { Palette as Tokens } from '@fob/documents/palette';

export { DARK, LIGHT } from '@fob/documents/palette';
export type { Tokens };

export const TILE_RADIUS = '14px';
export const PILL_RADIUS = '999px';
/** A round top and a square foot. */
export const ARCH_RADIUS = '999px 999px 0 0';

declare module '@mui/material/styles' {
  interface Palette {
    look: Tokens;
  }
  interface PaletteOptions {
    look?: Tokens;
  }
}
