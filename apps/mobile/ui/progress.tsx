import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type ColorName, RADIUS, themedStyles, useColors } from './theme';

interface ProgressProps {
  /** Left out where a figure beside the bar already says the same. */
  label?: string;
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
  track?: ColorName;
}

export function Progress({
  label,
  fraction,
  color = 'turquoise',
  track = 'line',
}: ProgressProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const percent = Math.round(Math.min(1, Math.max(0, fraction || 0)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-hidden={!label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors[track] }]}
    >
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = themedStyles(() => ({ track: { height: 6, borderRadius: RADIUS.pill } }));
