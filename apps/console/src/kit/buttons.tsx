import AddIcon from '@mui/icons-material/Add';
import DownloadIcon from '@mui/icons-material/FileDownloadOutlined';
import UploadIcon from '@mui/icons-material/FileUploadOutlined';
import Button from '@mui/material/Button';
import type { ListFilter } from '@fob/protocol';
import type { ReactElement } from 'react';
import { Link } from 'react-router-dom';
import { api } from '../data/api';
import { useText } from '../i18n/use-text';
import { useAction } from './use-action';

type AddButtonProps = { label: string } & ({ to: string } | { onClick: () => void });

export function AddButton({ label, ...target }: AddButtonProps): ReactElement {
  const action = 'to' in target ? { component: Link, ...target } : target;
  return (
    <Button variant="contained" startIcon={<AddIcon />} {...action}>
      {label}
    </Button>
  );
}

export function ImportButton({ kind }: { kind: string }): ReactElement {
  const t = useText();
  return (
    <Button
      variant="outlined"
      startIcon={<UploadIcon />}
      component={Link}
      to={`/import?kind=${kind}`}
    >
      {t('kit.import')}
    </Button>
  );
}

interface ExportProps {
  /** A list, or one of the other exports such as `prices` or `journal`. */
  name: string;
  filter?: ListFilter;
}

interface ExportButtonProps extends ExportProps {
  format: 'csv' | 'xlsx';
  label: string;
}

export function ExportButton({ name, filter, format, label }: ExportButtonProps): ReactElement {
  const { run, busy } = useAction(() =>
    api.download(`/api/exports/${name}`, { format, filter: filter && JSON.stringify(filter) }),
  );
  return (
    <Button startIcon={<DownloadIcon />} loading={busy} onClick={() => run()}>
      {label}
    </Button>
  );
}

export function ExportButtons(props: ExportProps): ReactElement {
  const t = useText();
  return (
    <>
      <ExportButton {...props} format="csv" label={t('kit.exportCsv')} />
      <ExportButton {...props} format="xlsx" label={t('kit.exportXlsx')} />
    </>
  );
}
