import type { EditableFields, EditableTable } from '@fob/domain';
import type { ListName } from '@fob/protocol';
import type { ReactElement, ReactNode } from 'react';
import { Money, NameOf, useText } from '../../kit';

type FieldName = { [T in EditableTable]: keyof EditableFields<T> }[EditableTable];

const REFERENCES: Partial<Record<FieldName, ListName>> = {
  categoryId: 'categories',
  brandId: 'brands',
  unitId: 'units',
  taxRateId: 'taxRates',
  routeId: 'routes',
  priceGroupId: 'priceGroups',
};

function FieldValue({ name, value }: { name: FieldName; value: unknown }): ReactNode {
  const t = useText();
  const list = REFERENCES[name];
  if (value === null || value === '') return '—';
  if (typeof value === 'boolean') return t(value ? 'audit.yes' : 'audit.no');
  if (typeof value === 'number' && name.endsWith('Minor')) return <Money minor={value} />;
  return list ? <NameOf list={list} id={String(value)} /> : <bdi>{String(value)}</bdi>;
}

/** Each field that was saved, with its new value unless that is a list or a picture. */
export function ChangedFields({ fields }: { fields: object }): ReactElement {
  const t = useText();
  return (
    <>
      {(Object.entries(fields) as [FieldName, unknown][]).map(([name, value], index) => (
        <span key={name}>
          {index > 0 && ' · '}
          {t(`audit.${name}Field`)}
          {name !== 'dataUrl' && (value === null || typeof value !== 'object') && (
            <>
              {': '}
              <FieldValue name={name} value={value} />
            </>
          )}
        </span>
      ))}
    </>
  );
}
