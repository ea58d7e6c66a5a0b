import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  CircleButton,
  EmptyState,
  ErrorState,
  Screen,
  Spinner,
  Stack,
  Typography,
} from '../../../components/common';
import type { MainStackProps } from '../../../routes/types';
import { useServices } from '../../../services';
import { createStyleHook, spacing } from '../../../theme';
import { getSecureHost } from './getSecureHost';

type PageStatus = 'loading' | 'loaded' | 'failed';

export function ShopScreen({ navigation, route }: MainStackProps<'Shop'>) {
  const { url, title } = route.params;
  const { WebView } = useServices();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [currentUrl, setCurrentUrl] = useState(url);
  const [status, setStatus] = useState<PageStatus>('loading');
  const [loadCount, setLoadCount] = useState(0);
  const screenProps = {
    title,
    onBack: navigation.goBack,
    showsOfflineBanner: false,
    testID: 'shop-screen',
  };

  const reloadPage = () => {
    setStatus('loading');
    setLoadCount(loadCount + 1);
  };

  if (getSecureHost(url) === null) {
    return (
      <Screen {...screenProps}>
        <EmptyState
          icon="lock-alert-outline"
          tone="moderate"
          title="This address isn’t secure"
          message="Airnook only opens shops whose address starts with https."
        />
      </Screen>
    );
  }

  return (
    <Screen
      {...screenProps}
      subtitle={getSecureHost(currentUrl) ?? undefined}
      scrollable={status === 'failed'}
      action={
        <CircleButton icon="refresh" label="Reload page" onPress={reloadPage} />
      }
    >
      {status === 'failed' ? (
        <ErrorState
          title="The shop didn’t load"
          message="Check your connection. If it keeps failing, the seller may have moved the page."
          onRetry={reloadPage}
        />
      ) : (
        <View style={[styles.page, { marginBottom: bottom }]}>
          <WebView
            key={loadCount}
            url={url}
            style={styles.page}
            onUrlChange={setCurrentUrl}
            onError={() => setStatus('failed')}
            // After an HTTP error the web view also reports the end of loading.
            onLoadEnd={() =>
              setStatus(current => (current === 'failed' ? current : 'loaded'))
            }
          />
          {status === 'loading' && (
            <Stack align="center" justify="center" style={styles.overlay}>
              <Spinner />
              <Typography color="secondary">Opening the shop…</Typography>
            </Stack>
          )}
        </View>
      )}
    </Screen>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  page: { flex: 1 },
  overlay: {
    position: 'absolute',
    inset: 0,
    padding: spacing.lg,
    backgroundColor: colors.background,
  },
}));
