import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Animated, { SlideInRight } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { APP_NAME } from '@/constants/messages';
import {
  FIXED_AREA_FONT_SCALE,
  MIN_TOUCH_SIZE,
  MOTION_DURATION_MS,
  SPACING,
} from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useAccountSummary } from '@/hooks/useAccountSummary';
import { useIsPremium } from '@/hooks/useIsPremium';
import { useIsTallWindow } from '@/hooks/useIsTallWindow';
import { AppLogo } from './AppLogo';
import { MENU_ITEMS } from './menuItems';
import { Button } from './ui/Button';
import { DismissButton } from './ui/DismissButton';
import { Icon } from './ui/Icon';
import { Overlay } from './ui/Overlay';
import { Column, Row } from './ui/Stack';
import { Text } from './ui/Text';
import { Touchable } from './ui/Touchable';

const ACTIVE_BAR_WIDTH = 4;

/** The menu that slides in from the right. It is open while mounted. */
export function MenuPanel({ onClose }: { onClose(): void }): ReactElement {
  const navigation = useNavigation();
  const activeRouteName = useRoute().name;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isPremium = useIsPremium();
  const isTallWindow = useIsTallWindow();
  const accountSummary = useAccountSummary();

  function openRoute(routeName: (typeof MENU_ITEMS)[number]['routeName'] | 'Paywall'): void {
    onClose();
    if (routeName === 'Home') navigation.navigate('Tabs', { screen: 'Home' });
    else navigation.navigate(routeName);
  }

  const panelStyle = {
    backgroundColor: colors.surface,
    paddingTop: insets.top,
    paddingBottom: insets.bottom + SPACING.md,
  };
  const activeStyle = { backgroundColor: colors.primarySurface, borderColor: colors.primary };
  return (
    <Overlay label="Menu" onClose={onClose} style={styles.overlay}>
      <Animated.View
        entering={SlideInRight.duration(MOTION_DURATION_MS)}
        style={[styles.panel, panelStyle]}
      >
        <Row style={[styles.heading, { borderColor: colors.border }]}>
          {isTallWindow && <AppLogo size={40} />}
          <Column gap="none" isFlexible>
            <Text role="heading" variant="heading" maxFontSizeMultiplier={FIXED_AREA_FONT_SCALE}>
              {APP_NAME}
            </Text>
            <Text
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={FIXED_AREA_FONT_SCALE}
            >
              {accountSummary}
            </Text>
          </Column>
          <DismissButton onPress={onClose} />
        </Row>
        <ScrollView persistentScrollbar contentContainerStyle={styles.items}>
          {MENU_ITEMS.map(({ title, icon, routeName }) => {
            const isActive = routeName === activeRouteName;
            const color = isActive ? 'primary' : 'text';
            return (
              <Touchable
                key={routeName}
                role="link"
                label={title}
                onPress={() => openRoute(routeName)}
                style={[styles.item, isActive && activeStyle]}
              >
                <Icon icon={icon} size={22} color={color} />
                <Text variant={isActive ? 'bodyStrong' : 'body'} color={color}>
                  {title}
                </Text>
              </Touchable>
            );
          })}
          {!isPremium && (
            <Button title="Go Premium" onPress={() => openRoute('Paywall')} style={styles.button} />
          )}
        </ScrollView>
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'flex-end' },
  panel: { flex: 1, width: '82%', maxWidth: 320 },
  heading: { padding: SPACING.gutter, paddingRight: SPACING.lg, borderBottomWidth: 1 },
  items: { flexGrow: 1, paddingVertical: SPACING.sm },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.gutter - ACTIVE_BAR_WIDTH,
    borderLeftWidth: ACTIVE_BAR_WIDTH,
    borderColor: 'transparent',
  },
  button: { marginHorizontal: SPACING.gutter, marginTop: 'auto' },
});
