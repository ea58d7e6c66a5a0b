import { QueryClientProvider } from '@tanstack/react-query';
import { useLayoutEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashBoundary, ToastHost } from './src/components/common';
import { AppNavigation } from './src/routes';
import { startRuntime } from './src/runtime';
import { ServicesProvider, type Services } from './src/services';
import { queryClient } from './src/store/queryClient';

export default function App({ services }: { services: Services }) {
  // A layout effect applies the saved appearance before the first frame.
  useLayoutEffect(() => startRuntime(services), [services]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesProvider services={services}>
          <QueryClientProvider client={queryClient}>
            <CrashBoundary>
              <AppNavigation />
            </CrashBoundary>
            <ToastHost />
          </QueryClientProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
