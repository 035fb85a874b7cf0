import { addDays, type Day as DayText, isDay } from '@fob/domain';
import type { Dashboard } from '@fob/protocol';
import Box from '@mui/material/Box';
import Button from '@mui/material/Button';
import type { ReactElement } from 'react';
import { Link, useSearchParams } from 'react-router-dom';
import { Day, Loaded, Money, Page, useFormats, useText } from '../../kit';
import { accountPath, filteredPath, Part, productPath, Tile, Tiles, useReport } from '../../trade';
import { StartReminder } from '../start/start-reminder';
import { Ranking, RouteBars } from './bars';
import { TrendChart } from './trend-chart';

const REFRESH_MS = 60_000;

const WAITING_LOOK = { bgcolor: 'look.waitingGround', color: 'look.waiting' };

function Waiting({ waiting }: Dashboard): ReactElement {
  const t = useText();
  const formats = useFormats();
  const paths: Record<keyof Dashboard['waiting'], string> = {
    reviews: '/reviews',
    openOrders: '/deliveries',
    chequesDue: filteredPath('/cheques', { state: 'held', dueBy: formats.today() }),
    cashDays: filteredPath('/cash-days', { awaitsCashier: true }),
  };
  const pending = (Object.keys(paths) as (keyof typeof paths)[]).filter(
    (work) => waiting[work] > 0,
  );
  return (
    <Box sx={{ display: 'flex', flexWrap: 'wrap', gap: 1, mb: 2, '&:empty': { display: 'none' } }}>
      {pending.map((work) => (
        <Button key={work} size="small" component={Link} to={paths[work]} sx={WAITING_LOOK}>
          {t(`dashboard.${work}`, { count: formats.number(waiting[work]) })}
        </Button>
      ))}
    </Box>
  );
}

function Figures({ figures, collections }: Dashboard): ReactElement {
  const t = useText();
  const formats = useFormats();
  return (
    <Tiles>
      <Tile
        label={t('dashboard.booked')}
        detail={t('dashboard.orderCount', { count: formats.number(figures.orderCount) })}
      >
        <Money minor={figures.bookedMinor} />
      </Tile>
      <Tile label={t('dashboard.sales')} detail={t('dashboard.salesHint')}>
        <Money minor={figures.salesMinor} />
      </Tile>
      <Tile
        label={t('dashboard.collected')}
        detail={t('dashboard.inCash', { amount: formats.money(collections.cash) })}
      >
        <Money minor={figures.collectedMinor} />
      </Tile>
      <Tile label={t('expenses.title')}>
        <Money minor={figures.expensesMinor} />
      </Tile>
    </Tiles>
  );
}

function Board(board: Dashboard): ReactElement {
  const t = useText();
  const gridTemplateColumns = 'repeat(auto-fit, minmax(min(260px, 100%), 1fr))';
  return (
    <>
      <Waiting {...board} />
      <Figures {...board} />
      <Part title={t('dashboard.trend')}>
        <TrendChart trend={board.trend} />
      </Part>
      <Box sx={{ display: 'grid', gridTemplateColumns, columnGap: 4 }}>
        <Part title={t('dashboard.routes')}>
          <RouteBars routes={board.routes} day={board.figures.day} />
        </Part>
        <Part title={t('dashboard.topShops')}>
          <Ranking rows={board.topCustomers} pathOf={accountPath} />
        </Part>
        <Part title={t('dashboard.topProducts')}>
          <Ranking rows={board.topProducts} pathOf={productPath} />
        </Part>
      </Box>
    </>
  );
}

export default function DashboardPage(): ReactElement {
  const t = useText();
  const today = useFormats().today();
  const asked = useSearchParams()[0].get('day') ?? '';
  const day = isDay(asked) ? asked : today;
  const board = useReport('dashboard', { day }, { refreshMs: REFRESH_MS });
  const pathTo = (other: DayText): string => (other === today ? '/' : `/?day=${other}`);
  const actions = (
    <>
      <Button variant="outlined" component={Link} to={pathTo(addDays(day, -1))}>
        {t('dashboard.earlier')}
      </Button>
      <Button
        variant="outlined"
        component={Link}
        to={pathTo(addDays(day, 1))}
        disabled={day >= today}
      >
        {t('dashboard.later')}
      </Button>
    </>
  );
  return (
    <Page
      title={t(day === today ? 'dashboard.title' : 'dashboard.otherDay')}
      subtitle={<Day day={day} />}
      actions={actions}
    >
      <StartReminder />
      <Loaded query={board}>{(data) => <Board {...data} />}</Loaded>
    </Page>
  );
}
