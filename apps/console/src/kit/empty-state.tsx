import Stack from '@mui/material/Stack';
import Typography from '@mui/material/Typography';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { Arch } from './arch';

export interface EmptyStateProps {
  icon: ComponentType;
  title: string;
  /** What to do next. */
  hint: string;
  /** The buttons that do it. */
  children?: ReactNode;
}

export function EmptyState({ icon: Icon, title, hint, children }: EmptyStateProps): ReactElement {
  return (
    <Stack spacing={1.5} sx={{ alignItems: 'center', textAlign: 'center', px: 2, py: 7 }}>
      <Arch widthPx={88}>
        <Icon />
      </Arch>
      <Typography variant="h2">{title}</Typography>
      <Typography sx={{ maxWidth: 460, color: 'text.secondary' }}>{hint}</Typography>
      <Stack direction="row" sx={{ gap: 1, flexWrap: 'wrap', justifyContent: 'center' }}>
        {children}
      </Stack>
    </Stack>
  );
}
