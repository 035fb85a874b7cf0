import DoneIcon from '@mui/icons-material/TaskAltOutlined';
import type { ImportKind, ImportReport } from '@fob/protocol';
import Button from '@mui/material/Button';
import Stack from '@mui/material/Stack';
import type { ReactElement } from 'react';
import { Link } from 'react-router-dom';
import { EmptyState, useText } from '../../kit';
import { Counts, Problems } from './findings';

const LIST_PATHS: Record<ImportKind, string> = {
  products: '/products',
  customers: '/customers',
  prices: '/prices',
  packs: '/products',
  schemes: '/schemes',
  stock: '/stock',
};

interface ImportedProps {
  kind: ImportKind;
  report: ImportReport;
  onAgain: () => void;
}

export function Imported({ kind, report, onAgain }: ImportedProps): ReactElement {
  const t = useText();
  return (
    <Stack role="status" sx={{ gap: 2, maxWidth: 760, mx: 'auto' }}>
      <EmptyState
        icon={DoneIcon}
        title={t('import.done')}
        hint={t(kind === 'customers' ? 'import.doneCustomersHint' : 'import.doneHint')}
      >
        <Button variant="outlined" onClick={onAgain}>
          {t('import.again')}
        </Button>
        <Button variant="contained" component={Link} to={LIST_PATHS[kind]}>
          {t('import.seeList')}
        </Button>
      </EmptyState>
      <Counts rows={report.rows} />
      <Problems report={report} />
    </Stack>
  );
}
