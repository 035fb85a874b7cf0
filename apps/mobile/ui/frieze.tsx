import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from './theme';

const HEIGHT = 14;
const PITCH = 22;

/** The outline of a star whose points alternate between two radii. */
function starPath(x: number, y: number, points: number, outer: number, inner: number): string {
  const corners = Array.from({ length: points * 2 }, (_, index) => {
    const radius = index % 2 === 0 ? outer : inner;
    const angle = (Math.PI * index) / points;
    return `${(x + radius * Math.cos(angle)).toFixed(1)} ${(y + radius * Math.sin(angle)).toFixed(1)}`;
  });
  return `M${corners.join('L')}Z`;
}

/** The band of eight-pointed stars and diamonds that ends a header. */
export const Frieze = memo(function Frieze(): ReactElement {
  const colors = useColors();
  const { width } = useWindowDimensions();
  const centres = Array.from({ length: Math.ceil(width / PITCH) + 1 }, (_, index) => index * PITCH);
  const stars = centres.map((x) => starPath(x + PITCH / 2, HEIGHT / 2, 8, 5.4, 3.7));
  const diamonds = centres.map((x) => starPath(x, HEIGHT / 2, 2, 2.6, 2.6));
  return (
    <View aria-hidden style={{ backgroundColor: colors.headerWell, overflow: 'hidden' }}>
      <Svg width={width} height={HEIGHT}>
        <Path d={stars.join('')} fill={colors.turquoise} />
        <Path d={diamonds.join('')} fill={colors.onHeader} />
      </Svg>
    </View>
  );
});

export function Star({ size = 14 }: { size?: number }): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 20 20">
        <Path d={starPath(10, 10, 8, 10, 7)} fill={colors.turquoise} />
      </Svg>
    </View>
  );
}
