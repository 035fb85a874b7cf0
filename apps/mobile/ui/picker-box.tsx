import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFieldBox } from './field-box';
import { Icon } from './icon';
import type { IconName } from './icon-set';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

interface PickerBoxProps extends Omit<TouchableProps, 'children'> {
  label: string;
  shown: string;
  icon: IconName;
  invalid?: boolean;
}

/** Looks like a field, and opens a picker. */
export function PickerBox({ label, shown, icon, invalid, ...rest }: PickerBoxProps): ReactElement {
  return (
    <Touchable aria-label={`${label}: ${shown}`} {...rest} style={useFieldBox({ invalid })}>
      <Text style={styles.value}>{shown}</Text>
      <Icon name={icon} size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ value: { flex: 1 } });
