import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import * as SplashScreen from 'expo-splash-screen';
import { useSelector } from 'react-redux';
import { selectAppStatus } from '#shared/state';
import { colors } from '#shared/theme';
import { SCREENS_BY_APP_STATUS } from './screens.js';

const Stack = createNativeStackNavigator();

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.text,
    background: colors.page,
    card: colors.card,
    text: colors.text,
    border: colors.outline,
  },
};

export function RootNavigator() {
  const appStatus = useSelector(selectAppStatus);
  if (appStatus === 'loading') return null;

  return (
    <NavigationContainer
      theme={NAVIGATION_THEME}
      documentTitle={{ enabled: false }}
      onReady={SplashScreen.hide}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(SCREENS_BY_APP_STATUS[appStatus]).map(([name, getComponent]) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
