import type { ListRow } from '@fob/protocol';
import HistoryIcon from '@mui/icons-material/HistoryOutlined';
import type { ReactElement } from 'react';
import {
  Col,
  DayRangeFilter,
  ListPage,
  MomentCol,
  SearchFilter,
  Status,
  Table,
  useReasonText,
  useText,
} from '../../kit';
import { Aside, OneOfFilter, ShopCol, UserFilter } from '../../trade';
import { Deed } from './deed';
import { DEED_KINDS, DEED_TITLES } from './deed-kinds';

type Entry = ListRow<'audit'>;

function Doer({ names, origin }: Entry): ReactElement {
  const t = useText();
  return (
    <>
      <bdi>{names.userId}</bdi>
      <Aside>{t(origin === 'direct' ? 'audit.inOffice' : 'audit.onPhone')}</Aside>
    </>
  );
}

/** Says nothing of a command that simply went through. */
function Outcome({ verdict }: Entry): ReactElement | undefined {
  const t = useText();
  const reasonText = useReasonText();
  if (verdict.status === 'accepted') {
    return verdict.flags && <Status tone="waiting" label={t('audit.flagged')} />;
  }
  return (
    <>
      <Status tone="owes" label={t(`audit.${verdict.status}`)} />
      <Aside>{reasonText(verdict.reason)}</Aside>
    </>
  );
}

export default function AuditList(): ReactElement {
  const t = useText();
  return (
    <ListPage
      list="audit"
      title={t('audit.title')}
      filters={
        <>
          <SearchFilter />
          <DayRangeFilter />
          <UserFilter />
          <OneOfFilter
            source="kind"
            label="audit.what"
            values={DEED_KINDS}
            textOf={(kind) => DEED_TITLES[kind]}
          />
        </>
      }
      empty={{ icon: HistoryIcon, title: t('audit.empty'), hint: t('audit.emptyHint') }}
    >
      <Table>
        <MomentCol source="receivedAt" label={t('audit.received')} sortable />
        <Col<Entry> source="userId" label={t('trade.user')} render={(row) => <Doer {...row} />} />
        <Col<Entry> source="command" label={t('audit.what')} render={(row) => <Deed row={row} />} />
        <ShopCol />
        <Col<Entry>
          source="verdict"
          label={t('kit.status')}
          render={(row) => <Outcome {...row} />}
        />
      </Table>
    </ListPage>
  );
}
