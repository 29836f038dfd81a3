import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StorageAlert } from '@/components/StorageAlert';
import { ToastHost } from '@/components/ui/ToastHost';
import { FONT_ASSETS } from '@/constants/fontAssets';
import { useStores } from '@/contexts/AppContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useStoreState } from '@/hooks/useStoreState';
import { ErrorScreen } from '@/screens/error/ErrorScreen';
import { AppNavigator } from './AppNavigator';

/** Loads fonts and stores behind the splash screen, then shows the navigator. */
export function AppShell(): ReactElement | null {
  const stores = useStores();
  const { name: themeName, colors } = useTheme();
  const loadState = useStoreState('status', (state) => state.loadState);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isLoading = loadState === 'loading' || !(areFontsLoaded || fontError);

  useEffect(() => {
    void stores.loadAll();
  }, [stores]);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(colors.background);
  }, [colors]);

  if (isLoading) return null;
  return (
    <>
      <StatusBar style={themeName === 'dark' ? 'light' : 'dark'} />
      {loadState === 'failed' ? (
        <ErrorScreen onRetry={() => void stores.loadAll()} />
      ) : (
        <ErrorBoundary
          fallbackRender={({ resetErrorBoundary }) => (
            <ErrorScreen onRetry={() => resetErrorBoundary()} />
          )}
        >
          <AppNavigator />
        </ErrorBoundary>
      )}
      <StorageAlert />
      <ToastHost />
    </>
  );
}
