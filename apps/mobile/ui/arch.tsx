import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Icon } from './icon';
import type { IconName } from './icon-set';
import { Text } from './text';
import { type Tone, TONES, useColors } from './theme';

interface ArchProps {
  icon?: IconName;
  /** A short figure, shown when there is no icon. */
  label?: string;
  tone?: Tone;
  width?: number;
}

/** A round top on a square foot. */
export function archShape(width: number): ViewStyle {
  return {
    width,
    height: Math.round(width * 1.14),
    paddingTop: Math.round(width * 0.1),
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 4,
    borderTopLeftRadius: width / 2,
    borderTopRightRadius: width / 2,
  };
}

export function Arch({ icon, label = '', tone = 'cobalt', width = 38 }: ArchProps): ReactElement {
  const colors = useColors();
  const { color, ground } = TONES[tone];
  return (
    <View style={[archShape(width), { backgroundColor: colors[ground] }]}>
      {icon ? (
        <Icon name={icon} color={color} size={Math.round(width * 0.52)} />
      ) : (
        <Text
          bold
          size={label.length > 2 ? 'caption' : 'body'}
          color={color}
          maxFontSizeMultiplier={1.2}
        >
          {label}
        </Text>
      )}
    </View>
  );
}
