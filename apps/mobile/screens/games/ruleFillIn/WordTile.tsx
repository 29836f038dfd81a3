import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableCard } from '@/components/ui/Card';
import { Icon, type IconComponent } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { MIN_TOUCH_SIZE, SPACING, type ColorName } from '@/constants/theme';

interface WordTileProps {
  text: string;
  label?: string;
  color?: ColorName;
  icon?: IconComponent;
  isDisabled: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

export function WordTile({
  text,
  label = text,
  color = 'text',
  icon,
  isDisabled,
  onPress,
  style,
}: WordTileProps): ReactElement {
  return (
    <TouchableCard
      label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.tile, style]}
    >
      {icon && <Icon icon={icon} size={18} color={color} />}
      <Text variant="bodyStrong" color={color} maxFontSizeMultiplier={1.6}>
        {text}
      </Text>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    flexShrink: 1,
    gap: SPACING.xs,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderWidth: 2,
    borderBottomWidth: 4,
  },
});
