import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import CheckCircleIcon from 'react-native-heroicons/solid/CheckCircleIcon';
import ExclamationCircleIcon from 'react-native-heroicons/solid/ExclamationCircleIcon';
import InformationCircleIcon from 'react-native-heroicons/solid/InformationCircleIcon';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { SPACING } from '@/constants/theme';
import { HeroCard } from './Card';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

interface ToastCardProps {
  icon: IconComponent;
  toast: ToastConfigParams<unknown>;
}

/** A dismissed toast stays mounted off screen, so it is hidden from screen readers. */
function ToastCard({ icon, toast }: ToastCardProps): ReactElement {
  return (
    <HeroCard aria-hidden={!toast.isVisible} style={styles.toast}>
      <Icon icon={icon} color="accent" />
      <Text variant="captionStrong" color="onHero">
        {toast.text1}
      </Text>
    </HeroCard>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: (toast) => <ToastCard icon={CheckCircleIcon} toast={toast} />,
  error: (toast) => <ToastCard icon={ExclamationCircleIcon} toast={toast} />,
  info: (toast) => <ToastCard icon={InformationCircleIcon} toast={toast} />,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + SPACING.sm} />;
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    marginHorizontal: SPACING.md,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.3)',
  },
});
