import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableCard } from '@/components/ui/Card';
import type { IconComponent } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useIsCompact } from '@/hooks/useIsCompact';

interface HomeTileProps {
  icon: IconComponent;
  title: string;
  subtitle: string;
  onPress(): void;
}

export function HomeTile({ icon, title, subtitle, onPress }: HomeTileProps): ReactElement {
  const isCompact = useIsCompact();
  return (
    <TouchableCard
      label={`${title}, ${subtitle}`}
      onPress={onPress}
      style={isCompact ? styles.row : styles.tile}
    >
      <IconTile icon={icon} tone="solid" />
      <Column gap="none" isFlexible={isCompact}>
        <Text variant="captionStrong" isCentered={!isCompact}>
          {title}
        </Text>
        <Text variant="small" color="textSecondary" isCentered={!isCompact}>
          {subtitle}
        </Text>
      </Column>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexBasis: 100,
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  row: { width: '100%', flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
});
