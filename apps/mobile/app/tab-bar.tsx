import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName, SPACE, Text, themedStyles, Touchable, useKeyboardShown } from '../ui';
import type { TabName } from './screen-params';

interface TabBarProps extends BottomTabBarProps {
  tabs: { name: TabName; icon: IconName }[];
}

/** The library's own bar has a fixed height, which would cut Nastaliq and large text off. */
export function TabBar({ tabs, state, navigation, insets }: TabBarProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  if (useKeyboardShown()) return null;
  const current = state.routes[state.index]?.name;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map(({ name, icon }) => {
        const selected = name === current;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={selected}
            testID={`tab-${name}`}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.niche, selected && styles.selected]}>
              <Icon name={icon} size={20} color={selected ? 'onCobalt' : 'inkSoft'} />
            </View>
            <Text
              size="caption"
              bold={selected}
              color={selected ? 'cobalt' : 'inkSoft'}
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
            >
              {t(`tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.ground,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 56,
    minHeight: 56,
    alignItems: 'center',
    paddingTop: SPACE.xs + 2,
    paddingBottom: 2,
  },
  niche: {
    width: 36,
    height: 32,
    paddingTop: 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 4,
    borderTopLeftRadius: 18,
    borderTopRightRadius: 18,
  },
  selected: { backgroundColor: colors.cobalt },
}));
