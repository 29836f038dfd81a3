import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import CheckCircleIcon from 'react-native-heroicons/solid/CheckCircleIcon';
import ExclamationCircleIcon from 'react-native-heroicons/solid/ExclamationCircleIcon';
import InformationCircleIcon from 'react-native-heroicons/solid/InformationCircleIcon';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { SPACING } from '@/constants/theme';
import { HeroCard } from './Card';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

function ToastCard({ icon, text }: { icon: IconComponent; text?: string }): ReactElement {
  return (
    <HeroCard style={styles.toast}>
      <Icon icon={icon} color="accent" />
      <Text variant="captionStrong" color="onHero">
        {text}
      </Text>
    </HeroCard>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => <ToastCard icon={CheckCircleIcon} text={text1} />,
  error: ({ text1 }) => <ToastCard icon={ExclamationCircleIcon} text={text1} />,
  info: ({ text1 }) => <ToastCard icon={InformationCircleIcon} text={text1} />,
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
