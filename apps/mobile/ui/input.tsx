import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { LOCALE_SCRIPTS, useFontFamily } from './fonts';
import { useLocale } from './locale-context';
import { scriptOf } from './script';
import { TARGET, useColors } from './theme';
import { type Alignment, inputAlignOf, textMetrics, type TextSize } from './typography';

export interface InputProps extends Omit<TextInputProps, 'value'> {
  value: string;
  size?: TextSize;
  bold?: boolean;
  align?: Alignment;
  ref?: Ref<TextInput>;
}

/** A bare text input in the typeface of what is typed. Its container draws the box and the focus. */
export function Input({
  size = 'body',
  bold = false,
  align = 'start',
  style,
  ...rest
}: InputProps): ReactElement {
  const colors = useColors();
  const { locale, rtl } = useLocale();
  const shown = rest.value || rest.placeholder;
  const script = shown ? scriptOf(shown, locale) : LOCALE_SCRIPTS[locale];
  const face = {
    fontFamily: useFontFamily(script, bold),
    fontSize: textMetrics(size, script).fontSize,
    color: colors.ink,
    textAlign: inputAlignOf(align, rtl),
  };
  return (
    <TextInput
      placeholderTextColor={colors.inkSoft}
      cursorColor={colors.cobalt}
      maxFontSizeMultiplier={1.6}
      {...rest}
      style={[styles.input, face, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
