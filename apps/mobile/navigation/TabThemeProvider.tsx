import { useNavigationState, useRoute } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { ThemeContext, useTheme } from '@/contexts/ThemeContext';
import { useLastPresentValue } from '@/hooks/useLastPresentValue';

/** A hidden tab keeps its theme until it is selected, so a theme change re-renders one tab. */
export function TabThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { key } = useRoute();
  const isSelected = useNavigationState(({ routes, index }) => routes[index]?.key === key);
  const theme = useTheme();
  const tabTheme = useLastPresentValue(isSelected ? theme : null) ?? theme;
  return <ThemeContext value={tabTheme}>{children}</ThemeContext>;
}
