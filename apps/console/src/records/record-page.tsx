import type { Id } from '@fob/domain';
import type { ListName, ListRow } from '@fob/protocol';
import { useState, type ComponentType, type ReactElement } from 'react';
import { useParams } from 'react-router-dom';
import { Loaded, newId, useRow } from '../kit';

export interface EditorProps<L extends ListName> {
  id: Id;
  /** The record as it was when the page opened. Unset for a new one. */
  record?: ListRow<L>;
}

interface RecordPageProps<L extends ListName> {
  list: L;
  editor: ComponentType<EditorProps<L>>;
}

function Opened<L extends ListName>(
  props: Pick<RecordPageProps<L>, 'editor'> & { row?: ListRow<L> },
): ReactElement {
  const [record] = useState(props.row);
  const [id] = useState(() => record?.id ?? newId());
  return <props.editor id={id} record={record} />;
}

function Existing<L extends ListName>(props: RecordPageProps<L> & { id: Id }): ReactElement {
  const query = useRow(props.list, props.id);
  return <Loaded query={query}>{(row) => <Opened editor={props.editor} row={row} />}</Loaded>;
}

/** The page at `/<list>/:id`, where the id `new` opens an empty form. */
export function RecordPage<L extends ListName>(props: RecordPageProps<L>): ReactElement {
  const { id = 'new' } = useParams();
  return id === 'new' ? <Opened editor={props.editor} /> : <Existing {...props} id={id} />;
}
