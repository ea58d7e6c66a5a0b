import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';

import { AlertsScreen } from '../screens/main/Alerts';
import { HomeScreen } from '../screens/main/Home';
import { MeScreen } from '../screens/main/Me';
import { ProtectionScreen } from '../screens/main/Protection';
import { StatisticsScreen } from '../screens/main/Statistics';
import { TabBar } from './TabBar';
import type { MainStackProps, TabParams } from './types';
import { useDeviceRemovalNavigation } from './useDeviceRemovalNavigation';
import { useNotificationNavigation } from './useNotificationNavigation';

const Tab = createBottomTabNavigator<TabParams>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function TabNavigator({ navigation }: MainStackProps<'Tabs'>) {
  useNotificationNavigation(navigation);
  useDeviceRemovalNavigation(navigation);

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Statistics" component={StatisticsScreen} />
      <Tab.Screen name="Protection" component={ProtectionScreen} />
      <Tab.Screen name="Alerts" component={AlertsScreen} />
      <Tab.Screen name="Me" component={MeScreen} />
    </Tab.Navigator>
  );
}
