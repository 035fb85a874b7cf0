import { type Cell, type Column, type Fact, qrPath, type TradeDocument } from '@fob/documents';
import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { Badge, Divider, Figure, Inline, Panel, Stack, Text } from '../../ui';

const QR_SIZE = 160;

function spelled({ text, note }: Cell, separator = ' '): string {
  return note ? text + separator + note : text;
}

function Facts({ facts }: { facts: (Fact & { strong?: true })[] }): ReactElement[] {
  return facts.map(({ label, value, strong }) => (
    <Figure
      key={label}
      label={label}
      value={spelled(value, ' · ')}
      strong={strong}
      testID={strong && 'document-total'}
    />
  ));
}

/** A table's row as lines, since its columns do not fit across a phone. */
function TableRow({ columns, cells }: { columns: Column[]; cells: Cell[] }): ReactElement {
  const main = cells[columns.findIndex((column) => !column.figure)];
  const details = cells
    .slice(0, -1)
    .flatMap((cell, i) =>
      cell === main || cell.text === ''
        ? []
        : [`${columns[i]?.label} ${cell.note ? `${cell.text} (${cell.note})` : cell.text}`],
    );
  return (
    <Stack gap="none">
      <Inline spread align="flex-start">
        <Text bold style={{ flex: 1 }}>
          {main?.text ?? ''}
        </Text>
        <Text bold>{cells.at(-1)?.text ?? ''}</Text>
      </Inline>
      {!!main?.note && (
        <Text size="caption" color="good">
          {main.note}
        </Text>
      )}
      <Inline wrap gap="md" style={{ rowGap: 0 }}>
        {details.map((detail) => (
          <Text key={detail} size="caption" color="inkSoft">
            {detail}
          </Text>
        ))}
      </Inline>
    </Stack>
  );
}

export function QrCode({ text, size }: { text: string; size: number }): ReactElement {
  const code = qrPath(text);
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${code.size} ${code.size}`} aria-hidden>
      <Rect width={code.size} height={code.size} fill="white" />
      <Path d={code.path} fill="black" />
    </Svg>
  );
}

/** The same words and figures as the PDF, laid out for a phone, with the totals first. */
export function DocumentView({ document }: { document: TradeDocument }): ReactElement {
  const { marks, table, totals, account, facts, notes, qr } = document;
  return (
    <Stack testID="document">
      {marks.length > 0 && (
        <Inline wrap>
          {marks.map((mark) => (
            <Badge key={mark} tone="owes" label={mark} />
          ))}
        </Inline>
      )}
      <Panel>
        <Facts facts={totals} />
        {account.length > 0 && <Divider />}
        <Facts facts={account} />
      </Panel>
      {table?.rows.map((cells, index) => (
        <TableRow key={index} columns={table.columns} cells={cells} />
      ))}
      {table && <Divider />}
      <Stack gap="xs">
        <Facts facts={facts} />
      </Stack>
      {notes.map((note) => (
        <Text key={note} color="inkSoft">
          {note}
        </Text>
      ))}
      {!!qr && (
        <Stack align="center">
          <QrCode text={qr} size={QR_SIZE} />
        </Stack>
      )}
    </Stack>
  );
}
