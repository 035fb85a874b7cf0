import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Arch, archShape } from './arch';
import { Button } from './button';
import { Star } from './frieze';
import type { IconName } from './icon-set';
import { Text } from './text';
import { SPACE, themedStyles, type Tone, useColors } from './theme';
import type { Action } from './use-single-flight';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  message: string;
  tone?: Tone;
  /** Buttons that do it. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  children,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.picture}>
        <Star />
        <View style={styles.niche}>
          <Arch icon={icon} tone={tone} width={72} />
        </View>
      </View>
      <Text size="row" align="center">
        {title}
      </Text>
      <Text color="inkSoft" align="center">
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

export function LoadingState({ message }: { message?: string }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={useStyles().state}>
      <ActivityIndicator
        size="large"
        color={colors.cobalt}
        aria-label={message ?? t('ui.loading')}
      />
      {!!message && (
        <Text color="inkSoft" align="center">
          {message}
        </Text>
      )}
    </View>
  );
}

export function ErrorState({
  message,
  onRetry,
}: {
  message?: string;
  onRetry?: Action;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="error"
      tone="owes"
      title={t('ui.error.title')}
      message={message ?? t('ui.error.message')}
    >
      {onRetry && <Button kind="secondary" icon="sync" label={t('ui.retry')} onPress={onRetry} />}
    </EmptyState>
  );
}

const useStyles = themedStyles((colors) => ({
  state: { flexGrow: 1, justifyContent: 'center', gap: SPACE.xs, padding: SPACE.xl },
  picture: { alignItems: 'center', gap: SPACE.xs, marginBottom: SPACE.md },
  niche: {
    ...archShape(86),
    height: 96,
    paddingTop: 0,
    borderWidth: 2,
    borderColor: colors.turquoise,
  },
  actions: { gap: SPACE.sm, marginTop: SPACE.md },
}));
