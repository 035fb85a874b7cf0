import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon } from './icon';
import type { IconName } from './icon-set';
import { Text } from './text';
import { GUTTER, RADIUS, SPACE, TARGET, themedStyles } from './theme';
import { Touchable } from './touchable';
import { type Action, useSingleFlight } from './use-single-flight';

interface ChipProps {
  label: string;
  onPress: Action;
  /** Shares a row with its siblings. */
  grow?: boolean;
  selected?: boolean;
  icon?: IconName;
  /** `radio` is one of several; `menu` opens a choice. */
  kind?: 'button' | 'radio' | 'checkbox' | 'menu';
}

export function Chip({
  label,
  onPress,
  selected = false,
  grow,
  icon,
  kind = 'button',
}: ChipProps): ReactElement {
  const styles = useStyles();
  const { run } = useSingleFlight(onPress);
  const color = selected ? 'onCobalt' : 'cobalt';
  const checkable = kind === 'radio' || kind === 'checkbox';
  return (
    <Touchable
      role={checkable ? kind : 'button'}
      aria-checked={checkable ? selected : undefined}
      onPress={run}
      style={[styles.target, grow && styles.grow]}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text bold color={color} style={styles.label}>
          {label}
        </Text>
        {kind === 'menu' && <Icon name="down" size={16} color={color} />}
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls sideways, from edge to edge. */
export function ChipBar({
  hidden,
  children,
}: {
  hidden?: boolean;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={hidden && styles.hidden}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.bar}
      >
        {children}
      </ScrollView>
    </View>
  );
}

export interface Option<V> {
  value: V;
  label: string;
  detail?: string;
  icon?: IconName;
}

interface ChoiceChipsProps<V> {
  label: string;
  options: readonly Option<V>[];
  value: V;
  onChange: (value: V) => void;
}

/** A choice among a few, all in view. */
export function ChoiceChips<V>({
  label,
  options,
  value,
  onChange,
}: ChoiceChipsProps<V>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={useStyles().group}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          kind="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { minHeight: TARGET, maxWidth: '100%', justifyContent: 'center', paddingVertical: 2 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    minHeight: 38,
    minWidth: TARGET,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.ground,
  },
  grow: { flexGrow: 1 },
  selected: { backgroundColor: colors.cobalt, borderColor: colors.cobalt },
  label: { flexShrink: 1 },
  // Not `display: none`, under which a phone would take away a chip's open sheet too.
  hidden: { height: 0, overflow: 'hidden' },
  bar: { gap: SPACE.sm, paddingHorizontal: GUTTER, paddingVertical: 2 },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
}));
