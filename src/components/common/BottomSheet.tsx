import { useEffect, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  createStyleHook,
  durations,
  IsOnHeroContext,
  radii,
  spacing,
} from '../../theme';
import { CircleButton } from './CircleButton';
import { Row } from './Stack';
import { Typography } from './Typography';

export interface SheetProps {
  visible: boolean;
  title: string;
  /** Called for the close button, the scrim and the Android back button. */
  onClose: () => void;
}

interface BottomSheetProps extends SheetProps {
  /** False for a sheet whose child scrolls by itself, such as a `FlatList`. */
  scrollable?: boolean;
  children: ReactNode;
}

const SLIDE_DISTANCE = 120;

/**
 * Mounts its children only while `visible`. It closes without an animation,
 * because iOS cannot present a modal while another one is being dismissed.
 */
export function BottomSheet({ visible, ...contentProps }: BottomSheetProps) {
  if (!visible) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={contentProps.title}
      onRequestClose={contentProps.onClose}
    >
      <IsOnHeroContext value={false}>
        <SheetContent {...contentProps} />
      </IsOnHeroContext>
    </Modal>
  );
}

function SheetContent({
  title,
  onClose,
  scrollable = true,
  children,
}: Omit<BottomSheetProps, 'visible'>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const progress = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.value }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.value) * SLIDE_DISTANCE }],
  }));

  useEffect(() => {
    progress.value = withTiming(1, { duration: durations.transition });
  }, [progress]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Animated.View style={[styles.scrim, fadeStyle]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[
          styles.sheet,
          { marginTop: insets.top + spacing.xl, paddingBottom: insets.bottom },
          slideStyle,
        ]}
      >
        <Row justify="space-between" style={styles.header}>
          <Typography role="heading" variant="reading">
            {title}
          </Typography>
          <CircleButton
            variant="inset"
            icon="close"
            label="Close"
            onPress={onClose}
          />
        </Row>
        {scrollable ? (
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={sheetStyles.content}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/** `content` is the `contentContainerStyle` for the list of a sheet. */
export const sheetStyles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
});

const useStyles = createStyleHook(({ colors }) => ({
  container: { flex: 1, justifyContent: 'flex-end' },
  scrim: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.scrim,
  },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.card,
  },
  header: { padding: spacing.lg, paddingBottom: spacing.sm },
}));
