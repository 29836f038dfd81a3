import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Animated, { SlideInRight } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { APP_NAME } from '@/constants/messages';
import { MOTION_DURATION_MS, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useAccountSummary } from '@/hooks/useAccountSummary';
import { useIsPremium } from '@/hooks/useIsPremium';
import { AppLogo } from './AppLogo';
import { MENU_ITEMS } from './menuItems';
import { Button } from './ui/Button';
import { Icon } from './ui/Icon';
import { Overlay } from './ui/Overlay';
import { Column } from './ui/Stack';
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
        <ScrollView>
          <Column gap="sm" style={[styles.heading, { borderColor: colors.border }]}>
            <AppLogo size={44} />
            <Column gap="none">
              <Text variant="question">{APP_NAME}</Text>
              <Text variant="caption" color="textSecondary">
                {accountSummary}
              </Text>
            </Column>
          </Column>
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
        </ScrollView>
        {!isPremium && (
          <Button title="Go Premium" onPress={() => openRoute('Paywall')} style={styles.button} />
        )}
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'flex-end' },
  panel: { flex: 1, width: '82%', maxWidth: 320 },
  heading: { padding: SPACING.gutter, marginBottom: SPACING.sm, borderBottomWidth: 1 },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.gutter - ACTIVE_BAR_WIDTH,
    borderLeftWidth: ACTIVE_BAR_WIDTH,
    borderColor: 'transparent',
  },
  button: { marginHorizontal: SPACING.gutter, marginTop: SPACING.sm },
});
