import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '../../hooks/useIsOnline';
import { createStyleHook, spacing } from '../../theme';
import { HeaderBar, type HeaderBarProps } from './HeaderBar';
import { OfflineBanner } from './OfflineBanner';
import { useRefreshControl } from './useRefreshControl';

interface ScreenProps extends HeaderBarProps {
  /** Fixed content under the title bar, or instead of it without a `title`. */
  header?: ReactNode;
  /** Fixed content at the bottom, which stays above the keyboard. */
  footer?: ReactNode;
  /** Overrides the default, which is to show the banner while offline. */
  showsOfflineBanner?: boolean;
  onRefresh?: () => Promise<unknown>;
  /** False for a screen whose child scrolls by itself, such as a `FlatList`. */
  scrollable?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

/** The bottom safe-area inset, or 0 where the tab bar already covers it. */
function useBottomInset(): number {
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  return isInsideTabs ? 0 : bottom;
}

/** The `contentContainerStyle` for the list of a screen that is not `scrollable`. */
export function useScreenContentStyle(): StyleProp<ViewStyle> {
  const styles = useStyles();
  return [styles.content, { paddingBottom: spacing.lg + useBottomInset() }];
}

export function Screen({
  header,
  footer,
  showsOfflineBanner,
  onRefresh,
  scrollable = true,
  contentStyle,
  testID,
  children,
  ...headerBarProps
}: ScreenProps) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const insetContentStyle = useScreenContentStyle();
  const refreshControl = useRefreshControl(onRefresh);

  return (
    // Both platforms draw edge to edge, so neither resizes the window for the keyboard.
    <KeyboardAvoidingView
      testID={testID}
      behavior="padding"
      style={styles.screen}
    >
      <View style={[styles.header, { paddingTop: top + spacing.sm }]}>
        {(showsOfflineBanner ?? !isOnline) && <OfflineBanner />}
        {(headerBarProps.title || headerBarProps.onBack) && (
          <HeaderBar {...headerBarProps} />
        )}
        {header}
      </View>
      {scrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[
            footer ? styles.content : insetContentStyle,
            contentStyle,
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.body, contentStyle]}>{children}</View>
      )}
      {footer && (
        <View
          style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}
        >
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  body: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
}));
