import {
  DefaultTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { useCallback, useEffect, useMemo, type ReactElement } from 'react';
import { APP_NAME } from '@/constants/messages';
import { useStores } from '@/contexts/AppContext';
import { useTheme, type Theme } from '@/contexts/ThemeContext';
import { useAppRefresh } from '@/hooks/useAppRefresh';
import { usePackRefresh } from '@/hooks/usePackRefresh';
import { useReminderSchedule } from '@/hooks/useReminderSchedule';
import { RootStack } from './RootStack';

function createNavigationTheme({ name, colors }: Theme): NavigationTheme {
  const { primary, background, surface: card, text, border, error: notification } = colors;
  return {
    ...DefaultTheme,
    dark: name === 'dark',
    colors: { primary, background, card, text, border, notification },
  };
}

export function AppNavigator(): ReactElement {
  const navigationRef = useNavigationContainerRef();
  const { mock } = useStores();
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  useAppRefresh();
  usePackRefresh(navigationRef);
  useReminderSchedule();

  // A mock can expire on any screen, or before launch.
  const showMockResult = useCallback((): void => {
    const { unseenSequenceNumber: sequenceNumber, markResultSeen } = mock.getState();
    if (sequenceNumber === null || !navigationRef.isReady()) return;
    markResultSeen();
    const isRunShown = navigationRef.getCurrentRoute()?.name === 'MockRun';
    const createAction = isRunShown ? StackActions.replace : StackActions.push;
    navigationRef.dispatch(createAction('MockResult', { sequenceNumber }));
  }, [mock, navigationRef]);
  useEffect(() => mock.subscribe(showMockResult), [mock, showMockResult]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ formatter: () => APP_NAME }}
      onReady={showMockResult}
    >
      <RootStack />
    </NavigationContainer>
  );
}
