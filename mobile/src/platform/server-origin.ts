import Constants from 'expo-constants';

export function getServerOrigin(): string {
  const serverOrigin: string | undefined = Constants.expoConfig?.extra?.serverOrigin;
  if (!serverOrigin) throw new Error('the app was built without PUBLIC_URL');
  return serverOrigin;
}
