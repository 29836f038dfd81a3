import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import ExclamationTriangleIcon from 'react-native-heroicons/outline/ExclamationTriangleIcon';
import type { Attempt } from '@/domain/attempt';
import { useFinishedAttempt } from '@/hooks/useFinishedAttempt';
import { EmptyState, LoadingState } from './ui/EmptyState';
import { Header } from './ui/Header';
import { Screen } from './ui/Screen';

interface FinishedAttemptLoaderProps {
  sequenceNumber: number;
  children(attempt: Attempt): ReactElement;
}

/** Shows a loading or failed screen until the attempt in record `sequenceNumber` is read. */
export function FinishedAttemptLoader({
  sequenceNumber,
  children,
}: FinishedAttemptLoaderProps): ReactElement {
  const navigation = useNavigation();
  const attempt = useFinishedAttempt(sequenceNumber);
  if (attempt) return children(attempt);
  return (
    <Screen header={<Header title="Result" />}>
      {attempt === undefined ? (
        <LoadingState message="Opening your result" />
      ) : (
        <EmptyState
          icon={ExclamationTriangleIcon}
          tone="warning"
          title="This result won’t open"
          message="We couldn’t read its answers. Your score still counts."
          action={{ title: 'Go back', onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}
