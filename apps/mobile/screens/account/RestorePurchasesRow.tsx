import type { ReactElement } from 'react';
import ArrowPathIcon from 'react-native-heroicons/outline/ArrowPathIcon';
import { useStores } from '@/contexts/AppContext';
import { useTheme } from '@/contexts/ThemeContext';
import { showRestoreToast } from './accountToasts';
import { ActionRow } from './ActionRow';
import { useSingleAction } from './useSingleAction';

export function RestorePurchasesRow(): ReactElement {
  const { restorePurchases } = useStores().account.getState();
  const theme = useTheme().name;
  const { runningAction, runExclusiveAction } = useSingleAction();
  return (
    <ActionRow
      icon={ArrowPathIcon}
      title="Restore purchases"
      subtitle="Bring Premium to this phone"
      isBusy={runningAction !== null}
      onPress={() =>
        runExclusiveAction('restore', () => restorePurchases(theme).then(showRestoreToast))
      }
    />
  );
}
