import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { TouchableCard } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useServices } from '@/contexts/AppContext';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useIsPremium } from '@/hooks/useIsPremium';
import { useOpenPaywall } from '@/hooks/useOpenPaywall';
import { useStoreState } from '@/hooks/useStoreState';
import type { BannerAd } from '@/services/ads';

export function AdBanner(): ReactElement | null {
  const { ads } = useServices();
  const openPaywall = useOpenPaywall();
  const isCompact = useIsCompact();
  const isMockRunning = useStoreState('mock', (state) => state.session !== null);
  const isAllowed = !useIsPremium() && !isMockRunning;
  const [ad, setAd] = useState<BannerAd | null>(null);

  useEffect(() => {
    if (isAllowed) ads.loadBanner().then(setAd, () => setAd(null));
  }, [ads, isAllowed]);

  if (!isAllowed || !ad) return null;
  return (
    <TouchableCard
      label={`Ad: ${ad.text}, ${ad.actionLabel}`}
      onPress={() => openPaywall()}
      style={[styles.banner, isCompact ? styles.column : styles.row]}
    >
      <Badge text="Ad" tone="warning" />
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {ad.text}
      </Text>
      <Text variant="captionStrong" color="primary" style={styles.action}>
        {ad.actionLabel}
      </Text>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACING.md, gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  column: { alignItems: 'flex-start' },
  text: { flexGrow: 1 },
  action: { flexShrink: 0 },
});
