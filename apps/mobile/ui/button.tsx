import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon } from './icon';
import type { IconName } from './icon-set';
import { Text } from './text';
import { type ColorName, MAIN_ACTION_HEIGHT, RADIUS, SPACE, TARGET, useColors } from './theme';
import { Touchable } from './touchable';
import { type Action, useSingleFlight } from './use-single-flight';

const KINDS = {
  primary: { color: 'onCobalt', ground: 'cobalt' },
  secondary: { color: 'cobalt', ground: 'glaze' },
  danger: { color: 'owes', ground: 'owesGround' },
  quiet: { color: 'cobalt', ground: null },
  header: { color: 'onHeader', ground: null },
} as const satisfies Record<string, { color: ColorName; ground: ColorName | null }>;

export interface ButtonProps {
  label: string;
  onPress: Action;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  disabled?: boolean;
  /** Shares a row with its siblings. */
  grow?: boolean;
  /** 48 dp high, for a primary button that is not the screen's main action. */
  compact?: boolean;
  /** Cuts the label short, for one that holds a name. */
  oneLine?: boolean;
  testID?: string;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  disabled,
  grow,
  compact = kind !== 'primary',
  oneLine,
  testID,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { run, busy } = useSingleFlight(onPress);
  const { color, ground } = KINDS[kind];
  return (
    <Touchable
      onPress={run}
      disabled={disabled}
      aria-busy={busy}
      testID={testID}
      style={[
        styles.button,
        { minHeight: compact ? TARGET : MAIN_ACTION_HEIGHT },
        ground && { backgroundColor: colors[ground] },
        grow && styles.grow,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!busy && icon && <Icon name={icon} color={color} size={20} />}
      <Text
        bold
        size={compact ? 'body' : 'row'}
        color={color}
        align="center"
        numberOfLines={oneLine ? 1 : undefined}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<ButtonProps, 'grow' | 'compact' | 'oneLine'> {
  icon: IconName;
}

/** A round button whose label is spoken, not shown. */
export function IconButton({
  label,
  icon,
  onPress,
  kind = 'quiet',
  disabled,
  testID,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  const { run } = useSingleFlight(onPress);
  const { color, ground } = KINDS[kind];
  return (
    <Touchable
      aria-label={label}
      onPress={run}
      disabled={disabled}
      testID={testID}
      style={[styles.round, ground && { backgroundColor: colors[ground] }]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
  },
  grow: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
  round: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
