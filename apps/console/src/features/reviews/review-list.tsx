import { REVIEW_KINDS, type ListRow } from '@fob/protocol';
import ReviewIcon from '@mui/icons-material/FactCheckOutlined';
import type { ReactElement } from 'react';
import { useMatch } from 'react-router-dom';
import {
  Col,
  ListPage,
  PageTabs,
  SearchFilter,
  Status,
  Table,
  useFormats,
  useReasonText,
  useText,
  type TextKey,
} from '../../kit';
import { Aside, OneOfFilter, ShopCol, UserFilter } from '../../trade';
import { Deed } from '../audit/deed';
import { ReviewActions } from './review-actions';

type Item = ListRow<'reviews'>;

const SETTLED_PATH = '/reviews/settled';

const OUTCOMES: Record<string, TextKey> = {
  approve: 'reviews.approved',
  reject: 'reviews.rejected',
  dismiss: 'reviews.dismissed',
};

function Sender({ names, command }: Item): ReactElement {
  return (
    <>
      <bdi>{names.userId}</bdi>
      <Aside>{useFormats().dateTime(command.at)}</Aside>
    </>
  );
}

function Why({ kind, reasons }: Item): ReactElement {
  const t = useText();
  const reasonText = useReasonText();
  const explained = reasons.filter(({ code }) => code !== 'field_adjustment');
  return (
    <>
      <Status tone={kind === 'held' ? 'owes' : 'waiting'} label={t(`reviews.${kind}`)} />
      {explained.map((reason, index) => (
        <Aside key={index}>{reasonText(reason)}</Aside>
      ))}
    </>
  );
}

function Outcome({ reviewAction, reviewedAt, reviewNote, names }: Item): ReactElement {
  const t = useText();
  const formats = useFormats();
  return (
    <>
      <Status
        tone={reviewAction === 'reject' ? 'owes' : 'good'}
        label={t(OUTCOMES[reviewAction ?? ''] ?? 'reviews.released')}
      />{' '}
      <bdi>{names.reviewedBy}</bdi>
      <Aside>{reviewedAt !== null && formats.dateTime(reviewedAt)}</Aside>
      <Aside>{reviewNote}</Aside>
    </>
  );
}

export default function ReviewList(): ReactElement {
  const t = useText();
  const open = useMatch(SETTLED_PATH) === null;
  const tabs = [
    { path: '/reviews', label: t('reviews.openTab') },
    { path: SETTLED_PATH, label: t('reviews.settledTab') },
  ];
  return (
    <ListPage
      key={String(open)}
      list="reviews"
      title={t('reviews.title')}
      filter={{ open }}
      // Oldest first, since later work may wait for an earlier item.
      sort={{ field: 'receivedAt', order: open ? 'ASC' : 'DESC' }}
      above={<PageTabs tabs={tabs} />}
      filters={
        <>
          <SearchFilter />
          <UserFilter />
          {open && (
            <OneOfFilter
              source="kind"
              label="trade.type"
              values={REVIEW_KINDS}
              textOf={(kind) => `reviews.${kind}`}
            />
          )}
        </>
      }
      empty={{ icon: ReviewIcon, title: t('reviews.empty'), hint: t('reviews.emptyHint') }}
    >
      <Table>
        <Col<Item>
          source="userId"
          label={t('trade.user')}
          render={(item) => <Sender {...item} />}
        />
        <Col<Item>
          source="command"
          label={t('audit.what')}
          render={(item) => <Deed row={item} />}
        />
        <ShopCol />
        {open && (
          <Col<Item> source="kind" label={t('reviews.why')} render={(item) => <Why {...item} />} />
        )}
        {open && (
          <Col<Item>
            source="id"
            label={t('kit.actions')}
            align="right"
            render={(item) => <ReviewActions item={item} />}
          />
        )}
        {!open && (
          <Col<Item>
            source="reviewAction"
            label={t('reviews.outcome')}
            render={(item) => <Outcome {...item} />}
          />
        )}
      </Table>
    </ListPage>
  );
}
