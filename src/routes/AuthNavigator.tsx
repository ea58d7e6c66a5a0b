import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useServerUrl } from '../hooks/useServerInfo';
import { ForgotPasswordScreen } from '../screens/auth/ForgotPassword';
import { ServerAddressScreen } from '../screens/auth/ServerAddress';
import { SignInScreen } from '../screens/auth/SignIn';
import { SignUpScreen } from '../screens/auth/SignUp';
import type { AuthStackParams } from './types';

const Stack = createNativeStackNavigator<AuthStackParams>();

export function AuthNavigator() {
  const hasServer = useServerUrl() !== null;
  return (
    <Stack.Navigator
      initialRouteName={hasServer ? 'SignIn' : 'ServerAddress'}
      screenOptions={{ headerShown: false }}
    >
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      <Stack.Screen name="ServerAddress" component={ServerAddressScreen} />
    </Stack.Navigator>
  );
}
