import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import CheckCircleIcon from 'react-native-heroicons/outline/CheckCircleIcon';
import UserIcon from 'react-native-heroicons/outline/UserIcon';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { TitleBlock } from '@/components/ui/TitleBlock';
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
      <TitleBlock
        title={email ? 'Signed in' : 'Not signed in'}
        subtitle={email ?? signedOutText}
        isFlexible
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
});
