import type { User } from '@fob/domain';
import GroupIcon from '@mui/icons-material/GroupOutlined';
import type { ReactElement } from 'react';
import {
  ActiveFilter,
  ActiveStatus,
  AddButton,
  Col,
  ListPage,
  NameCol,
  SearchFilter,
  Table,
  useText,
} from '../../kit';

const pageOf = (user: User): string => `/users/${encodeURIComponent(user.id)}`;

export default function UserList(): ReactElement {
  const t = useText();
  return (
    <ListPage
      list="users"
      title={t('users.title')}
      actions={<AddButton to="/users/new" label={t('users.add')} />}
      filters={
        <>
          <SearchFilter />
          <ActiveFilter />
        </>
      }
      empty={{ icon: GroupIcon, title: t('kit.noneYet'), hint: t('users.roleHint') }}
    >
      <Table rowTo={pageOf}>
        <NameCol to={pageOf} />
        <Col source="email" label={t('users.email')} sortable />
        <Col<User>
          source="role"
          label={t('users.role')}
          sortable
          render={({ role }) => t(`users.${role}`)}
        />
        <Col<User>
          source="active"
          label={t('kit.status')}
          render={({ active }) => <ActiveStatus active={active} />}
        />
      </Table>
    </ListPage>
  );
}
