import { ENTRY_TYPES } from '@fob/domain';
import LedgerIcon from '@mui/icons-material/MenuBookOutlined';
import type { ReactElement } from 'react';
import { ListPage, useText } from '../../kit';
import { OneOfFilter, ShopWorkFilters } from '../../trade';
import { LedgerTable } from './ledger-table';

export default function LedgerList(): ReactElement {
  const t = useText();
  return (
    <ListPage
      list="ledger"
      title={t('accounts.title')}
      filters={
        <ShopWorkFilters>
          <OneOfFilter
            source="type"
            label="trade.type"
            values={ENTRY_TYPES}
            textOf={(type) => `trade.${type}`}
          />
        </ShopWorkFilters>
      }
      empty={{ icon: LedgerIcon, title: t('accounts.empty'), hint: t('accounts.emptyHint') }}
    >
      <LedgerTable />
    </ListPage>
  );
}
