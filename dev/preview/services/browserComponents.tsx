import { useEffect, useEffectEvent, useState } from 'react';
import { View, type ViewStyle } from 'react-native';

import type {
  GradientProps,
  TimePickerProps,
  WebViewProps,
} from '../../../src/services';

export function BrowserGradient({
  colors,
  direction = 'diagonal',
  style,
  ...viewProps
}: GradientProps) {
  const end = direction === 'diagonal' ? 'bottom right' : 'bottom';
  const background = {
    backgroundImage: `linear-gradient(to ${end}, ${colors.join(', ')})`,
  } as ViewStyle;
  return <View {...viewProps} style={[style, background]} />;
}

export function BrowserWebView({
  url,
  style,
  onLoadEnd,
  onError,
}: WebViewProps) {
  const [reachableUrl, setReachableUrl] = useState<string>();
  const reportError = useEffectEvent(onError);

  // An iframe has no error event, so a request detects an unreachable page.
  useEffect(() => {
    fetch(url, { mode: 'no-cors' }).then(
      () => setReachableUrl(url),
      () => reportError(),
    );
  }, [url]);

  return (
    <View style={[FILL_STYLE, style]}>
      {reachableUrl && (
        <iframe
          className="web-view"
          title="Web page"
          src={reachableUrl}
          sandbox="allow-forms allow-scripts"
          onLoad={onLoadEnd}
        />
      )}
    </View>
  );
}

export function BrowserTimePicker({
  value,
  onChange,
  colorScheme,
  accessibilityLabel,
}: TimePickerProps) {
  return (
    <input
      className="time-picker"
      type="time"
      aria-label={accessibilityLabel}
      style={{ colorScheme }}
      value={value}
      onChange={({ target }) => onChange(target.value || value)}
    />
  );
}

const FILL_STYLE: ViewStyle = { flex: 1 };
