import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import ChevronRightIcon from 'react-native-heroicons/outline/ChevronRightIcon';
import { Icon, type IconComponent } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useIsNarrowHero } from './useIsNarrowHero';

interface HeroRowProps {
  icon: IconComponent;
  title: string;
  subtitle: string;
  onPress(): void;
}

/** A secondary action on the hero card. */
export function HeroRow({ icon, title, subtitle, onPress }: HeroRowProps): ReactElement {
  const { colors } = useTheme();
  const isNarrow = useIsNarrowHero();
  return (
    <Touchable
      label={`${title}, ${subtitle}`}
      onPress={onPress}
      style={[styles.row, { backgroundColor: colors.heroTrack }]}
    >
      {!isNarrow && <Icon icon={icon} size={28} color="accent" />}
      <Column gap="none" isFlexible>
        <Text variant="bodyStrong" color="onHero">
          {title}
        </Text>
        <Text variant="caption" color="onHeroSecondary">
          {subtitle}
        </Text>
      </Column>
      <Icon icon={ChevronRightIcon} size={20} color="onHeroSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.md,
  },
});
