import { unscaleNumber } from '@fob/domain';
import type { DayFigures } from '@fob/protocol';
import Box from '@mui/material/Box';
import { useTheme } from '@mui/material/styles';
import type { ReactElement } from 'react';
import { Bar, BarChart, CartesianGrid, Legend, Tooltip, XAxis, YAxis } from 'recharts';
import { useFormats, useText } from '../../kit';

const CHART_HEIGHT_PX = 260;

export function TrendChart({ trend }: { trend: DayFigures[] }): ReactElement {
  const t = useText();
  const formats = useFormats();
  const { look } = useTheme().palette;
  const axis = { tick: { fill: look.inkSoft, fontSize: 12 }, tickLine: false, stroke: look.line };
  const bar = {
    radius: [6, 6, 0, 0] as [number, number, number, number],
    isAnimationActive: false,
  };
  return (
    <Box dir="ltr">
      <BarChart
        responsive
        data={trend}
        barGap={2}
        title={t('dashboard.trend')}
        style={{ width: '100%', height: CHART_HEIGHT_PX }}
      >
        <CartesianGrid vertical={false} stroke={look.line} />
        <XAxis
          {...axis}
          dataKey="day"
          tickFormatter={(day: string) => formats.number(Number(day.slice(-2)))}
        />
        <YAxis
          {...axis}
          width={72}
          axisLine={false}
          tickFormatter={(minor: number) => formats.number(unscaleNumber(minor, formats.decimals))}
        />
        <Tooltip
          cursor={{ fill: look.glaze }}
          labelFormatter={(day) => formats.day(String(day))}
          formatter={(minor) => formats.money(Number(minor))}
          contentStyle={{ background: look.ground, borderColor: look.line, borderRadius: 8 }}
          itemStyle={{ color: look.ink }}
        />
        <Legend
          itemSorter={null}
          formatter={(name: string) => <span style={{ color: look.ink }}>{name}</span>}
        />
        <Bar {...bar} dataKey="salesMinor" name={t('dashboard.sales')} fill={look.cobalt} />
        <Bar
          {...bar}
          dataKey="collectedMinor"
          name={t('dashboard.collected')}
          fill={look.turquoise}
        />
      </BarChart>
    </Box>
  );
}
