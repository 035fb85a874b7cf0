import Table from '@mui/material/Table';
import TableBody from '@mui/material/TableBody';
import TableCell from '@mui/material/TableCell';
import TableContainer from '@mui/material/TableContainer';
import TableHead from '@mui/material/TableHead';
import TableRow from '@mui/material/TableRow';
import type { ReactElement, ReactNode } from 'react';

interface GridProps<Item> {
  label: string;
  items: Item[];
  columns: { heading: string; show: (item: Item, index: number) => ReactNode }[];
  /** Longer tables scroll, so that the main button stays near. */
  maxHeightPx?: number;
}

/** A table of what is in a file, which is not one of the server's lists. */
export function Grid<Item>({ label, items, columns, maxHeightPx }: GridProps<Item>): ReactElement {
  return (
    <TableContainer tabIndex={0} role="group" aria-label={label} sx={{ maxHeight: maxHeightPx }}>
      <Table size="small" stickyHeader aria-label={label}>
        <TableHead>
          <TableRow>
            {columns.map(({ heading }) => (
              <TableCell key={heading}>{heading}</TableCell>
            ))}
          </TableRow>
        </TableHead>
        <TableBody>
          {items.map((item, index) => (
            <TableRow key={index}>
              {columns.map(({ heading, show }) => (
                <TableCell key={heading}>{show(item, index)}</TableCell>
              ))}
            </TableRow>
          ))}
        </TableBody>
      </Table>
    </TableContainer>
  );
}
