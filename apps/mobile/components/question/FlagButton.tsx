import type { ReactElement } from 'react';
import OutlineFlagIcon from 'react-native-heroicons/outline/FlagIcon';
import SolidFlagIcon from 'react-native-heroicons/solid/FlagIcon';
import { IconButton } from '@/components/ui/IconButton';
import { useStoreState } from '@/hooks/useStoreState';
import { playTapHaptic } from '@/services/feedback';

export function FlagButton({ questionId }: { questionId: string }): ReactElement {
  const isFlagged = useStoreState('flags', (state) => state.questionIds.includes(questionId));
  const toggleFlag = useStoreState('flags', (state) => state.toggle);
  return (
    <IconButton
      icon={isFlagged ? SolidFlagIcon : OutlineFlagIcon}
      color={isFlagged ? 'warningFill' : 'primary'}
      label={isFlagged ? 'Remove flag' : 'Flag question'}
      onPress={() => {
        playTapHaptic();
        toggleFlag(questionId);
      }}
    />
  );
}
