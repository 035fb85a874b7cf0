import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import type { IconName } from './icon-set';
import { Text } from './text';
import { RADIUS, SPACE, type Tone, TONES, useColors } from './theme';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  testID?: string;
}

/** A state in a word. It is as wide as its parent allows, so put it in an `Inline`. */
export function Badge({ label, tone = 'plain', icon, testID }: BadgeProps): ReactElement {
  const colors = useColors();
  const { color, ground } = TONES[tone];
  return (
    <View testID={testID} style={[styles.badge, { backgroundColor: colors[ground] }]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text bold size="caption" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const WORK_MARKS = {
  pending: { tone: 'waiting', icon: 'pending' },
  held: { tone: 'waiting', icon: 'alert' },
  failed: { tone: 'owes', icon: 'offline' },
  rejected: { tone: 'owes', icon: 'error' },
} as const satisfies Record<string, { tone: Tone; icon: IconName }>;

export type WorkState = keyof typeof WORK_MARKS | 'synced';

/** Marks work that the office does not have yet. Synced work carries no mark. */
export function WorkMark({ state }: { state: WorkState }): ReactElement | null {
  const { t } = useTranslation();
  if (state === 'synced') return null;
  return <Badge label={t(`ui.work.${state}`)} {...WORK_MARKS[state]} />;
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACE.xs,
    minHeight: 22,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.tile,
  },
  label: { flexShrink: 1 },
});
