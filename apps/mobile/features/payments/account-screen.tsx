import { queries, type QueryResult } from '@fob/device';
import type { Id } from '@fob/domain';
import type { ReactElement } from 'react';
import { useLiveQuery } from '../../app';
import { AbsentScreen } from '../documents/absent-screen';

export type ShopAccount = NonNullable<QueryResult<typeof queries.account>>;

interface AccountScreenProps {
  customerId: Id;
  title: string;
  children(account: ShopAccount): ReactElement;
}

/** Draws a form once its shop's account is loaded, so that the form can start from it. */
export function AccountScreen({ customerId, title, children }: AccountScreenProps): ReactElement {
  const account = useLiveQuery(queries.account(customerId));
  return account.data ? children(account.data) : <AbsentScreen title={title} result={account} />;
}
