import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import CheckCircleIcon from 'react-native-heroicons/outline/CheckCircleIcon';
import UserIcon from 'react-native-heroicons/outline/UserIcon';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useStoreState } from '@/hooks/useStoreState';

/** Shows who is signed in, or else `signedOutText`. */
export function IdentityCard({ signedOutText }: { signedOutText: string }): ReactElement {
  const email = useStoreState('account', (state) => state.email);
  const isCompact = useIsCompact();
  return (
    <Card style={styles.card}>
      {!isCompact && (
        <IconTile icon={email ? CheckCircleIcon : UserIcon} tone={email ? 'success' : 'primary'} />
      )}
      <Column gap="none" isFlexible>
        <Text variant="bodyStrong">{email ? 'Signed in' : 'Not signed in'}</Text>
        <Text variant="caption" color="textSecondary">
          {email ?? signedOutText}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
});
