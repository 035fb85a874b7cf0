import type { RaThemeOptions } from 'react-admin';
import { PILL_RADIUS, TILE_RADIUS, type Tokens } from './tokens';

type Components = NonNullable<RaThemeOptions['components']>;

function surfaces(look: Tokens): Components {
  const tile = { border: `1px solid ${look.line}`, borderRadius: TILE_RADIUS };
  const tinted = (severity: string, color: string, backgroundColor: string): object => ({
    props: { severity },
    style: { color, backgroundColor, '& .MuiAlert-icon': { color } },
  });
  return {
    MuiPaper: { styleOverrides: { root: { boxShadow: 'none', backgroundImage: 'none' } } },
    MuiCard: { styleOverrides: { root: tile } },
    MuiPopover: { styleOverrides: { paper: tile } },
    MuiAutocomplete: {
      styleOverrides: { paper: tile, tag: { ...tile, backgroundColor: look.ground } },
    },
    MuiDialog: { styleOverrides: { paper: { ...tile, borderRadius: '32px 32px 4px 4px' } } },
    MuiDialogTitle: {
      styleOverrides: { root: { fontSize: '1.375rem', padding: '24px 24px 8px' } },
    },
    MuiDialogActions: { styleOverrides: { root: { padding: '8px 24px 24px' } } },
    MuiAlert: {
      styleOverrides: {
        root: {
          borderRadius: TILE_RADIUS,
          alignItems: 'center',
          variants: [
            tinted('error', look.owes, look.owesGround),
            tinted('warning', look.waiting, look.waitingGround),
            tinted('success', look.good, look.goodGround),
            tinted('info', look.ink, look.glaze),
          ],
        },
      },
    },
    MuiSnackbarContent: { styleOverrides: { root: { borderRadius: TILE_RADIUS } } },
    MuiLinearProgress: {
      styleOverrides: {
        root: { height: 8, borderRadius: PILL_RADIUS, backgroundColor: look.glaze },
        bar: { backgroundColor: look.turquoise },
      },
    },
  };
}

function controls(look: Tokens, lineHeight: number): Components {
  // Nastaliq stands high on its line, and would rise out of a pill.
  const top = lineHeight > 2 ? 5 : 0;
  return {
    MuiButton: {
      defaultProps: { disableElevation: true },
      styleOverrides: {
        root: {
          borderRadius: PILL_RADIUS,
          minHeight: 40,
          padding: `${top}px 16px 0`,
          whiteSpace: 'nowrap',
        },
        sizeSmall: { minHeight: 34, padding: `${top}px 12px 0` },
        contained: { minWidth: 96 },
        startIcon: { marginTop: -top },
      },
    },
    MuiButtonBase: {
      styleOverrides: {
        root: { '&.Mui-focusVisible': { outline: '2px solid currentColor', outlineOffset: 1 } },
      },
    },
    MuiChip: { styleOverrides: { root: { fontWeight: 700 }, label: { overflow: 'visible' } } },
    MuiTab: { styleOverrides: { root: { minHeight: 44 } } },
    MuiTabs: {
      styleOverrides: {
        root: { minHeight: 44, borderBottom: `1px solid ${look.line}` },
        indicator: { height: 4, borderRadius: '4px 4px 0 0', backgroundColor: look.turquoise },
      },
    },
  };
}

/** Labels stand above their fields: Nastaliq is too tall to float inside one. */
function fields(look: Tokens, lineHeight: number): Components {
  return {
    MuiTextField: { defaultProps: { variant: 'outlined', size: 'small', fullWidth: true } },
    MuiFormControl: { defaultProps: { variant: 'outlined', size: 'small', fullWidth: true } },
    MuiInputLabel: {
      defaultProps: { shrink: true },
      styleOverrides: {
        root: {
          position: 'static',
          transform: 'none',
          maxWidth: '100%',
          overflow: 'visible',
          whiteSpace: 'normal',
          marginBottom: 4,
          fontSize: '0.8125rem',
          fontWeight: 700,
          lineHeight,
        },
      },
    },
    MuiOutlinedInput: {
      styleOverrides: {
        root: { borderRadius: TILE_RADIUS, backgroundColor: look.glaze, lineHeight },
        // Each text runs in its own direction, but all start at the page's side.
        input: { height: 'auto', textAlign: 'left', unicodeBidi: 'plaintext' },
        notchedOutline: { top: 0, borderColor: look.line, '& legend': { display: 'none' } },
      },
    },
    MuiSelect: { styleOverrides: { select: { minHeight: 0 } } },
    MuiFormHelperText: { styleOverrides: { root: { margin: '2px 4px 4px' } } },
  };
}

function tables(look: Tokens, lineHeight: number): Components {
  return {
    MuiTableCell: {
      styleOverrides: {
        root: { borderColor: look.line, fontVariantNumeric: 'tabular-nums' },
        sizeSmall: { padding: '8px 12px' },
        head: {
          color: look.inkSoft,
          fontSize: '0.8125rem',
          fontWeight: 800,
          lineHeight,
          whiteSpace: 'nowrap',
        },
      },
    },
    MuiTableRow: {
      styleOverrides: { root: { '&.MuiTableRow-hover:hover': { backgroundColor: look.glaze } } },
    },
  };
}

export function componentStyles(look: Tokens, lineHeight: number): Components {
  return {
    ...surfaces(look),
    ...controls(look, lineHeight),
    ...fields(look, lineHeight),
    ...tables(look, lineHeight),
  };
}
