import type { ImportKind, ImportProgress, ImportReport } from '@fob/protocol';
import Alert from '@mui/material/Alert';
import Button from '@mui/material/Button';
import Checkbox from '@mui/material/Checkbox';
import FormControlLabel from '@mui/material/FormControlLabel';
import LinearProgress from '@mui/material/LinearProgress';
import Stack from '@mui/material/Stack';
import Typography from '@mui/material/Typography';
import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { Failure, Section, useFormats, useText } from '../../kit';
import { Columns, type Encoding, EncodingChoice, type Fields } from './columns';
import { Changes, Counts, Problems } from './findings';
import { type ChosenFile, ImportBrokeOff, sendImport } from './send-import';

const PREVIEW = 'import-preview';

function Progress({ progress }: { progress: ImportProgress | undefined }): ReactElement {
  const t = useText();
  const { stage = 'reading', rowsDone = 0, rowCount = 0 } = progress ?? {};
  const label = t(`import.stage_${stage}`);
  return (
    <Stack sx={{ gap: 1 }}>
      <Typography variant="body2">{label}</Typography>
      <LinearProgress
        aria-label={label}
        variant={rowsDone > 0 ? 'determinate' : 'indeterminate'}
        value={rowsDone > 0 ? (100 * rowsDone) / rowCount : undefined}
      />
    </Stack>
  );
}

function Trouble({ error, onRetry }: { error: Error; onRetry?: () => unknown }): ReactElement {
  const t = useText();
  if (!(error instanceof ImportBrokeOff)) return <Failure error={error} onRetry={onRetry} />;
  const retry = onRetry && (
    <Button color="inherit" onClick={() => onRetry()}>
      {t('kit.retry')}
    </Button>
  );
  return (
    <Alert severity="error" action={retry}>
      {t('import.brokeOff')}
    </Alert>
  );
}

function Decision({
  rows,
  onImport,
}: Pick<ImportReport, 'rows'> & { onImport: (skipInvalid: boolean) => void }): ReactElement {
  const t = useText();
  const formats = useFormats();
  const [skip, setSkip] = useState(false);
  const count = rows.added + rows.changed;
  if (count === 0) {
    return (
      <Alert severity="info">
        {t(rows.invalid > 0 ? 'import.correctFirst' : 'import.nothingToDo')}
      </Alert>
    );
  }
  return (
    <Stack direction="row" sx={{ alignItems: 'center', flexWrap: 'wrap', gap: 2 }}>
      <Button
        variant="contained"
        size="large"
        disabled={rows.invalid > 0 && !skip}
        onClick={() => onImport(skip)}
      >
        {t('import.run', { count: formats.number(count) })}
      </Button>
      {rows.invalid > 0 && (
        <FormControlLabel
          label={t('import.skip')}
          control={<Checkbox checked={skip} onChange={(_, checked) => setSkip(checked)} />}
        />
      )}
    </Stack>
  );
}

interface ReviewProps {
  kind: ImportKind;
  file: ChosenFile;
  onImported: (report: ImportReport) => void;
}

/** Previews the file anew after each choice, and imports it with the choices as they stand. */
export function Review({ kind, file, onImported }: ReviewProps): ReactElement {
  const t = useText();
  const client = useQueryClient();
  const [encoding, setEncoding] = useState<Encoding>('utf-8');
  const [fields, setFields] = useState<Fields>();
  const [progress, onProgress] = useState<ImportProgress>();
  const choices = { encoding, fields: fields?.join(',') };
  const queryKey = [PREVIEW, file.id, choices];

  const preview = useQuery({
    queryKey,
    queryFn: ({ signal }) =>
      sendImport(kind, file, { ...choices, dryRun: true }, { onProgress, signal }),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
  });
  const saving = useMutation({
    mutationFn: (skipInvalid: boolean) =>
      sendImport(kind, file, { ...choices, skipInvalid }, { onProgress }),
    onSuccess(report) {
      // The books may have changed since the preview, and then the refusal takes its place.
      if (report.outcome === 'refused') return void client.setQueryData(queryKey, report);
      onImported(report);
      void client.invalidateQueries({ predicate: (query) => query.queryKey[0] !== PREVIEW });
    },
  });

  function chooseEncoding(chosen: Encoding): void {
    setEncoding(chosen);
    setFields(undefined);
  }

  const report = preview.data;
  const busy = preview.isFetching || saving.isPending;
  const garbled =
    encoding !== 'utf-8' || report?.problems.some(({ code }) => code === 'wrong_encoding');
  const rowsWereRead = report && (report.outcome !== 'refused' || report.rows.invalid > 0);
  return (
    <>
      {report && report.columns.length > 0 && (
        <Section title={t('import.columns')} hint={t('import.columnsHint')}>
          <Stack
            component="fieldset"
            disabled={saving.isPending}
            sx={{ border: 0, m: 0, p: 0, minWidth: 0 }}
          >
            {garbled && <EncodingChoice value={encoding} onChange={chooseEncoding} />}
            <Columns
              kind={kind}
              columns={report.columns}
              fields={fields ?? report.columns.map(({ field }) => field)}
              onChange={setFields}
            />
          </Stack>
        </Section>
      )}
      <Section title={t('import.preview')} hint={t('import.previewHint')}>
        <Stack sx={{ gap: 2 }} aria-busy={busy}>
          {busy && <Progress progress={progress} />}
          {!busy && preview.error && <Trouble error={preview.error} onRetry={preview.refetch} />}
          {!busy && saving.error && <Trouble error={saving.error} />}
          {!busy && rowsWereRead && <Counts rows={report.rows} />}
          {!busy && rowsWereRead && <Decision rows={report.rows} onImport={saving.mutate} />}
          {!busy && report && <Problems report={report} />}
          {!busy && report && <Changes report={report} />}
        </Stack>
      </Section>
    </>
  );
}
