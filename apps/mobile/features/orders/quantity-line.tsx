import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { GUTTER, SPACE, Stepper, Text, themedStyles } from '../../ui';

interface QuantityLineProps extends ComponentProps<typeof Stepper> {
  title: string;
  detail: string;
  /** For a pack or another part of the product named above it. */
  secondary?: boolean;
}

/** What is counted and at what rate, with its stepper under the thumb. */
export function QuantityLine({
  title,
  detail,
  secondary,
  ...stepper
}: QuantityLineProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <View style={styles.words}>
        <Text bold={!secondary}>{title}</Text>
        {detail !== '' && (
          <Text size="caption" color="inkSoft">
            {detail}
          </Text>
        )}
      </View>
      <Stepper {...stepper} />
    </View>
  );
}

interface GoodsRowProps {
  highlighted?: boolean;
  testID?: string;
  children: ReactNode;
}

/** One product's row: its `QuantityLine`s and what is said about them. */
export function GoodsRow({ highlighted, testID, children }: GoodsRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View testID={testID} style={[styles.row, highlighted && styles.highlighted]}>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    gap: SPACE.xs,
    paddingStart: GUTTER,
    paddingEnd: SPACE.md,
    paddingVertical: SPACE.sm,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  highlighted: { backgroundColor: colors.glaze },
  // On a narrow screen the stepper drops under the words, and still keeps to the end.
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACE.sm,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
}));
