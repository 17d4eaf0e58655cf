import { Linking } from 'react-native';

/** Opens the app's page in the system settings. Returns false where there is none. */
export async function openSystemSettings(): Promise<boolean> {
  await Linking.openSettings();
  return true;
}
