import type { ReactElement, Ref } from 'react';
import { WebView } from 'react-native-webview';

export interface WebPageProps {
  ref: Ref<WebView>;
  url: string;
  onChangeCanGoBack(canGoBack: boolean): void;
  onLoad(): void;
  onError(): void;
}

/** Loads https addresses only. */
export function DeviceWebPage({
  ref,
  url,
  onChangeCanGoBack,
  onLoad,
  onError,
}: WebPageProps): ReactElement {
  return (
    <WebView
      ref={ref}
      source={{ uri: url }}
      // WebView hands an address outside originWhitelist to other apps, so the filter is below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={(request) => request.url.startsWith('https://')}
      setSupportMultipleWindows={false}
      // The app has no camera or microphone usage string on iOS.
      mediaCapturePermissionGrantType="deny"
      allowsBackForwardNavigationGestures
      onNavigationStateChange={({ canGoBack }) => onChangeCanGoBack(canGoBack)}
      onLoad={onLoad}
      onError={onError}
      onHttpError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
    />
  );
}
