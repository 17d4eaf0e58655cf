import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Platform } from 'react-native';

export function playSosHaptic(): void {
  // A device without a vibration motor rejects the call.
  if (Platform.OS !== 'web') notificationAsync(NotificationFeedbackType.Error).catch(() => {});
}
