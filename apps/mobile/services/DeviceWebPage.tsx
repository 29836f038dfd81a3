import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';

export interface WebPageProps {
  url: string;
  onLoad(): void;
  onError(): void;
}

/** Loads https addresses only. */
export function DeviceWebPage({ url, onLoad, onError }: WebPageProps): ReactElement {
  return (
    <WebView
      source={{ uri: url }}
      // WebView hands an address outside originWhitelist to other apps, so the filter is below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={(request) => request.url.startsWith('https://')}
      setSupportMultipleWindows={false}
      // The app has no camera or microphone usage string on iOS.
      mediaCapturePermissionGrantType="deny"
      allowsBackForwardNavigationGestures
      onLoad={onLoad}
      onError={onError}
      onHttpError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
    />
  );
}
