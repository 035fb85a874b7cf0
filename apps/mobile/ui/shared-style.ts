import { StyleSheet, type TextStyle } from 'react-native';

const styles = new Map<string, TextStyle>();

/**
 * A style that depends on a few props, built once for each combination of them.
 * On the web an inline style is compiled again on every render, which a long list feels.
 */
export function sharedStyle(key: string, build: () => TextStyle): TextStyle {
  let style = styles.get(key);
  if (!style) styles.set(key, (style = StyleSheet.create({ style: build() }).style));
  return style;
}
