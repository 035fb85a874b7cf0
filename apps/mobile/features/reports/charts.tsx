import { type Method, METHODS, type Minor } from '@fob/domain';
import { type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { BarChart, PieChart } from 'react-native-gifted-charts';
import {
  type ColorName,
  Figure,
  GUTTER,
  Inline,
  Stack,
  Text,
  useColors,
  useFormats,
} from '../../ui';
import type { SalesBars } from './sales-bars';

const BAR_CHART_HEIGHT = 130;
const AXIS_LABELS = 8;
const METHOD_COLORS: Record<Method, ColorName> = {
  cash: 'cobalt',
  bank: 'turquoise',
  cheque: 'waiting',
};

/** A chart runs left to right in every language. The figures beside it are what is read aloud. */
function Chart({ children }: { children: ReactNode }): ReactElement {
  return (
    <View aria-hidden pointerEvents="none" {...{ dir: 'ltr' }} style={{ direction: 'ltr' }}>
      {children}
    </View>
  );
}

export function SalesChart({ bars }: Pick<SalesBars, 'bars'>): ReactElement {
  const colors = useColors();
  const formats = useFormats();
  const width = useWindowDimensions().width - 2 * GUTTER;
  const step = width / bars.length;
  const highest = Math.max(1, ...bars.map((bar) => bar.salesMinor));
  const every = Math.ceil(bars.length / AXIS_LABELS);
  return (
    <Stack gap="none">
      <Text size="caption" color="inkSoft">
        {formats.money(highest)}
      </Text>
      <Chart>
        <BarChart
          data={bars.map(({ salesMinor }) => ({ value: Math.max(0, salesMinor) }))}
          width={width}
          height={BAR_CHART_HEIGHT}
          maxValue={highest}
          noOfSections={2}
          barWidth={step * 0.7}
          spacing={step * 0.3}
          initialSpacing={step * 0.15}
          endSpacing={0}
          barBorderTopLeftRadius={step * 0.35}
          barBorderTopRightRadius={step * 0.35}
          frontColor={colors.cobalt}
          rulesColor={colors.line}
          xAxisColor={colors.line}
          yAxisThickness={0}
          yAxisLabelWidth={0}
          xAxisLabelsHeight={0}
          hideYAxisText
          disableScroll
          disablePress
        />
        {bars.map(
          ({ part }, i) =>
            i % every === 0 && (
              <Text
                key={i}
                size="caption"
                color="inkSoft"
                align="center"
                style={{
                  position: 'absolute',
                  bottom: -12,
                  start: (i + 0.5) * step - 12,
                  width: 24,
                }}
              >
                {formats.number(part)}
              </Text>
            ),
        )}
      </Chart>
    </Stack>
  );
}

export function MethodsChart({
  collections,
}: {
  collections: Record<Method, Minor>;
}): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const formats = useFormats();
  const slices = METHODS.filter((method) => collections[method] > 0).map((method) => ({
    value: collections[method],
    color: colors[METHOD_COLORS[method]],
  }));
  return (
    <Inline gap="md">
      {slices.length > 0 && (
        <Chart>
          <PieChart
            donut
            data={slices}
            radius={38}
            innerRadius={22}
            innerCircleColor={colors.ground}
          />
        </Chart>
      )}
      <Stack grow gap="xs">
        {METHODS.map((method) => (
          <Inline key={method}>
            <View
              style={{
                width: 10,
                height: 10,
                borderRadius: 5,
                backgroundColor: colors[METHOD_COLORS[method]],
              }}
            />
            <Stack grow>
              <Figure
                label={t(`payments.methods.${method}`)}
                value={formats.amount(collections[method])}
                testID={`collected-${method}`}
              />
            </Stack>
          </Inline>
        ))}
      </Stack>
    </Inline>
  );
}
