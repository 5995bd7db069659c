import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { useLink } from './hooks/useLink.js';
import { BreatheScreen } from './screens/BreatheScreen.js';
import { ComplicationScreen } from './screens/ComplicationScreen.js';
import { HomeScreen } from './screens/HomeScreen.js';
import { RefusedScreen } from './screens/RefusedScreen.js';
import { SignInScreen } from './screens/SignInScreen.js';
import { WorkoutScreen } from './screens/WorkoutScreen.js';

const Stack = createNativeStackNavigator();

const LINKING = {
  prefixes: [],
  config: {
    path: 'watch',
    initialRouteName: 'Home',
    screens: {
      Home: '',
      Workout: 'workout',
      Breathe: 'breathe',
      Refused: 'refused',
      SignIn: 'sign-in',
      Complication: 'complication',
    },
  },
};

export function Navigation() {
  const { t } = useTranslation();
  const signedIn = Boolean(useLink('token'));
  const accountId = useLink('accountId');
  return (
    <NavigationContainer theme={DarkTheme} linking={LINKING} documentTitle={{ formatter: () => t('watch.score') }}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
        {signedIn ? (
          <Stack.Group navigationKey={accountId}>
            <Stack.Screen name="Home" component={HomeScreen} />
            <Stack.Screen name="Workout" component={WorkoutScreen} />
            <Stack.Screen name="Breathe" component={BreatheScreen} />
            <Stack.Screen name="Refused" component={RefusedScreen} />
          </Stack.Group>
        ) : (
          <Stack.Screen name="SignIn" component={SignInScreen} />
        )}
        <Stack.Screen name="Complication" component={ComplicationScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
