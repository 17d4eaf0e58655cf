import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Platform } from 'react-native';

export function playLightHaptic(): void {
  // A device without a vibration motor rejects the call.
  if (Platform.OS !== 'web') impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
}
