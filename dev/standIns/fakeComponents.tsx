import { TextInput, View } from 'react-native';

import type {
  GradientProps,
  TimePickerProps,
  WebViewProps,
} from '../../src/services';

export function FakeGradient({ colors, style, ...viewProps }: GradientProps) {
  return (
    <View {...viewProps} style={[{ backgroundColor: colors[0] }, style]} />
  );
}

/** Loads nothing. A test fires `loadEnd` or `error` on the `web-view` test ID. */
export function FakeWebView({ url, style }: WebViewProps) {
  return <View testID="web-view" accessibilityLabel={url} style={style} />;
}

export function FakeTimePicker({
  value,
  onChange,
  accessibilityLabel,
}: TimePickerProps) {
  return (
    <TextInput
      accessibilityLabel={accessibilityLabel}
      value={value}
      onChangeText={onChange}
    />
  );
}
