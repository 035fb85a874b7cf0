import Box from '@mui/material/Box';
import type { ReactElement, ReactNode } from 'react';
import { ARCH_RADIUS } from '../theme/tokens';

interface ArchProps {
  widthPx: number;
  filled?: boolean;
  children: ReactNode;
}

/** The product's one motif, holding an icon or a number. */
export function Arch({ widthPx, filled = false, children }: ArchProps): ReactElement {
  return (
    <Box
      sx={{
        flex: 'none',
        display: 'grid',
        placeItems: 'center',
        minWidth: widthPx,
        height: widthPx * 1.125,
        pt: `${widthPx / 8}px`,
        borderRadius: ARCH_RADIUS,
        bgcolor: filled ? 'primary.main' : 'look.glaze',
        color: filled ? 'primary.contrastText' : 'primary.main',
        fontWeight: 800,
        lineHeight: 1,
        '& svg': { fontSize: widthPx / 2 },
      }}
    >
      {children}
    </Box>
  );
}
