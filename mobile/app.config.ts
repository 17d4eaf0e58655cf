import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = process.env.APPLICATION_ID || 'app.waypact';

const config: ExpoConfig = {
  name: 'Waypact',
  slug: 'waypact',
  description: 'Plan a route with friends, follow it together and record the journey.',
  version: '1.0.0',
  scheme: 'waypact',
  userInterfaceStyle: 'automatic',
  // Paths start at the repository root, so that they also hold for the dev project, which reuses this file.
  icon: '../mobile/assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: '../mobile/assets/icon-foreground.png',
      monochromeImage: '../mobile/assets/icon-foreground.png',
      backgroundColor: '#17685F',
    },
  },
  web: { output: 'single', favicon: '../mobile/assets/logo.png', themeColor: '#17685F' },
  plugins: [
    'expo-router',
    'expo-sqlite',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: '../mobile/assets/logo.png',
        imageWidth: 96,
        backgroundColor: '#F6F8F8',
        dark: { image: '../mobile/assets/logo.png', backgroundColor: '#111516' },
      },
    ],
  ],
  extra: { serverOrigin: process.env.PUBLIC_URL && new URL(process.env.PUBLIC_URL).origin },
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
