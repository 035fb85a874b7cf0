import SellIcon from '@mui/icons-material/SellOutlined';
import type { ReactElement } from 'react';
import { useText } from '../../kit';
import { SheetList } from '../../records/sheet-list';
import { PriceTabs, useGroupSheet } from './price-groups';

export default function GroupList(): ReactElement {
  const t = useText();
  return (
    <SheetList
      sheet={useGroupSheet()}
      title={t('prices.groups')}
      purpose={t('prices.groupsPurpose')}
      icon={SellIcon}
      tabs={<PriceTabs />}
    />
  );
}
