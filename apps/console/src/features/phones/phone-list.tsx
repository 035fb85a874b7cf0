import type { ListRow } from '@fob/protocol';
import PhoneIcon from '@mui/icons-material/SmartphoneOutlined';
import { useState, type ReactElement } from 'react';
import {
  Code,
  Col,
  ListPage,
  Moment,
  RowLink,
  Status,
  Table,
  useFormats,
  useText,
} from '../../kit';
import { UserFilter, userPath } from '../../trade';

type Phone = ListRow<'phones'>;

const SILENT_AFTER_MS = 86_400_000;

export default function PhoneList(): ReactElement {
  const t = useText();
  const formats = useFormats();
  const [openedAt] = useState(Date.now);
  const contact = ({ lastContactAt }: Phone): ReactElement => (
    <>
      <Moment at={lastContactAt} />{' '}
      {openedAt - lastContactAt > SILENT_AFTER_MS && (
        <Status tone="waiting" label={t('phones.silent')} />
      )}
    </>
  );
  const waiting = ({ backlog }: Phone): ReactElement =>
    backlog === 0 ? (
      <Status tone="good" label={t('phones.none')} />
    ) : (
      <Status tone="waiting" label={formats.number(backlog)} />
    );
  return (
    <ListPage
      list="phones"
      title={t('phones.title')}
      subtitle={t('phones.subtitle')}
      filters={<UserFilter />}
      empty={{ icon: PhoneIcon, title: t('phones.empty'), hint: t('phones.emptyHint') }}
    >
      <Table>
        <Col<Phone>
          source="userId"
          label={t('trade.user')}
          render={({ userId, names }) => <RowLink to={userPath(userId)}>{names.userId}</RowLink>}
        />
        <Col<Phone>
          source="prefix"
          label={t('phones.prefix')}
          render={({ prefix }) => <Code>{prefix}</Code>}
        />
        <Col source="lastContactAt" label={t('phones.lastContact')} sortable render={contact} />
        <Col source="backlog" label={t('phones.backlog')} sortable render={waiting} />
      </Table>
    </ListPage>
  );
}
