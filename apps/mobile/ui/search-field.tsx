import { LIMITS } from '@fob/domain';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './button';
import { useFieldBox } from './field-box';
import { Icon } from './icon';
import { Input, type InputProps } from './input';
import { GUTTER, SPACE } from './theme';

interface SearchFieldProps extends InputProps {
  label: string;
  onChangeText: (text: string) => void;
  /** A button beside the field. */
  action?: ReactNode;
}

/** Sits between the header and a list, and keeps the gutter itself. */
export function SearchField({ label, action, ...input }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  return (
    <View style={styles.bar}>
      <View style={[useFieldBox({ focused }), styles.box]}>
        <Icon name="search" color="inkSoft" size={20} />
        <Input
          role="searchbox"
          aria-label={label}
          placeholder={label}
          returnKeyType="search"
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={LIMITS.nameChars}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          {...input}
        />
        {input.value !== '' && (
          <IconButton icon="close" label={t('ui.clear')} onPress={() => input.onChangeText('')} />
        )}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: GUTTER,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.xs,
  },
  box: { flex: 1, paddingEnd: 0 },
});
