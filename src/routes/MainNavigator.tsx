import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { usePrefetchQuery } from '@tanstack/react-query';

import { metricsQuery } from '../hooks/useMetrics';
import { AccountSecurityScreen } from '../screens/main/AccountSecurity';
import { ActivityScreen } from '../screens/main/Activity';
import { AddDeviceScreen } from '../screens/main/AddDevice';
import { AlarmLimitsScreen } from '../screens/main/AlarmLimits';
import { ConsumablesScreen } from '../screens/main/Consumables';
import { DeviceDetailScreen } from '../screens/main/DeviceDetail';
import { EditDeviceScreen } from '../screens/main/EditDevice';
import { GroupEditorScreen } from '../screens/main/GroupEditor';
import { GroupsScreen } from '../screens/main/Groups';
import { HomeLocationScreen } from '../screens/main/HomeLocation';
import { HomeSettingsScreen } from '../screens/main/HomeSettings';
import { HomesScreen } from '../screens/main/Homes';
import { ProfileScreen } from '../screens/main/Profile';
import { ScenarioEditorScreen } from '../screens/main/ScenarioEditor';
import { ScenariosScreen } from '../screens/main/Scenarios';
import { ShareScreen } from '../screens/main/Share';
import { ShopScreen } from '../screens/main/Shop';
import { WeatherScreen } from '../screens/main/Weather';
import { TabNavigator } from './TabNavigator';
import type { MainStackParams } from './types';

const Stack = createNativeStackNavigator<MainStackParams>();

export function MainNavigator() {
  // The gauge needs the band limits, also when it first opens offline.
  usePrefetchQuery(metricsQuery);

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="AddDevice" component={AddDeviceScreen} />
      <Stack.Screen name="DeviceDetail" component={DeviceDetailScreen} />
      <Stack.Screen name="EditDevice" component={EditDeviceScreen} />
      <Stack.Screen name="Activity" component={ActivityScreen} />
      <Stack.Screen name="AlarmLimits" component={AlarmLimitsScreen} />
      <Stack.Screen name="Consumables" component={ConsumablesScreen} />
      <Stack.Screen name="Shop" component={ShopScreen} />
      <Stack.Screen name="Weather" component={WeatherScreen} />
      <Stack.Screen name="HomeLocation" component={HomeLocationScreen} />
      <Stack.Screen name="Share" component={ShareScreen} />
      <Stack.Screen name="Homes" component={HomesScreen} />
      <Stack.Screen name="HomeSettings" component={HomeSettingsScreen} />
      <Stack.Screen name="Groups" component={GroupsScreen} />
      <Stack.Screen name="GroupEditor" component={GroupEditorScreen} />
      <Stack.Screen name="Scenarios" component={ScenariosScreen} />
      <Stack.Screen name="ScenarioEditor" component={ScenarioEditorScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="AccountSecurity" component={AccountSecurityScreen} />
    </Stack.Navigator>
  );
}
