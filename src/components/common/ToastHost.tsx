import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';

import { createStyleHook, radii, sizes, spacing, type Tone } from '../../theme';
import { IconTile } from './IconTile';
import { TONE_ICONS } from './Notice';
import { Row, Stack } from './Stack';
import { Typography } from './Typography';

interface ToastContent {
  title: string;
  message?: string;
  tone?: Tone;
}

const SUCCESS_DURATION_MS = 3000;
const PROBLEM_DURATION_MS = 6000;

export function showToast({ title, message, tone = 'good' }: ToastContent) {
  Toast.show({
    type: 'result',
    text1: title,
    text2: message,
    props: { tone },
    visibilityTime: tone === 'good' ? SUCCESS_DURATION_MS : PROBLEM_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(
    message ? `${title}. ${message}` : title,
  );
}

function ToastCard({
  text1,
  text2,
  props: { tone },
}: ToastConfigParams<{ tone: Tone }>) {
  const styles = useStyles();
  return (
    <Row testID="toast" style={styles.toast}>
      <IconTile icon={TONE_ICONS[tone]} tone={tone} size={36} />
      <Stack grow gap="none">
        <Typography variant="strong">{text1}</Typography>
        {text2 ? (
          <Typography variant="caption" color="secondary">
            {text2}
          </Typography>
        ) : null}
      </Stack>
    </Row>
  );
}

const toastConfig: ToastConfig = {
  result: params => (params.isVisible ? <ToastCard {...params} /> : null),
};

/** Displays the toasts of `showToast` above the tab bar. Mount it once, last. */
export function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={toastConfig}
      type="result"
      position="bottom"
      bottomOffset={bottom + sizes.tabBar + spacing.lg}
    />
  );
}

const useStyles = createStyleHook(({ colors, isDark }) => ({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.lg,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: isDark ? colors.inset : colors.card,
    boxShadow: '0 8px 24px rgba(10, 14, 26, 0.24)',
  },
}));
