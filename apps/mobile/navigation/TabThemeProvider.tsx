import { useNavigationState, useRoute } from '@react-navigation/native';
import { useDeferredValue, type PropsWithChildren, type ReactElement } from 'react';
import { ThemeContext, useTheme } from '@/contexts/ThemeContext';
import { useLastPresentValue } from '@/hooks/useLastPresentValue';

/**
 * Keeps the tabs out of the render that changes the theme. The selected tab, which is under
 * Settings, follows in an interruptible render. A hidden tab follows when it is selected.
 */
export function TabThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { key } = useRoute();
  const isSelected = useNavigationState(({ routes, index }) => routes[index]?.key === key);
  const theme = useDeferredValue(useTheme());
  const tabTheme = useLastPresentValue(isSelected ? theme : null) ?? theme;
  return <ThemeContext value={tabTheme}>{children}</ThemeContext>;
}
