import type { Minor } from '@fob/domain';
import { styled } from '@mui/material/styles';
import TableCell from '@mui/material/TableCell';
import Typography from '@mui/material/Typography';
import { useId, useState, type KeyboardEvent, type ReactElement } from 'react';
import { useListContext, useNotify } from 'react-admin';
import { useCommands, useFailureText, useNotations, useText, type Draft } from '../../kit';

// A bare input: a page of the grid holds hundreds.
const PriceInput = styled('input')(({ theme: { palette } }) => ({
  width: 112,
  padding: '6px 10px',
  border: `1px solid ${palette.look.line}`,
  borderRadius: 10,
  background: palette.look.glaze,
  color: palette.look.ink,
  font: 'inherit',
  fontWeight: 800,
  lineHeight: 1.4,
  textAlign: 'right',
  '&:placeholder-shown': { background: 'none' },
  '&::placeholder': { color: palette.look.inkSoft, fontWeight: 400, opacity: 1 },
  '&:focus': { outline: `2px solid ${palette.look.cobalt}` },
  '&[aria-invalid=true]': { background: palette.look.owesGround, borderColor: palette.look.owes },
}));

interface PriceCellProps {
  label: string;
  priceMinor: Minor | null;
  /** What is charged while the cell is empty. Without it, the cell cannot be emptied. */
  fallbackMinor?: Minor;
  commands: (priceMinor: Minor | null) => Draft[] | Promise<Draft[]>;
}

/** Enter and the arrows move along the column, as in a spreadsheet. */
function moveFocus(event: KeyboardEvent<HTMLInputElement>): void {
  const step = { Enter: 1, ArrowDown: 1, ArrowUp: -1 }[event.key];
  const cell = event.currentTarget.closest('td');
  const row = cell?.closest('tr');
  if (!step || !cell || !row) return;
  event.preventDefault();
  const nextRow = row.closest('table')?.rows[row.rowIndex + step];
  const next = nextRow?.cells[cell.cellIndex]?.querySelector('input');
  if (next) next.focus();
  else event.currentTarget.blur();
}

/** One price, saved when it is left. What could not be saved stays, with the reason. */
export function PriceCell({
  label,
  priceMinor,
  fallbackMinor,
  commands,
}: PriceCellProps): ReactElement {
  const t = useText();
  const { money } = useNotations();
  const send = useCommands();
  const notify = useNotify();
  const failureText = useFailureText();
  const { refetch } = useListContext();
  const [typed, setTyped] = useState<string | null>(null);
  const [complaint, setComplaint] = useState<string | null>(null);
  const complaintId = useId();

  async function save(text: string): Promise<void> {
    const cleared = text.trim() === '' && fallbackMinor !== undefined;
    const read = cleared ? null : money.read(text);
    if (typeof read === 'object' && read !== null) return setComplaint(read.complaint);
    setComplaint(null);
    try {
      if (read !== priceMinor) {
        await send(await commands(read));
        notify(t('prices.saved', { label }));
        await refetch();
      }
      setTyped((latest) => (latest === text ? null : latest));
    } catch (error) {
      setComplaint(failureText(error));
      // The cell may have left the screen with its page.
      notify(`${label}: ${failureText(error)}`, { type: 'error' });
    }
  }

  function onKeyDown(event: KeyboardEvent<HTMLInputElement>): void {
    if (event.key !== 'Escape') return moveFocus(event);
    setTyped(null);
    setComplaint(null);
  }

  return (
    <TableCell align="right" sx={{ width: 128, px: 1, py: 0.5 }}>
      <PriceInput
        dir="ltr"
        inputMode="decimal"
        aria-label={label}
        aria-invalid={complaint !== null}
        aria-describedby={complaint === null ? undefined : complaintId}
        value={typed ?? (priceMinor === null ? '' : money.write(priceMinor))}
        placeholder={fallbackMinor === undefined ? undefined : money.write(fallbackMinor)}
        onChange={(event) => setTyped(event.target.value)}
        onFocus={(event) => event.target.select()}
        onBlur={() => typed !== null && void save(typed)}
        onKeyDown={onKeyDown}
      />
      {complaint !== null && (
        <Typography id={complaintId} role="alert" variant="caption" component="p" color="error">
          {complaint}
        </Typography>
      )}
    </TableCell>
  );
}
