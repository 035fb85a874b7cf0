import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Frieze } from './frieze';
import { Text } from './text';
import { GUTTER, SPACE, themedStyles } from './theme';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** At the header's end: the sync badge, or `IconButton`s of the kind `header`. */
  actions?: ReactNode;
  /** Drawn on the cobalt, under the title. */
  hero?: ReactNode;
  /** Replaces going back a screen; null hides the button. */
  onBack?: (() => void) | null;
}

export function useIsTab(): boolean {
  return use(BottomTabBarHeightContext) !== undefined;
}

function useGoBack(): (() => void) | null {
  const navigation = use(NavigationContext);
  const isTab = useIsTab();
  return !isTab && navigation?.canGoBack() ? () => navigation.goBack() : null;
}

export const Header = memo(function Header({
  title,
  subtitle,
  actions,
  hero,
  onBack,
}: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const goBack = useGoBack();
  const back = onBack === undefined ? goBack : onBack;
  return (
    <View style={[styles.header, { paddingTop: top }]}>
      <View style={styles.bar}>
        {back && <IconButton kind="header" icon="back" label={t('ui.back')} onPress={back} />}
        <View style={[styles.titles, !back && styles.inset]}>
          <Text
            role="heading"
            size={title.length > 16 ? 'row' : 'title'}
            color="onHeader"
            numberOfLines={2}
          >
            {title}
          </Text>
          {!!subtitle && (
            <Text size="caption" color="onHeaderSoft" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
        </View>
        {actions}
      </View>
      {hero && <View style={styles.hero}>{hero}</View>}
      <Frieze />
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  header: { backgroundColor: colors.header },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingStart: SPACE.xs,
    paddingEnd: SPACE.sm,
    paddingVertical: SPACE.xs,
  },
  titles: { flex: 1, paddingEnd: SPACE.xs },
  inset: { paddingStart: GUTTER - SPACE.xs },
  hero: { paddingHorizontal: GUTTER, paddingBottom: SPACE.md, gap: SPACE.sm },
}));
