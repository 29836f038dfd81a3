import type { ReactElement } from 'react';
import WrenchScrewdriverIcon from 'react-native-heroicons/outline/WrenchScrewdriverIcon';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export function ErrorScreen({ onRetry }: { onRetry(): void }): ReactElement {
  return (
    <Screen footer={<Button title="Try again" onPress={onRetry} />}>
      <EmptyState
        icon={WrenchScrewdriverIcon}
        tone="warning"
        title="Something went wrong"
        message="Your progress is still on this phone. Tap Try again to carry on."
      />
    </Screen>
  );
}
