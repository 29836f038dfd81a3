import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, type ColorName } from '@/constants/theme';
import { useIsCompact } from '@/hooks/useIsCompact';
import { Card } from './Card';
import { Icon, type IconComponent } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export interface Stat {
  icon: IconComponent;
  color: ColorName;
  value: string;
  title: string;
}

/** Each tile is labelled "title: value". */
export function StatTiles({ stats }: { stats: readonly Stat[] }): ReactElement {
  const isCompact = useIsCompact();
  return (
    <View style={[styles.tiles, !isCompact && styles.tileRow]}>
      {stats.map(({ icon, color, value, title }) => (
        <Card
          key={title}
          accessible
          role="group"
          aria-label={`${title}: ${value}`}
          style={[styles.tile, isCompact && styles.compactTile]}
        >
          <Row gap="xs">
            <Icon icon={icon} size={18} color={color} />
            <Text variant="heading" maxFontSizeMultiplier={1.6}>
              {value}
            </Text>
          </Row>
          <Text variant="small" color="textSecondary" maxFontSizeMultiplier={1.6}>
            {title}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: SPACING.sm },
  tileRow: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: {
    flexGrow: 1,
    paddingVertical: SPACING.md,
    paddingLeft: 10,
    paddingRight: SPACING.xs,
    gap: 2,
  },
  compactTile: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
});
