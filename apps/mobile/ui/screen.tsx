import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header, type HeaderProps, useIsTab } from './header';
import { GUTTER, SPACE, themedStyles } from './theme';
import { useKeyboardShown } from './use-keyboard-shown';

interface ScreenProps extends HeaderProps {
  /**
   * - `padded`: scrolls, with the gutter around and a gap between its children;
   * - `flush`: scrolls, for rows that reach the edges;
   * - `fill`: does not scroll, for a `List` or a camera.
   */
  body?: 'padded' | 'flush' | 'fill';
  /** The main action. It stays at the bottom, above the keyboard and the home bar. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function Screen({
  body = 'padded',
  footer,
  children,
  ...header
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTab = useIsTab();
  const keyboardShown = useKeyboardShown();
  // A tab bar or the keyboard already covers the home bar.
  const paddingBottom = isTab || keyboardShown ? 0 : insets.bottom;
  return (
    // Android draws edge to edge and no longer resizes the window, so it needs the padding too.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Header {...header} />
      <View style={[styles.fill, { paddingBottom }]}>
        {body === 'fill' ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={body === 'padded' ? styles.padded : styles.flush}
          >
            {children}
          </ScrollView>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  fill: { flex: 1 },
  padded: { flexGrow: 1, padding: GUTTER, gap: SPACE.lg },
  flush: { flexGrow: 1, paddingBottom: GUTTER },
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACE.sm,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
}));
