import DownloadIcon from '@mui/icons-material/FileDownloadOutlined';
import {
  IMPORT_FIELDS,
  IMPORT_KINDS,
  type ImportField,
  type ImportKind,
  type ImportReport,
  REQUIRED_FIELDS,
} from '@fob/protocol';
import Button from '@mui/material/Button';
import Stack from '@mui/material/Stack';
import Tab from '@mui/material/Tab';
import Tabs from '@mui/material/Tabs';
import Typography from '@mui/material/Typography';
import { type ReactElement, useState } from 'react';
import { useSearchParams } from 'react-router-dom';
import { api, Page, Section, useAction, useText } from '../../kit';
import { FileDrop } from './file-drop';
import { Imported } from './imported';
import { Review } from './review';
import type { ChosenFile } from './send-import';

function TemplateButton({
  kind,
  format,
}: {
  kind: ImportKind;
  format: 'csv' | 'xlsx';
}): ReactElement {
  const t = useText();
  const { run, busy } = useAction(() => api.download(`/api/imports/${kind}/template`, { format }));
  return (
    <Button startIcon={<DownloadIcon />} loading={busy} onClick={() => run()}>
      {t(`import.template_${format}`)}
    </Button>
  );
}

function Guidance({ kind }: { kind: ImportKind }): ReactElement {
  const t = useText();
  const required: readonly ImportField[] = REQUIRED_FIELDS[kind];
  const optional = IMPORT_FIELDS[kind].filter((field) => !required.includes(field));
  const listOf = (fields: readonly ImportField[]): string =>
    fields.map((field) => t(`import.field_${field}`)).join(t('import.comma'));
  return (
    <Stack sx={{ gap: 1, mt: 2 }}>
      <Typography>{t(`import.about_${kind}`)}</Typography>
      <Typography variant="body2" sx={{ color: 'text.secondary' }}>
        {t('import.requiredFields', { fields: listOf(required) })}{' '}
        {optional.length > 0 && t('import.optionalFields', { fields: listOf(optional) })}
      </Typography>
      <Stack direction="row" sx={{ gap: 1, flexWrap: 'wrap' }}>
        <TemplateButton kind={kind} format="xlsx" />
        <TemplateButton kind={kind} format="csv" />
      </Stack>
    </Stack>
  );
}

function ImportOfKind({ kind }: { kind: ImportKind }): ReactElement {
  const t = useText();
  const [file, setFile] = useState<ChosenFile>();
  const [done, setDone] = useState<ImportReport>();
  function finish(report: ImportReport): void {
    setDone(report);
    setFile(undefined);
  }
  if (done) return <Imported kind={kind} report={done} onAgain={() => setDone(undefined)} />;
  return (
    <>
      <Section title={t('import.file')} hint={t('import.fileHint')}>
        <FileDrop file={file} onChoose={setFile} />
        {!file && <Guidance kind={kind} />}
      </Section>
      {file && <Review key={file.id} kind={kind} file={file} onImported={finish} />}
    </>
  );
}

export default function ImportPage(): ReactElement {
  const t = useText();
  const [search, setSearch] = useSearchParams();
  const kind = IMPORT_KINDS.find((known) => known === search.get('kind')) ?? 'products';
  return (
    <Page title={t('import.title')} subtitle={t('import.subtitle')}>
      <Tabs
        value={kind}
        variant="scrollable"
        aria-label={t('import.whatKind')}
        onChange={(_, chosen: ImportKind) => setSearch({ kind: chosen }, { replace: true })}
      >
        {IMPORT_KINDS.map((known) => (
          <Tab key={known} value={known} label={t(`import.kind_${known}`)} />
        ))}
      </Tabs>
      <ImportOfKind key={kind} kind={kind} />
    </Page>
  );
}
