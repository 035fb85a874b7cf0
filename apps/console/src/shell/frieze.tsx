import Box from '@mui/material/Box';
import { useId, type ReactElement } from 'react';

export const FRIEZE_HEIGHT_PX = 14;

/** A band of eight-pointed stars, each two crossed squares, with a diamond between them. */
export function Frieze(): ReactElement {
  const id = useId();
  return (
    <Box
      component="svg"
      aria-hidden
      sx={{ display: 'block', width: '100%', height: FRIEZE_HEIGHT_PX, color: 'look.turquoise' }}
    >
      <pattern id={id} width="22" height={FRIEZE_HEIGHT_PX} patternUnits="userSpaceOnUse">
        <path
          d="M2.5 2.5h7v7h-7z M6 1l5 5-5 5-5-5z M17 3.5l2.5 2.5-2.5 2.5-2.5-2.5z"
          fill="currentColor"
        />
      </pattern>
      <rect width="100%" height="100%" fill={`url(#${id})`} />
    </Box>
  );
}
