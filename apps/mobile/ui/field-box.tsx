import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Icon } from './icon';
import { Inline, Stack } from './stack';
import { Text } from './text';
import { RADIUS, SPACE, themedStyles } from './theme';

/** The glazed box around an input or a picker's value. */
export function useFieldBox(state: { focused?: boolean; invalid?: boolean } = {}): ViewStyle[] {
  const styles = useStyles();
  if (state.invalid) return [styles.box, styles.invalid];
  return state.focused ? [styles.box, styles.focused] : [styles.box];
}

export interface Labelling {
  label: string;
  hint?: string;
  error?: string;
}

/** A control under its label, with its error or else its hint beneath. */
export function Labelled({
  label,
  hint,
  error,
  children,
}: Labelling & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Stack gap="xs">
      <Text bold size="caption" color="inkSoft">
        {label}
      </Text>
      {children}
      {!!error && (
        <Inline role="alert" gap="xs">
          <Icon name="error" color="owes" size={16} />
          <View style={styles.fill}>
            <Text size="caption" color="owes">
              {error}
            </Text>
          </View>
        </Inline>
      )}
      {!error && !!hint && (
        <Text size="caption" color="inkSoft">
          {hint}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: 52,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.tile,
    borderWidth: 2,
    borderColor: colors.glaze,
    backgroundColor: colors.glaze,
  },
  focused: { borderColor: colors.cobalt },
  invalid: { borderColor: colors.owes },
  fill: { flex: 1 },
}));
