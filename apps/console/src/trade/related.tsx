import Box from '@mui/material/Box';
import type { ReactElement, ReactNode } from 'react';
import { Code, RowLink } from '../kit';

/** The records that a document belongs with, in a line above it. */
export function Related({ children }: { children: ReactNode }): ReactElement {
  return (
    <Box
      sx={{
        display: 'flex',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: 3,
        rowGap: 1,
        mb: 2,
      }}
    >
      {children}
    </Box>
  );
}

export function DocumentLink({
  to,
  label,
  number,
}: {
  to: string;
  label?: string;
  number: string;
}): ReactElement {
  return (
    <RowLink to={to}>
      {label} <Code>{number}</Code>
    </RowLink>
  );
}
