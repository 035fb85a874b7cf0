import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Arch } from './arch';
import { Star } from './frieze';
import { Icon } from './icon';
import type { IconName } from './icon-set';
import { Text } from './text';
import { type ColorName, GUTTER, SPACE, themedStyles, type Tone } from './theme';
import { Touchable } from './touchable';
import { type Action, useSingleFlight } from './use-single-flight';

export interface RowProps {
  title: string;
  subtitle?: string;
  /** Drawn in an arch of this `tone`. */
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** Shown at the end, in place of the chevron. Not for controls. */
  trailing?: ReactNode;
  /** Controls at the end, outside the area that `onPress` covers. */
  actions?: ReactNode;
  /** More lines, under the subtitle. */
  children?: ReactNode;
  onPress?: Action;
  /** Makes the row a radio button, or a checkbox when `multiple`. */
  checked?: boolean;
  multiple?: boolean;
  highlighted?: boolean;
  testID?: string;
}

export function Row(props: RowProps): ReactElement {
  const { onPress, checked, multiple, highlighted, actions, testID } = props;
  const styles = useStyles();
  const { run } = useSingleFlight(onPress);
  const choiceRole = multiple ? 'checkbox' : 'radio';
  return (
    <View testID={testID} style={[styles.row, (highlighted ?? checked) && styles.highlighted]}>
      {onPress ? (
        <Touchable
          role={checked === undefined ? 'button' : choiceRole}
          aria-checked={checked}
          onPress={run}
          style={styles.content}
        >
          <RowContent {...props} />
        </Touchable>
      ) : (
        <View style={styles.content}>
          <RowContent {...props} />
        </View>
      )}
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

function RowContent(props: RowProps): ReactElement {
  const { title, subtitle, icon, tone, leading, trailing, checked, children } = props;
  const styles = useStyles();
  const leadsOn = props.onPress && !trailing && !props.actions && checked === undefined;
  return (
    <>
      {icon ? <Arch icon={icon} tone={tone} /> : leading}
      <View style={styles.lines}>
        <Text bold>{title}</Text>
        {!!subtitle && (
          <Text size="caption" color="inkSoft">
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
      {checked !== undefined && (
        <View style={[styles.tick, props.multiple && styles.square, checked && styles.ticked]}>
          {checked && <Icon name="check" size={16} color="onCobalt" />}
        </View>
      )}
      {leadsOn && <Icon name="next" color="inkSoft" size={20} />}
    </>
  );
}

/** Heads a group of rows on a `flush` screen, or of anything else when not `inset`. */
export function SectionTitle({
  title,
  inset = true,
}: {
  title: string;
  inset?: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.section, inset && styles.sectionInset]}>
      <Star size={12} />
      <Text role="heading" aria-level={2} bold color="cobalt" style={styles.shrink}>
        {title}
      </Text>
    </View>
  );
}

interface FigureProps {
  label: string;
  value: string;
  /** For the line that the others add up to. */
  strong?: boolean;
  /** As on a `Text`. */
  ltr?: boolean;
  color?: ColorName;
  testID?: string;
}

/** A name and its value on one line, as in a bill's totals. */
export function Figure({ label, value, strong, ltr, color, testID }: FigureProps): ReactElement {
  const styles = useStyles();
  const size = strong ? 'row' : 'body';
  return (
    <View style={styles.figure}>
      <Text size={size} color={strong ? 'ink' : 'inkSoft'} style={styles.shrink}>
        {label}
      </Text>
      <Text
        bold
        ltr={ltr}
        size={size}
        color={color}
        align="end"
        testID={testID}
        style={styles.value}
      >
        {value}
      </Text>
    </View>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  highlighted: { backgroundColor: colors.glaze },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 56,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACE.sm,
  },
  lines: { flex: 1 },
  trailing: { alignItems: 'flex-end', maxWidth: '50%' },
  actions: { flexDirection: 'row', marginStart: -SPACE.md, paddingEnd: SPACE.sm },
  tick: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    borderWidth: 2,
    borderColor: colors.inkSoft,
  },
  square: { borderRadius: 6 },
  ticked: { backgroundColor: colors.cobalt, borderColor: colors.cobalt },
  section: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  sectionInset: { paddingHorizontal: GUTTER, paddingTop: SPACE.lg, paddingBottom: SPACE.xs },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.md },
  shrink: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1 },
  divider: { height: 1, backgroundColor: colors.line },
}));
