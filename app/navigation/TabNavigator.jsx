import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HomeScreen } from '#features/home';
import { PlanScreen } from '#features/plan';
import { ProgressScreen } from '#features/progress';
import { useLogTonightTap } from '#features/reminders';
import { usePendingPhoto } from '#features/scan';
import { useEntitlementRefresh } from '#features/subscription';
import { Icon } from '#shared/components';
import { playHaptic } from '#shared/haptics';
import { colors, fontFamilies, spacing, textStyles } from '#shared/theme';
import { useTimeZoneReload } from './useTimeZoneReload.js';

const Tabs = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 64;

const TABS = [
  { name: 'Home', icon: 'home', getComponent: () => HomeScreen },
  { name: 'Plan', icon: 'calendar', getComponent: () => PlanScreen },
  { name: 'Progress', icon: 'chart', getComponent: () => ProgressScreen },
];

export function TabNavigator() {
  useTimeZoneReload();
  // Both open a screen above the tabs, so they run once the tabs are mounted.
  useLogTonightTap();
  usePendingPhoto();
  useEntitlementRefresh();

  const insets = useSafeAreaInsets();
  const { color: inactiveColor, ...labelStyle } = textStyles.caption;
  return (
    <Tabs.Navigator
      screenListeners={{ tabPress: () => playHaptic('select') }}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.text,
        tabBarInactiveTintColor: inactiveColor,
        // The bar has a fixed height, so larger labels would be cut off.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { ...labelStyle, fontFamily: fontFamilies.sans },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: spacing.xs },
      }}
    >
      {TABS.map(({ name, icon, getComponent }) => (
        <Tabs.Screen
          key={name}
          name={name}
          getComponent={getComponent}
          options={{ tabBarIcon: ({ color }) => <Icon name={icon} color={color} /> }}
        />
      ))}
    </Tabs.Navigator>
  );
}
