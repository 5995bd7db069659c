import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, NavigationContainer, createNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { enableScreens, screensEnabled } from 'react-native-screens';
import { ErrorBoundary } from '#src/shared/components/ErrorBoundary.js';
import { InsideTabs } from '#src/shared/components/Screen.js';
import { useReducedMotion } from '#src/shared/hooks/index.js';
import { colors } from '#src/shared/theme/index.js';
import { TabBar } from './TabBar.js';
import { linkOptions } from './openingLink';
import { ADDRESSES, ROUTES_ABOVE_TABS, TABS } from './routes.js';

// In a browser this takes hidden tabs out of the layout and out of the keyboard's reach.
if (!screensEnabled()) enableScreens();

export const navigationRef = createNavigationContainerRef();

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.ground, card: colors.card, border: colors.line, text: colors.text },
};

const screensOf = (routes) =>
  routes.map(({ name, component }) => <Stack.Screen key={name} name={name} component={component} />);

const guarded = ({ children }) => <ErrorBoundary>{children}</ErrorBoundary>;

function ScreenStack({ animation, children }) {
  const still = useReducedMotion();
  return (
    <Stack.Navigator
      screenLayout={guarded}
      screenOptions={{ headerShown: false, animation: still ? 'none' : animation }}
    >
      {children}
    </Stack.Navigator>
  );
}

function TabStack({ route, navigation }) {
  // A tab that is drawn ahead of its first visit gives way to taps.
  const drawn = useDeferredValue(true, navigation.isFocused());
  const { routes } = TABS.find(({ name }) => name === route.name);
  return drawn && <ScreenStack animation="default">{screensOf(routes)}</ScreenStack>;
}

function Tabs() {
  return (
    <InsideTabs value>
      <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
        {TABS.map(({ name }) => (
          <Tab.Screen key={name} name={name} component={TabStack} />
        ))}
      </Tab.Navigator>
    </InsideTabs>
  );
}

export function Navigation() {
  const { t } = useTranslation();
  const linking = useMemo(() => ({ ...linkOptions(), config: ADDRESSES }), []);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEME}
      linking={linking}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <ScreenStack animation="slide_from_bottom">
        <Stack.Screen name="Tabs" component={Tabs} />
        {screensOf(ROUTES_ABOVE_TABS)}
      </ScreenStack>
    </NavigationContainer>
  );
}
