import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Directed } from './directed';
import { Star } from './frieze';
import { Text } from './text';
import { GUTTER, RADIUS, SPACE, themedStyles } from './theme';
import { ToastOutlet } from './toast';
import { useKeyboardShown } from './use-keyboard-shown';

export interface SheetFrameProps {
  title: string;
  onClose: () => void;
  /** As on a `Screen`. */
  body?: 'padded' | 'flush' | 'fill';
  footer?: ReactNode;
  children?: ReactNode;
}

const RISE_MS = 140;
const DISMISSAL_MS = 50;

function useRise(): Animated.Value {
  const [offset] = useState(() => new Animated.Value(SPACE.xl * 2));
  useEffect(() => {
    const useNativeDriver = Platform.OS !== 'web';
    const rise = Animated.timing(offset, { toValue: 0, duration: RISE_MS, useNativeDriver });
    rise.start();
    return () => rise.stop();
  }, [offset]);
  return offset;
}

/** iOS refuses to present a modal while the one that it replaces is being dismissed. */
function useTurnToShow(): boolean {
  const [ready, setReady] = useState(Platform.OS !== 'ios');
  useEffect(() => {
    const timer = setTimeout(() => setReady(true), DISMISSAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return ready;
}

/** The arched panel that rises from the bottom. It is open for as long as it is rendered. */
export function SheetFrame({
  title,
  onClose,
  body = 'padded',
  footer,
  children,
}: SheetFrameProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = useKeyboardShown() ? 0 : insets.bottom;
  const visible = useTurnToShow();
  const translateY = useRise();
  return (
    <Modal
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <Directed>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.scrim, { paddingTop: insets.top + SPACE.xl }]}
        >
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          <Animated.View
            style={[
              styles.sheet,
              body === 'fill' && styles.fill,
              { paddingBottom, transform: [{ translateY }] },
            ]}
          >
            <View style={styles.crown}>
              <Star />
            </View>
            <View style={styles.heading}>
              <Text role="heading" size="row" style={styles.fill}>
                {title}
              </Text>
              <IconButton icon="close" label={t('ui.close')} onPress={onClose} />
            </View>
            {body === 'fill' ? (
              <View style={styles.fill}>{children}</View>
            ) : (
              <ScrollView
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={body === 'padded' && styles.padded}
              >
                {children}
              </ScrollView>
            )}
            {footer && <View style={styles.footer}>{footer}</View>}
          </Animated.View>
        </KeyboardAvoidingView>
        <ToastOutlet />
      </Directed>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.line,
    backgroundColor: colors.ground,
  },
  fill: { flex: 1 },
  crown: { alignItems: 'center', paddingTop: SPACE.sm, marginBottom: -SPACE.xs },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: GUTTER,
    paddingEnd: SPACE.xs,
  },
  padded: { paddingHorizontal: GUTTER, paddingBottom: GUTTER, gap: SPACE.md },
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: GUTTER,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.md,
  },
}));
