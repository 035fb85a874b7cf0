import { LIST_LIMITS, type ListFilter, type ListName } from '@fob/protocol';
import SearchOffIcon from '@mui/icons-material/SearchOff';
import Alert from '@mui/material/Alert';
import Box from '@mui/material/Box';
import Button from '@mui/material/Button';
import type { ReactElement, ReactNode } from 'react';
import {
  FilterLiveForm,
  ListBase,
  Pagination,
  useListContext,
  type SortPayload,
} from 'react-admin';
import { useText } from '../i18n/use-text';
import { ExportButtons } from './buttons';
import { EmptyState, type EmptyStateProps } from './empty-state';
import { Failure } from './failure';
import { Page, type PageProps } from './page';
import { Spinner } from './spinner';
import { useFormats } from './use-formats';
import { useRememberedList } from './use-return-to';

export const FILTER_BAR = {
  display: 'flex',
  flexWrap: 'wrap',
  alignItems: 'flex-end',
  gap: 1.5,
  mb: 2,
  displayPrint: 'none',
  '& > *': { flex: { xs: '1 1 140px', sm: '0 1 180px' } },
  '& > .ra-input-q': { flex: { xs: '1 1 280px', sm: '0 1 280px' } },
  '& .MuiFormHelperText-root': { display: 'none' },
};

export interface ListPageProps extends PageProps {
  list: ListName;
  /** Always applied, and not shown. */
  filter?: ListFilter;
  /** Where the visible filters start. */
  filterDefaults?: ListFilter;
  sort?: SortPayload;
  perPage?: number;
  /** Inputs whose sources are the list's filters: `<SearchFilter />`, `<PickInput … />`. */
  filters?: ReactNode;
  /** Shown when there are no rows and no filter is set. */
  empty: EmptyStateProps;
  /** What the export buttons fetch: the list itself unless named here. */
  exportName?: string | false;
  /** Between the title and the filters: tabs, or totals. It can call `useListFilter`. */
  above?: ReactNode;
  /** A `<Table>`. */
  children: ReactNode;
}

function Rows({ empty, children }: Pick<ListPageProps, 'empty' | 'children'>): ReactElement {
  const t = useText();
  const formats = useFormats();
  const { error, refetch, isPending, total, filterValues, setFilters, meta } = useListContext();
  if (error) return <Failure error={error} onRetry={refetch} />;
  if (isPending) return <Spinner />;
  if (total === 0 && Object.keys(filterValues as object).length === 0) {
    return <EmptyState {...empty} />;
  }
  if (total === 0) {
    return (
      <EmptyState icon={SearchOffIcon} title={t('kit.noMatch')} hint={t('kit.noMatchHint')}>
        <Button variant="outlined" onClick={() => setFilters({})}>
          {t('kit.clearFilters')}
        </Button>
      </EmptyState>
    );
  }
  return (
    <>
      <Box sx={{ overflowX: 'auto' }}>{children}</Box>
      <Pagination rowsPerPageOptions={[25, 50, 100]} sx={{ displayPrint: 'none' }} />
      {(meta as { capped?: boolean } | undefined)?.capped && (
        <Alert severity="info">
          {t('kit.capped', { count: formats.number(LIST_LIMITS.reachRows) })}
        </Alert>
      )}
    </>
  );
}

/** The filter that the surrounding list is using, its fixed part included. */
export function useListFilter(): ListFilter {
  const { filterValues, filter } = useListContext();
  return { ...(filterValues as ListFilter), ...filter };
}

function FilteredExport({ name }: { name: string }): ReactElement {
  return <ExportButtons name={name} filter={useListFilter()} />;
}

/** A whole page around one server-paged list, which exports as it is filtered. */
export function ListPage(props: ListPageProps): ReactElement {
  const { title, subtitle, backTo, actions, above, filters, exportName = props.list } = props;
  useRememberedList();
  const allActions = (
    <>
      {exportName && <FilteredExport name={exportName} />}
      {actions}
    </>
  );
  return (
    <ListBase
      key={props.list}
      resource={props.list}
      filter={props.filter}
      filterDefaultValues={props.filterDefaults}
      sort={props.sort}
      perPage={props.perPage ?? 25}
      debounce={250}
      disableAuthentication
      // The address holds the filters. Remembered ones would hide rows from the next visit.
      storeKey={false}
    >
      <Page title={title} subtitle={subtitle} backTo={backTo} actions={allActions}>
        {above}
        {filters && (
          <FilterLiveForm>
            <Box sx={FILTER_BAR}>{filters}</Box>
          </FilterLiveForm>
        )}
        <Rows empty={props.empty}>{props.children}</Rows>
      </Page>
    </ListBase>
  );
}
