import {
  createContext,
  useContext,
  useEffect,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useColorScheme } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from '@/constants/theme';
import { useStoreState } from '@/hooks/useStoreState';
import { useServices } from './AppContext';

export interface Theme {
  name: 'light' | 'dark';
  colors: Colors;
}

const LIGHT_THEME: Theme = { name: 'light', colors: LIGHT_COLORS };
const DARK_THEME: Theme = { name: 'dark', colors: DARK_COLORS };
export const ThemeContext = createContext(LIGHT_THEME);

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { setColorScheme } = useServices();
  const preference = useStoreState('settings', (state) => state.settings.theme);
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;

  useEffect(() => {
    setColorScheme(preference === 'system' ? 'unspecified' : preference);
  }, [setColorScheme, preference]);

  return (
    <ThemeContext value={scheme === 'dark' ? DARK_THEME : LIGHT_THEME}>{children}</ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
