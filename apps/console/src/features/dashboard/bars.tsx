import type { Id } from '@fob/domain';
import type { Ranked, RouteProgress } from '@fob/protocol';
import Box from '@mui/material/Box';
import type { ReactElement, ReactNode } from 'react';
import { Money, RowLink, useFormats, useText } from '../../kit';
import { PILL_RADIUS } from '../../theme/tokens';
import { Aside, filteredPath } from '../../trade';

interface BarProps {
  to: string;
  name: string;
  amountMinor: number;
  /** From 0 to 1. The figures beside the bar say the same in words. */
  share: number;
  children?: ReactNode;
}

function Bar({ to, name, amountMinor, share, children }: BarProps): ReactElement {
  return (
    <Box sx={{ mb: 1.5, typography: 'body2' }}>
      <Box sx={{ display: 'flex', justifyContent: 'space-between', gap: 1 }}>
        <RowLink to={to}>{name}</RowLink>
        <Money minor={amountMinor} />
      </Box>
      <Box sx={{ my: 0.5, bgcolor: 'look.glaze', borderRadius: PILL_RADIUS }}>
        <Box
          style={{ width: `${share * 100}%` }}
          sx={{ height: 6, bgcolor: 'look.turquoise', borderRadius: PILL_RADIUS }}
        />
      </Box>
      {children}
    </Box>
  );
}

export function Ranking({
  rows,
  pathOf,
}: {
  rows: Ranked[];
  pathOf: (id: Id) => string;
}): ReactNode {
  const t = useText();
  const [top] = rows;
  if (!top) return <Aside>{t('dashboard.noSales')}</Aside>;
  return rows.map(({ id, ...row }) => (
    <Bar key={id} {...row} to={pathOf(id)} share={row.amountMinor / top.amountMinor} />
  ));
}

export function RouteBars({ routes, day }: { routes: RouteProgress[]; day: string }): ReactNode {
  const t = useText();
  const { number } = useFormats();
  if (routes.length === 0) return <Aside>{t('dashboard.noRoutes')}</Aside>;
  return routes.map(({ id, name, shopCount, visitedCount, bookedMinor }) => (
    <Bar
      key={id}
      to={filteredPath('/visits', { routeId: id, from: day, to: day })}
      name={name}
      amountMinor={bookedMinor}
      share={visitedCount / Math.max(1, shopCount)}
    >
      <Aside>
        {t('dashboard.visited', { visited: number(visitedCount), shops: number(shopCount) })}
      </Aside>
    </Bar>
  ));
}
