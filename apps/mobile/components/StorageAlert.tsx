import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import ExclamationTriangleIcon from 'react-native-heroicons/outline/ExclamationTriangleIcon';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStores } from '@/contexts/AppContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useStoreState } from '@/hooks/useStoreState';
import { Notice } from './ui/Notice';

const UNSAVED_TEXT =
  'Your latest progress isn’t saved. Free up space on your phone, then tap Retry.';
const UNREADABLE_TEXT = 'Some saved data couldn’t be read. We kept a copy and opened the rest.';

/** A bar under the navigator that stays until the storage problem is fixed or acknowledged. */
export function StorageAlert(): ReactElement | null {
  const { storage } = useStores();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const hasUnsavedWrites = useStoreState('status', (state) => state.hasUnsavedWrites);
  const hasUnreadableValue = useStoreState('status', (state) => state.hasUnreadableValue);
  const dismissUnreadableValue = useStoreState('status', (state) => state.dismissUnreadableValue);
  const isVisible = hasUnsavedWrites || hasUnreadableValue;
  const text = hasUnsavedWrites ? UNSAVED_TEXT : UNREADABLE_TEXT;

  if (!isVisible) return null;
  const action = hasUnsavedWrites
    ? { title: 'Retry', onPress: () => void storage.flush() }
    : { title: 'OK', onPress: dismissUnreadableValue };
  const barStyle = {
    // The bar covers the bottom inset that the screen above it reserves.
    marginTop: -insets.bottom,
    paddingBottom: insets.bottom,
    backgroundColor: colors.errorSurface,
    borderColor: colors.error,
  };
  return (
    <View style={[styles.bar, barStyle]}>
      <Notice tone="error" icon={ExclamationTriangleIcon} text={text} action={action} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
});
