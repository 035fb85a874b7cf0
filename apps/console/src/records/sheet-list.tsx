import type { Id } from '@fob/domain';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { Col, ListPage, SearchFilter, Table, useText } from '../kit';
import { AddRecordButton, RecordActions, type RecordSheet } from './record-dialog';

type SheetTable = 'categories' | 'brands' | 'units' | 'taxRates' | 'priceGroups';

interface SheetListProps<T extends SheetTable> {
  sheet: RecordSheet<T>;
  title: string;
  /** What these records are for, shown when there are none. */
  purpose: string;
  icon: ComponentType;
  tabs?: ReactNode;
  /** The columns after the name. */
  children?: ReactNode;
}

/** The list of a small kind of record, each added, edited and removed in place. */
export function SheetList<T extends SheetTable>(props: SheetListProps<T>): ReactElement {
  const { sheet, title, purpose, icon, tabs, children } = props;
  const t = useText();
  return (
    <ListPage
      list={sheet.table}
      title={title}
      actions={<AddRecordButton sheet={sheet} />}
      above={tabs}
      filters={<SearchFilter />}
      empty={{ icon, title: t('kit.noneYet'), hint: purpose }}
    >
      <Table>
        <Col source="name" label={t('kit.name')} sortable />
        {children}
        <Col<{ id: Id; name: string }>
          source="actions"
          label={t('kit.actions')}
          align="right"
          render={(record) => <RecordActions sheet={sheet} record={record} />}
        />
      </Table>
    </ListPage>
  );
}
