import type { Sign } from '@hardhat-ready/content';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Artwork } from '@/components/Artwork';
import { TouchableCard } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useTranslate } from '@/hooks/useTranslate';

export function SignTile({ sign, onPress }: { sign: Sign; onPress(): void }): ReactElement {
  const { meaning } = useTranslate()(sign);
  return (
    <TouchableCard label={meaning} onPress={onPress} style={styles.tile}>
      <Artwork imageId={sign.id} style={styles.artwork} />
      <Text variant="captionStrong" isCentered>
        {meaning}
      </Text>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.sm },
  artwork: { width: 88, height: 88 },
});
