import type { ReactElement, ReactNode } from 'react';
import { PixelRatio, View } from 'react-native';
import { Arch } from './arch';
import type { IconName } from './icon-set';
import { Text } from './text';
import { type ColorName, RADIUS, SPACE, themedStyles } from './theme';
import { Touchable } from './touchable';
import { type Action, useSingleFlight } from './use-single-flight';

/** Lays `Tile`s and `Stat`s out in two columns. */
export function TileGrid({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().grid}>{children}</View>;
}

interface TileProps {
  icon: IconName;
  label: string;
  onPress: Action;
  disabled?: boolean;
}

export function Tile({ icon, label, onPress, disabled }: TileProps): ReactElement {
  const styles = useStyles();
  const { run } = useSingleFlight(onPress);
  return (
    <Touchable onPress={run} disabled={disabled} style={[styles.panel, styles.cell]}>
      <Arch icon={icon} tone="solid" width={32} />
      <Text bold>{label}</Text>
    </Touchable>
  );
}

interface StatProps {
  label: string;
  value: string;
  color?: ColorName;
  testID?: string;
}

/** A figure under its name, as a cell of a `TileGrid`. */
export function Stat({ label, value, color, testID }: StatProps): ReactElement {
  const styles = useStyles();
  return (
    // A long amount takes the whole row, since it must never break between its digits.
    <View style={[styles.panel, styles.cell, styles.tight, value.length > 13 && styles.wide]}>
      <Text size="caption" color="inkSoft">
        {label}
      </Text>
      <Text bold size={value.length > 11 ? 'body' : 'row'} color={color} testID={testID}>
        {value}
      </Text>
    </View>
  );
}

/** A glazed ground for things that belong together. */
export function Panel({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().panel}>{children}</View>;
}

const useStyles = themedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  panel: {
    padding: SPACE.md,
    gap: SPACE.sm,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.glaze,
  },
  // Large text takes the grid down to one column, before a word would have to break.
  wide: { flexBasis: '100%' },
  cell: { flexGrow: 1, flexBasis: '40%', minWidth: 112 * PixelRatio.getFontScale() },
  tight: { gap: 0 },
}));
