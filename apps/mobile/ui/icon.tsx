import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type IconName, ICONS, MIRRORED_ICONS } from './icon-set';
import { useLocale } from './locale-context';
import { type ColorName, useColors } from './theme';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Always decorative: the control that holds an icon carries the name. */
export const Icon = memo(function Icon({
  name,
  size = 22,
  color = 'cobalt',
}: IconProps): ReactElement {
  const Glyph = ICONS[name];
  const { rtl } = useLocale();
  const colors = useColors();
  return (
    <View aria-hidden style={rtl && MIRRORED_ICONS.has(name) && styles.mirrored}>
      <Glyph size={size} color={colors[color]} strokeWidth={size > 32 ? 1.6 : 2.2} />
    </View>
  );
});

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
