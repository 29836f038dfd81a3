import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import ExclamationTriangleIcon from 'react-native-heroicons/outline/ExclamationTriangleIcon';
import SignalSlashIcon from 'react-native-heroicons/outline/SignalSlashIcon';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { WebView } from 'react-native-webview';
import { EmptyState, LoadingState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen, ScreenFrame } from '@/components/ui/Screen';
import { OFFLINE_MESSAGE } from '@/constants/messages';
import { useServices } from '@/contexts/AppContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { ScreenProps } from '@/navigation/routes';

type PageState = 'checking' | 'loading' | 'loaded' | 'offline' | 'failed';

const FAILURES = {
  offline: { icon: SignalSlashIcon, title: 'No connection', message: OFFLINE_MESSAGE },
  failed: {
    icon: ExclamationTriangleIcon,
    title: 'That page didn’t load',
    message: 'The website may be busy, or the page may have moved.',
  },
};

export function WebPageScreen({ route }: ScreenProps<'WebPage'>): ReactElement {
  const { title, url } = route.params;
  const { WebPage, network } = useServices();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [pageState, setPageState] = useState<PageState>('checking');
  const [canGoBack, setCanGoBack] = useState(false);
  const pageRef = useRef<WebView>(null);
  const failure = pageState === 'offline' || pageState === 'failed' ? FAILURES[pageState] : null;

  useAnnouncement(failure && `${failure.title}. ${failure.message}`);
  useAndroidBack(pageState === 'loaded' && canGoBack, () => pageRef.current?.goBack());

  useEffect(() => {
    if (pageState !== 'checking') return;
    void network.isOnline().then((isOnline) => setPageState(isOnline ? 'loading' : 'offline'));
  }, [network, pageState]);

  // Android reports a load after an error too, which must not hide the failure.
  const markLoaded = useCallback(
    () => setPageState((state) => (state === 'loading' ? 'loaded' : state)),
    [],
  );

  function markFailed(): void {
    void network.isOnline().then((isOnline) => setPageState(isOnline ? 'failed' : 'offline'));
  }

  const header = <Header title={title} exit="close" />;
  if (failure) {
    return (
      <Screen header={header}>
        <EmptyState
          {...failure}
          tone="warning"
          action={{ title: 'Try again', onPress: () => setPageState('checking') }}
        />
      </Screen>
    );
  }
  return (
    <ScreenFrame header={header}>
      <View style={[styles.page, { marginBottom: insets.bottom }]}>
        {pageState !== 'checking' && (
          <WebPage
            ref={pageRef}
            url={url}
            onChangeCanGoBack={setCanGoBack}
            onLoad={markLoaded}
            onError={markFailed}
          />
        )}
      </View>
      {pageState !== 'loaded' && (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
          <LoadingState message="Opening the page" />
        </View>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
