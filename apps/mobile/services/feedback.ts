import * as Haptics from 'expo-haptics';
import { AccessibilityInfo, Platform } from 'react-native';
import Toast from 'react-native-toast-message';

export type ToastType = 'success' | 'error' | 'info';

/** Haptics are optional, so a failed call is not reported. */
function ignoreRejection(): void {}

export function playTapHaptic(): void {
  // On Android, `selectionAsync` runs the vibrator for 50 ms, which is too long for a tap.
  const playback =
    Platform.OS === 'android'
      ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Clock_Tick)
      : Haptics.selectionAsync();
  playback.catch(ignoreRejection);
}

export function playResultHaptic(isSuccess: boolean): void {
  const { Success, Error: Failure } = Haptics.NotificationFeedbackType;
  Haptics.notificationAsync(isSuccess ? Success : Failure).catch(ignoreRejection);
}

export function announceText(text: string): void {
  AccessibilityInfo.announceForAccessibility(text);
}

export function showToast(type: ToastType, text: string): void {
  Toast.show({ type, text1: text });
  announceText(text);
}
