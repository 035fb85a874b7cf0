import type { Route } from '@fob/domain';
import RouteIcon from '@mui/icons-material/RouteOutlined';
import type { ReactElement } from 'react';
import {
  AddButton,
  Col,
  ListPage,
  NameCol,
  locale,
  NameOf,
  SearchFilter,
  Status,
  Table,
  useText,
} from '../../kit';
import { weekdayName } from './beat-days';

const pageOf = (route: Route): string => `/routes/${encodeURIComponent(route.id)}`;

const dayList = new Intl.ListFormat(locale, { type: 'unit', style: 'short' });

export default function RouteList(): ReactElement {
  const t = useText();
  const usersOf = ({ userIds }: Route): ReactElement | ReactElement[] =>
    userIds.length === 0 ? (
      <Status tone="waiting" label={t('routes.nobody')} />
    ) : (
      userIds.map((id) => (
        <div key={id}>
          <NameOf list="users" id={id} />
        </div>
      ))
    );
  const daysOf = ({ beatDays }: Route): string =>
    beatDays.length === 0 ? t('routes.anyDay') : dayList.format(beatDays.map(weekdayName));
  return (
    <ListPage
      list="routes"
      title={t('routes.title')}
      actions={<AddButton to="/routes/new" label={t('routes.add')} />}
      filters={<SearchFilter />}
      empty={{ icon: RouteIcon, title: t('routes.empty'), hint: t('routes.emptyHint') }}
    >
      <Table rowTo={pageOf}>
        <NameCol to={pageOf} />
        <Col<Route> source="userIds" label={t('routes.users')} render={usersOf} />
        <Col<Route> source="beatDays" label={t('routes.beatDays')} render={daysOf} />
      </Table>
    </ListPage>
  );
}
