import type { Minor } from '@fob/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Inline, TARGET, Text, Touchable, useFormats } from '../../ui';

interface TotalBarProps {
  caption: string;
  totalMinor: Minor;
  /** Leads to the lines behind the total. */
  onPress?: () => void;
  /** The main action. */
  children: ReactNode;
}

/** A screen's footer: the running total beside the button that commits to it. */
export function TotalBar({ caption, totalMinor, onPress, children }: TotalBarProps): ReactElement {
  const total = useFormats().money(totalMinor);
  const figures = (
    <>
      <Inline gap="xs">
        <Text size="caption" color={onPress ? 'cobalt' : 'inkSoft'}>
          {caption}
        </Text>
        {onPress && <Icon name="next" size={14} />}
      </Inline>
      <Text size={total.length > 12 ? 'row' : 'title'} testID="total">
        {total}
      </Text>
    </>
  );
  return (
    <Inline wrap gap="md">
      {onPress ? (
        <Touchable onPress={onPress} style={styles.figures}>
          {figures}
        </Touchable>
      ) : (
        <View style={styles.figures}>{figures}</View>
      )}
      <View style={styles.action}>{children}</View>
    </Inline>
  );
}

const styles = StyleSheet.create({
  figures: { minWidth: 116, minHeight: TARGET, justifyContent: 'center' },
  action: { flexGrow: 1 },
});
