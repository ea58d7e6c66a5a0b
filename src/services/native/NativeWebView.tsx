import { WebView } from 'react-native-webview';

import type { WebViewProps } from '../types';

// WebView hands an origin outside this list to another app without asking, so
// every origin is listed and isAllowedRequest decides.
const ALL_ORIGINS = ['*'];

/** Payment forms build their frames from about: pages. */
function isAllowedRequest({ url }: { url: string }): boolean {
  return /^(https:\/\/|about:(blank|srcdoc)$)/i.test(url);
}

export function NativeWebView({
  url,
  style,
  onLoadEnd,
  onError,
  onUrlChange,
}: WebViewProps) {
  return (
    <WebView
      // Android does not pass the first request to the request handler.
      source={{ uri: isAllowedRequest({ url }) ? url : 'about:blank' }}
      style={style}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={isAllowedRequest}
      setSupportMultipleWindows={false}
      allowsBackForwardNavigationGestures
      onLoad={() => onLoadEnd()}
      onError={() => onError()}
      onHttpError={() => onError()}
      onContentProcessDidTerminate={() => onError()}
      onRenderProcessGone={() => onError()}
      onNavigationStateChange={state => onUrlChange?.(state.url)}
    />
  );
}
