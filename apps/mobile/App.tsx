import { useMemo, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppContext } from '@/contexts/AppContext';
import { DoubleTapProvider } from '@/contexts/DoubleTapContext';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { AppShell } from '@/navigation/AppShell';
import type { Services } from '@/services/Services';
import { createStores } from '@/stores/createStores';

interface AppProps {
  services: Services;
  /** Rendered over the app, inside its providers. */
  children?: ReactNode;
}

export function App({ services, children }: AppProps): ReactElement {
  const context = useMemo(() => ({ services, stores: createStores(services) }), [services]);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppContext value={context}>
          <ThemeProvider>
            <DoubleTapProvider>
              <AppShell />
              {children}
            </DoubleTapProvider>
          </ThemeProvider>
        </AppContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
