import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { usePushNotifications } from '../hooks/usePushNotifications';
import { useServerConnection } from '../hooks/useServerConnection';
import { ActivityScreen } from '../screens/main/Activity';
import { AddDeviceScreen } from '../screens/main/AddDevice';
import { AlarmLimitsScreen } from '../screens/main/AlarmLimits';
import { ConsumablesScreen } from '../screens/main/Consumables';
import { DeviceDetailScreen } from '../screens/main/DeviceDetail';
import { EditDeviceScreen } from '../screens/main/EditDevice';
import { HomeLocationScreen } from '../screens/main/HomeLocation';
import { ShopScreen } from '../screens/main/Shop';
import { WeatherScreen } from '../screens/main/Weather';
import { TabNavigator } from './TabNavigator';
import type { MainStackParams } from './types';

const Stack = createNativeStackNavigator<MainStackParams>();

export function MainNavigator() {
  usePushNotifications();
  useServerConnection();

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
    </Stack.Navigator>
  );
}
