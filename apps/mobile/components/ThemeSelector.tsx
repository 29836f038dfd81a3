import type { ReactElement } from 'react';
import type { ThemePreference } from '@/domain/settings';
import { useStoreState } from '@/hooks/useStoreState';
import type { Choice } from './ui/ChipGroup';
import { SegmentedControl } from './ui/SegmentedControl';

const THEME_CHOICES: Choice<ThemePreference>[] = [
  { value: 'light', title: 'Light' },
  { value: 'dark', title: 'Dark' },
  { value: 'system', title: 'System' },
];

export function ThemeSelector(): ReactElement {
  const theme = useStoreState('settings', (state) => state.settings.theme);
  const updateSettings = useStoreState('settings', (state) => state.update);
  return (
    <SegmentedControl
      label="Theme"
      choices={THEME_CHOICES}
      selectedValue={theme}
      onSelect={(value) => updateSettings({ theme: value })}
    />
  );
}
