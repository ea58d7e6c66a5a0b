import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { useMemo } from 'react';
import { StatusBar, View } from 'react-native';

import { useSessionStore } from '../store/sessionStore';
import { createStyleHook, useTheme } from '../theme';
import { AuthNavigator } from './AuthNavigator';
import { MainNavigator } from './MainNavigator';

export function AppNavigation() {
  const styles = useStyles();
  const { isDark, colors } = useTheme();
  const isRestored = useSessionStore(session => session.isRestored);
  const isSignedIn = useSessionStore(session => session.token !== null);

  const navigationTheme = useMemo(() => {
    const base = isDark ? DarkTheme : DefaultTheme;
    const { background, card, text, accent, divider } = colors;
    const overrides = {
      background,
      card,
      text,
      primary: accent,
      border: divider,
    };
    return { ...base, colors: { ...base.colors, ...overrides } };
  }, [isDark, colors]);

  return (
    <View style={styles.root}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {isRestored && (
        <NavigationContainer
          key={isSignedIn ? 'main' : 'auth'}
          theme={navigationTheme}
          documentTitle={{ enabled: false }}
        >
          {isSignedIn ? <MainNavigator /> : <AuthNavigator />}
        </NavigationContainer>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
