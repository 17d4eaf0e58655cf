import Feather from '@expo/vector-icons/Feather';
import { Geist_400Regular } from '@expo-google-fonts/geist/400Regular';
import { Geist_500Medium } from '@expo-google-fonts/geist/500Medium';
import { Geist_600SemiBold } from '@expo-google-fonts/geist/600SemiBold';
import { Geist_700Bold } from '@expo-google-fonts/geist/700Bold';
import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';

import { useSessionController } from '@/auth/hooks';
import { useColors, useSchemeName } from '@/theme/styles';
import { FONTS } from '@/theme/tokens';

const FONT_SOURCES = {
  [FONTS.regular]: Geist_400Regular,
  [FONTS.medium]: Geist_500Medium,
  [FONTS.semibold]: Geist_600SemiBold,
  [FONTS.bold]: Geist_700Bold,
  ...Feather.font,
};

export function RootLayout(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const { isRestored, account, restoreError } = useStore(useSessionController().store);
  const schemeName = useSchemeName();
  const { background } = useColors();
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);
  useEffect(() => {
    void setBackgroundColorAsync(background);
    if (Platform.OS === 'web') document.documentElement.style.colorScheme = schemeName;
  }, [background, schemeName]);

  if (restoreError) throw restoreError;
  if (!isReady) return null;

  const baseTheme = schemeName === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
      <StatusBar style={schemeName === 'dark' ? 'light' : 'dark'} />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={account !== undefined}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={account === undefined}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
        <Stack.Screen name="join" options={{ animation: 'none' }} />
      </Stack>
    </ThemeProvider>
  );
}
