import Box from '@mui/material/Box';
import Typography from '@mui/material/Typography';
import type { ReactElement, ReactNode } from 'react';
import { TILE_RADIUS } from '../theme/tokens';

/** Headline figures, as many to a row as fit. */
export function Tiles({ children }: { children: ReactNode }): ReactElement {
  const gridTemplateColumns = 'repeat(auto-fit, minmax(min(150px, 100%), 1fr))';
  return <Box sx={{ display: 'grid', gridTemplateColumns, gap: 1.5, mb: 3 }}>{children}</Box>;
}

interface TileProps {
  label: string;
  detail?: ReactNode;
  children: ReactNode;
}

export function Tile({ label, detail, children }: TileProps): ReactElement {
  const soft = { color: 'text.secondary' };
  return (
    <Box
      role="group"
      aria-label={label}
      sx={{ bgcolor: 'look.glaze', borderRadius: TILE_RADIUS, px: 2, py: 1.5 }}
    >
      <Typography variant="body2" sx={soft}>
        {label}
      </Typography>
      <Typography component="div" sx={{ fontSize: 18, fontWeight: 800 }}>
        {children}
      </Typography>
      {detail && (
        <Typography variant="caption" component="div" sx={soft}>
          {detail}
        </Typography>
      )}
    </Box>
  );
}

/** A titled part of a page that takes its whole width. */
export function Part({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Box component="section" aria-label={title} sx={{ mb: 3, minWidth: 0 }}>
      <Typography variant="h2" sx={{ mb: 1, breakAfter: 'avoid' }}>
        <bdi>{title}</bdi>
      </Typography>
      {children}
    </Box>
  );
}

/** A second line, under a cell's or a paragraph's own text. */
export function Aside({ children }: { children: ReactNode }): ReactElement {
  return (
    <Typography
      variant="caption"
      component="div"
      sx={{ color: 'text.secondary', overflowWrap: 'anywhere' }}
    >
      <bdi>{children}</bdi>
    </Typography>
  );
}
