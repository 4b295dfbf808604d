import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

/** Plays the lightest haptic. The Android call follows the system's touch feedback setting. */
export function playSelectionHaptic(): void {
  void (Platform.OS === 'android' ? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick) : selectionAsync());
}
