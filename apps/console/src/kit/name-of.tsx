import type { Id, Named } from '@fob/domain';
import type { ListName } from '@fob/protocol';
import type { ReactElement } from 'react';
import { useReference } from 'react-admin';

/** The name of a row of another list. All those on a page are fetched together. */
export function NameOf({ list, id }: { list: ListName; id: Id }): ReactElement {
  const { referenceRecord } = useReference<Named>({ reference: list, id });
  return <bdi>{referenceRecord?.name}</bdi>;
}
