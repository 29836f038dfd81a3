import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, type ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { Icon, type IconComponent } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconComponent;
  color?: ColorName;
  /** Draws a tinted disc behind the icon. */
  isFilled?: boolean;
}

export function IconButton({
  icon,
  color = 'primary',
  isFilled = false,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable {...props} style={[styles.target, props.disabled && styles.disabled, style]}>
      <View style={[styles.disc, isFilled && { backgroundColor: colors.primarySurface }]}>
        <Icon icon={icon} size={isFilled ? 20 : 26} color={color} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    width: 36,
    height: 36,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.4 },
});
