import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import type { IconName } from './icon-set';
import { Text } from './text';
import { RADIUS, SPACE, TARGET, type Tone, TONES, useColors } from './theme';
import { Touchable } from './touchable';

const TONE_ICONS: Record<Tone, IconName> = {
  plain: 'info',
  cobalt: 'info',
  solid: 'info',
  good: 'done',
  waiting: 'alert',
  owes: 'error',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  /** Smaller, for where room is short. */
  dense?: boolean;
  icon?: IconName;
  /** Makes the whole notice lead to what it is about. */
  onPress?: () => void;
  /** Buttons, under the message. */
  children?: ReactNode;
  testID?: string;
}

/** A warning, an error or a hint that stays in view. */
export function Notice({
  message,
  title,
  tone = 'waiting',
  dense,
  icon,
  onPress,
  children,
  testID,
}: NoticeProps): ReactElement {
  const colors = useColors();
  const { color, ground } = TONES[tone];
  const style = [styles.notice, dense && styles.dense, { backgroundColor: colors[ground] }];
  const content = (
    <>
      <Icon name={icon ?? TONE_ICONS[tone]} color={color} size={20} />
      <View style={styles.lines}>
        {!!title && (
          <Text bold color={color}>
            {title}
          </Text>
        )}
        <Text size={title || dense ? 'caption' : 'body'} color={color}>
          {message}
        </Text>
        {children}
      </View>
      {onPress && <Icon name="next" color={color} size={20} />}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} testID={testID} style={style}>
      {content}
    </Touchable>
  ) : (
    <View role={tone === 'owes' ? 'alert' : undefined} testID={testID} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: TARGET,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.tile,
  },
  dense: { minHeight: 0, gap: SPACE.sm, paddingVertical: SPACE.xs },
  lines: { flex: 1 },
});
