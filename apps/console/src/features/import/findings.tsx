import {
  type ImportChange,
  type ImportField,
  type ImportProblem,
  type ImportReport,
  NAMED_TABLES,
} from '@fob/protocol';
import Box from '@mui/material/Box';
import Stack from '@mui/material/Stack';
import Typography from '@mui/material/Typography';
import type { ReactElement } from 'react';
import { Status, type Tone, useFormats, useReasonText, useText } from '../../kit';
import { TILE_RADIUS } from '../../theme/tokens';
import { Grid } from './grid';

const LIST_HEIGHT_PX = 340;

const COUNT_TONES: [count: keyof ImportReport['rows'], tone: Tone][] = [
  ['added', 'good'],
  ['changed', 'waiting'],
  ['unchanged', 'plain'],
  ['invalid', 'owes'],
];

/** Not worth a mention on a new record. */
const USUAL_VALUES: Partial<Record<ImportField, string>> = {
  active: 'yes',
  'tax registered': 'no',
};

/** Keeps a Latin code or a figure in its order inside right-to-left text. */
const isolated = (value: string): string => `\u2068${value}\u2069`;

export function Counts({ rows }: Pick<ImportReport, 'rows'>): ReactElement {
  const t = useText();
  const formats = useFormats();
  return (
    <Box
      sx={{ display: 'grid', gridTemplateColumns: 'repeat(auto-fit, minmax(120px, 1fr))', gap: 1 }}
    >
      {COUNT_TONES.map(([count, tone]) => {
        const toned = rows[count] > 0 && tone !== 'plain';
        const colours = toned
          ? { color: `look.${tone}`, bgcolor: `look.${tone}Ground` }
          : { color: 'look.inkSoft', bgcolor: 'look.glaze' };
        return (
          <Box
            key={count}
            role="group"
            aria-label={t(`import.count_${count}`)}
            sx={{ px: 2, py: 1, borderRadius: TILE_RADIUS, ...colours }}
          >
            <Typography sx={{ fontSize: 22, fontWeight: 800 }}>
              {formats.number(rows[count])}
            </Typography>
            <Typography variant="body2">{t(`import.count_${count}`)}</Typography>
          </Box>
        );
      })}
    </Box>
  );
}

function More({ listed, total }: { listed: number; total: number }): ReactElement | null {
  const t = useText();
  const formats = useFormats();
  if (total <= listed) return null;
  return (
    <Typography variant="caption" sx={{ color: 'text.secondary' }}>
      {t('import.more', { listed: formats.number(listed), total: formats.number(total) })}
    </Typography>
  );
}

export function Problems({
  report: { problems, problemCount },
}: {
  report: ImportReport;
}): ReactElement | null {
  const t = useText();
  const formats = useFormats();
  const reasonText = useReasonText();
  if (problems.length === 0) return null;

  function words(problem: ImportProblem): string {
    if (problem.code === 'refused') return reasonText(problem.reason);
    const values = Object.entries(problem.params ?? {}).map(([name, value]) => {
      if (name === 'field') return [name, t(`import.field_${value as ImportField}`)];
      return [name, isolated(typeof value === 'number' ? formats.number(value) : value)];
    });
    return t(`import.${problem.code}`, Object.fromEntries(values) as Record<string, string>);
  }

  return (
    <div>
      <Grid
        label={t('import.problems')}
        items={problems}
        maxHeightPx={LIST_HEIGHT_PX}
        columns={[
          { heading: t('import.row'), show: ({ row }) => row && formats.number(row) },
          { heading: t('import.column'), show: ({ column }) => <bdi>{column}</bdi> },
          {
            heading: t('import.problem'),
            show: (problem) => <Box sx={{ color: 'look.owes' }}>{words(problem)}</Box>,
          },
        ]}
      />
      <More listed={problems.length} total={problemCount} />
    </div>
  );
}

function FieldChanges({
  change: { action, label, fields },
}: {
  change: ImportChange;
}): ReactElement {
  const t = useText();
  const isFlag = (field: ImportField): boolean => field === 'active' || field === 'tax registered';
  const shown = (field: ImportField, value: string): string =>
    isFlag(field) ? t(value === 'yes' ? 'import.yes' : 'import.no') : value;
  const worthShowing = fields.filter(
    ({ field, after }) => action === 'change' || (after !== label && after !== USUAL_VALUES[field]),
  );
  return (
    <Stack direction="row" sx={{ flexWrap: 'wrap', columnGap: 2 }}>
      {worthShowing.map(({ field, before, after }) => (
        <span key={field}>
          <Box component="small" sx={{ color: 'text.secondary' }}>
            {t(`import.field_${field}`)}
          </Box>{' '}
          {before !== '' && (
            <del>
              <bdi>{shown(field, before)}</bdi>
            </del>
          )}{' '}
          <bdi>{shown(field, after)}</bdi>
        </span>
      ))}
    </Stack>
  );
}

export function Changes({
  report: { changes, created, rows },
}: {
  report: ImportReport;
}): ReactElement | null {
  const t = useText();
  const formats = useFormats();
  if (changes.length === 0) return null;
  const action = ({ action: done }: ImportChange): ReactElement => (
    <Status
      tone={done === 'add' ? 'good' : 'waiting'}
      label={t(done === 'add' ? 'import.count_added' : 'import.count_changed')}
    />
  );
  return (
    <div>
      {NAMED_TABLES.filter((table) => created[table]).map((table) => (
        <Typography key={table} variant="body2" sx={{ mb: 1 }}>
          <strong>{t(`import.new_${table}`)}</strong>{' '}
          {created[table]?.map(isolated).join(t('import.comma'))}
        </Typography>
      ))}
      <Grid
        label={t('import.changes')}
        items={changes}
        maxHeightPx={LIST_HEIGHT_PX}
        columns={[
          { heading: t('import.row'), show: ({ row }) => formats.number(row) },
          { heading: t('kit.status'), show: action },
          {
            heading: t('kit.name'),
            show: ({ label }) => (
              <strong>
                <bdi>{label}</bdi>
              </strong>
            ),
          },
          { heading: t('import.values'), show: (change) => <FieldChanges change={change} /> },
        ]}
      />
      <More listed={changes.length} total={rows.added + rows.changed} />
    </div>
  );
}
