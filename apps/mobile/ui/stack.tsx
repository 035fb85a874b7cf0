import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { GUTTER, SPACE } from './theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACE | 'none';
  /** Takes the room that its siblings leave. */
  grow?: boolean;
  /** Keeps the screen's gutter on every side, or at the `sides` for a block among rows. */
  padded?: boolean | 'sides';
  align?: ViewStyle['alignItems'];
}

/** Children one under another. */
export function Stack({
  gap = 'md',
  grow,
  padded,
  align,
  style,
  ...rest
}: StackProps): ReactElement {
  const layout: ViewStyle = { gap: gap === 'none' ? 0 : SPACE[gap], alignItems: align };
  return (
    <View
      {...rest}
      style={[layout, grow && GROW, padded && (padded === 'sides' ? SIDES : PADDED), style]}
    />
  );
}

interface InlineProps extends StackProps {
  wrap?: boolean;
  /** Pushes the first and last child to the two ends. */
  spread?: boolean;
}

/** Children side by side, in the direction of reading. */
export function Inline({
  gap = 'sm',
  align = 'center',
  wrap,
  spread,
  style,
  ...rest
}: InlineProps): ReactElement {
  const layout: ViewStyle = {
    flexDirection: 'row',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    justifyContent: spread ? 'space-between' : 'flex-start',
    rowGap: SPACE.xs,
  };
  return <Stack {...rest} gap={gap} align={align} style={[layout, style]} />;
}

const GROW: ViewStyle = { flex: 1, minWidth: 0 };
const SIDES: ViewStyle = { paddingHorizontal: GUTTER, paddingTop: SPACE.sm };
const PADDED: ViewStyle = { padding: GUTTER };
