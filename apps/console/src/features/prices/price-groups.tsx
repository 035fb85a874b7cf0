import type { ReactElement } from 'react';
import { PageTabs, useText, WordsInput } from '../../kit';
import type { RecordSheet } from '../../records/record-dialog';

export function PriceTabs(): ReactElement {
  const t = useText();
  const tabs = [
    { path: '/prices', label: t('prices.grid') },
    { path: '/prices/groups', label: t('prices.groups') },
  ];
  return <PageTabs tabs={tabs} />;
}

export function useGroupSheet(): RecordSheet<'priceGroups'> {
  const t = useText();
  return {
    table: 'priceGroups',
    blank: { name: '' },
    addLabel: t('prices.addGroup'),
    removeHint: t('prices.removeGroupHint'),
    inputs: <WordsInput source="name" label={t('kit.name')} isRequired autoFocus />,
  };
}
