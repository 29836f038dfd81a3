import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { useTheme } from '@/contexts/ThemeContext';

/** A `ListRow` that shows a spinner while its request runs. */
export function ActionRow({ isBusy, ...props }: ListRowProps & { isBusy: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      {...props}
      status={isBusy ? 'Please wait' : undefined}
      accessory={isBusy && <ActivityIndicator aria-hidden color={colors.primary} />}
    />
  );
}
