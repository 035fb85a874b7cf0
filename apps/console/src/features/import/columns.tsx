import { IMPORT_FIELDS, type ImportColumn, type ImportField, type ImportKind } from '@fob/protocol';
import Box from '@mui/material/Box';
import TextField from '@mui/material/TextField';
import type { ReactElement } from 'react';
import { useFormats, useText } from '../../kit';
import { Grid } from './grid';

export type Fields = (ImportField | null)[];

const ENCODINGS = ['utf-8', 'windows-1256', 'windows-1252', 'utf-16le'] as const;
export type Encoding = (typeof ENCODINGS)[number];

export function EncodingChoice({
  value,
  onChange,
}: {
  value: Encoding;
  onChange: (encoding: Encoding) => void;
}): ReactElement {
  const t = useText();
  return (
    <TextField
      select
      label={t('import.encoding')}
      helperText={t('import.encodingHint')}
      value={value}
      onChange={({ target }) => onChange(target.value as Encoding)}
      slotProps={{ select: { native: true } }}
      sx={{ mb: 2 }}
    >
      {ENCODINGS.map((encoding) => (
        <option key={encoding} value={encoding}>
          {t(`import.encoding_${encoding}`)}
        </option>
      ))}
    </TextField>
  );
}

interface ColumnsProps {
  kind: ImportKind;
  columns: ImportColumn[];
  fields: Fields;
  onChange: (fields: Fields) => void;
}

/** Each column of the file with the field that it fills. A field given to one leaves any other. */
export function Columns({ kind, columns, fields, onChange }: ColumnsProps): ReactElement {
  const t = useText();
  const formats = useFormats();
  const nameOf = ({ heading }: ImportColumn, index: number): string =>
    heading || t('import.unnamedColumn', { number: formats.number(index + 1) });

  function choose(column: number, value: string): void {
    const chosen = IMPORT_FIELDS[kind].find((field) => field === value) ?? null;
    onChange(
      fields.map((field, index) => (index === column ? chosen : field === chosen ? null : field)),
    );
  }

  const samples = ({ samples: values }: ImportColumn): ReactElement => (
    <Box
      sx={{
        color: 'text.secondary',
        maxWidth: 280,
        overflow: 'hidden',
        textOverflow: 'ellipsis',
        whiteSpace: 'nowrap',
      }}
    >
      {values.map((value, index) => (
        <Box component="span" key={index} sx={{ marginInlineEnd: 2 }}>
          <bdi dir="auto">{value}</bdi>
        </Box>
      ))}
    </Box>
  );

  const choice = (column: ImportColumn, index: number): ReactElement => (
    <TextField
      select
      hiddenLabel
      size="small"
      margin="none"
      value={fields[index] ?? ''}
      onChange={({ target }) => choose(index, target.value)}
      slotProps={{ select: { native: true }, htmlInput: { 'aria-label': nameOf(column, index) } }}
      sx={{
        minWidth: 180,
        '& select': { color: fields[index] ? 'primary.main' : 'text.secondary' },
      }}
    >
      <option value="">{t('import.leaveOut')}</option>
      {IMPORT_FIELDS[kind].map((field) => (
        <option key={field} value={field}>
          {t(`import.field_${field}`)}
        </option>
      ))}
    </TextField>
  );

  return (
    <Grid
      label={t('import.columns')}
      items={columns}
      columns={[
        {
          heading: t('import.column'),
          show: (column, index) => (
            <strong>
              <bdi>{nameOf(column, index)}</bdi>
            </strong>
          ),
        },
        { heading: t('import.samples'), show: samples },
        { heading: t('import.holds'), show: choice },
      ]}
    />
  );
}
