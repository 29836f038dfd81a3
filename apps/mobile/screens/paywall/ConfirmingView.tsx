import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useAnnouncement } from '@/hooks/useAnnouncement';

const TITLE = 'Confirming payment';

function Spinner({ color }: { color: string }): ReactElement {
  return <ActivityIndicator aria-hidden size="large" color={color} />;
}

interface ConfirmingViewProps {
  header: ReactElement;
  onClose(): void;
}

export function ConfirmingView({ header, onClose }: ConfirmingViewProps): ReactElement {
  useAnnouncement(TITLE);
  return (
    <Screen
      header={header}
      footer={<Button title="Carry on revising" variant="secondary" onPress={onClose} />}
    >
      <EmptyState
        icon={Spinner}
        title={TITLE}
        message="This usually takes a few seconds. You don’t have to wait here."
      />
    </Screen>
  );
}
