import type { EpochMs, Id } from '@fob/domain';
import type { ReactElement } from 'react';
import { Col, Day, RowLink, useFormats, useText } from '../kit';
import { accountPath } from './paths';
import { DocumentLink } from './related';
import { Aside } from './tiles';

interface AtShop {
  id: Id;
  customerId: Id | null;
  names: { customerId?: string };
}

/** The shop's name, which leads to its account. A shop that the office lacks has neither. */
export function ShopLink({ customerId, names }: AtShop): ReactElement | null {
  if (customerId === null || names.customerId === undefined) return null;
  return <RowLink to={accountPath(customerId)}>{names.customerId}</RowLink>;
}

export function ShopCol(): ReactElement {
  const t = useText();
  return (
    <Col<AtShop>
      source="customerId"
      label={t('trade.shop')}
      render={(row) => <ShopLink {...row} />}
    />
  );
}

export function UserCol(): ReactElement {
  return <Col source="names.userId" label={useText()('trade.user')} />;
}

/** A document's number, which leads to it. */
export function NumberCol({ pathOf }: { pathOf: (id: Id) => string }): ReactElement {
  return (
    <Col<{ id: Id; number: string }>
      source="number"
      label={useText()('trade.number')}
      render={({ id, number }) => <DocumentLink to={pathOf(id)} number={number} />}
    />
  );
}

/** The company's day, by which a list of trade is in order, and the time of that day. */
export function WhenCol(): ReactElement {
  const t = useText();
  const formats = useFormats();
  const render = ({ day, at }: { day: string; at: EpochMs }): ReactElement => (
    <>
      <Day day={day} />
      <Aside>{formats.time(at)}</Aside>
    </>
  );
  return (
    <Col<{ id: Id; day: string; at: EpochMs }>
      source="day"
      label={t('trade.date')}
      sortable
      render={render}
    />
  );
}
