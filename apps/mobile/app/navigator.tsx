import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, type ReactElement, type ReactNode, Suspense, useMemo } from 'react';
import { RejectionNotice, useRejectionAlert } from '../features/queue/rejection-notice';
import { LoadingState, Screen, useColors, useLocale } from '../ui';
import { useSession } from './contexts';
import { ErrorBoundary } from './error-boundary';
import type { ScreenName, Tab } from './feature';
import { FEATURES } from './features';
import type { ScreenParams, TabName } from './screen-params';
import { TabBar } from './tab-bar';

const TAB_ORDER: TabName[] = ['Routes', 'Deliveries', 'Cash', 'Reports', 'Settings'];

const TABS = TAB_ORDER.flatMap((name) =>
  FEATURES.flatMap(({ tabs }): (Tab & { name: TabName })[] =>
    tabs?.[name] ? [{ ...tabs[name], name }] : [],
  ),
);

const SCREENS = FEATURES.flatMap(({ screens = {} }) => Object.entries(screens)) as [
  ScreenName,
  ComponentType,
][];

const Tabs = createBottomTabNavigator<Record<TabName, undefined>>();
const Stack = createNativeStackNavigator<ScreenParams>();

function screenLayout({ children }: { children: ReactNode }): ReactElement {
  const loading = (
    <Screen title="">
      <LoadingState />
    </Screen>
  );
  return (
    <ErrorBoundary>
      <Suspense fallback={loading}>{children}</Suspense>
    </ErrorBoundary>
  );
}

function Home(): ReactElement {
  const { user, company } = useSession();
  useRejectionAlert();
  const shown = TABS.filter((tab) => tab.shownTo(user, company));
  // A delivery man starts on his deliveries. Android's back button returns there before it exits.
  const first =
    shown.find(({ name }) => name === 'Deliveries' && user.role === 'delivery') ?? shown[0];
  return (
    <Tabs.Navigator
      initialRouteName={first?.name}
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false }}
      screenLayout={screenLayout}
      tabBar={(props) => (
        <>
          <RejectionNotice />
          <TabBar {...props} tabs={shown} />
        </>
      )}
    >
      {shown.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}

export function Navigator(): ReactElement {
  const { rtl } = useLocale();
  const { ground } = useColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: ground } }),
    [ground],
  );
  return (
    <NavigationContainer
      theme={theme}
      direction={rtl ? 'rtl' : 'ltr'}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={screenLayout}>
        <Stack.Screen name="Home" component={Home} />
        {SCREENS.map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
