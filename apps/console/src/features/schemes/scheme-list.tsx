import type { Day, Id, Offer, Scheme } from '@fob/domain';
import RedeemIcon from '@mui/icons-material/RedeemOutlined';
import type { ReactElement } from 'react';
import {
  ActiveFilter,
  AddButton,
  Col,
  DayCol,
  ImportButton,
  ListPage,
  NameCol,
  NameOf,
  SearchFilter,
  Status,
  Table,
  useFormats,
  useText,
  type TextKey,
  type Tone,
} from '../../kit';

const pageOf = (scheme: Scheme): string => `/schemes/${encodeURIComponent(scheme.id)}`;

function standingOf({ active, fromDay, toDay }: Scheme, today: Day): [Tone, TextKey] {
  if (!active) return ['plain', 'kit.inactive'];
  if (toDay !== null && toDay < today) return ['plain', 'schemes.ended'];
  return fromDay !== null && fromDay > today
    ? ['waiting', 'schemes.upcoming']
    : ['good', 'schemes.running'];
}

function SchemeStatus({ scheme }: { scheme: Scheme }): ReactElement {
  const t = useText();
  const [tone, label] = standingOf(scheme, useFormats().today());
  return <Status tone={tone} label={t(label)} />;
}

function OfferTerms({ offer }: { offer: Offer }): ReactElement {
  const t = useText();
  const { quantity, money, percent } = useFormats();
  const product = (id: Id): ReactElement => <NameOf list="products" id={id} />;
  if (offer.kind === 'free') {
    const terms = t('schemes.freeTerms', {
      buy: quantity(offer.buyMilli),
      free: quantity(offer.freeMilli),
    });
    return (
      <>
        <div>{product(offer.productId)}</div>
        {terms} {offer.freeProductId !== offer.productId && <>({product(offer.freeProductId)})</>}
      </>
    );
  }
  return (
    <>
      {offer.kind === 'slab' ? product(offer.productId) : t('schemes.wholeOrder')}
      {offer.slabs.map((slab, index) => {
        const from = 'fromMilli' in slab ? quantity(slab.fromMilli) : money(slab.fromMinor);
        return (
          <div key={index}>{t('schemes.slabTerms', { percent: percent(slab.percent), from })}</div>
        );
      })}
    </>
  );
}

export default function SchemeList(): ReactElement {
  const t = useText();
  const groupsOf = ({ priceGroupIds }: Scheme): ReactElement[] | string =>
    priceGroupIds.length === 0
      ? t('schemes.everyShop')
      : priceGroupIds.map((id) => (
          <div key={id}>
            <NameOf list="priceGroups" id={id} />
          </div>
        ));
  return (
    <ListPage
      list="schemes"
      title={t('schemes.title')}
      actions={
        <>
          <ImportButton kind="schemes" />
          <AddButton to="/schemes/new" label={t('schemes.add')} />
        </>
      }
      filters={
        <>
          <SearchFilter />
          <ActiveFilter />
        </>
      }
      empty={{ icon: RedeemIcon, title: t('schemes.empty'), hint: t('schemes.emptyHint') }}
    >
      <Table rowTo={pageOf}>
        <NameCol to={pageOf} />
        <Col<Scheme>
          source="offer"
          label={t('schemes.offer')}
          render={({ offer }) => <OfferTerms offer={offer} />}
        />
        <Col<Scheme> source="priceGroupIds" label={t('prices.groups')} render={groupsOf} />
        <DayCol source="fromDay" label={t('schemes.fromDay')} sortable />
        <DayCol source="toDay" label={t('schemes.toDay')} sortable />
        <Col<Scheme>
          source="active"
          label={t('kit.status')}
          render={(scheme) => <SchemeStatus scheme={scheme} />}
        />
      </Table>
    </ListPage>
  );
}
