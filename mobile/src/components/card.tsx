import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

import { createThemedStyles, useSchemeName } from '@/theme/styles';
import { RADIUS, SPACE } from '@/theme/tokens';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, styles.opaque, style]} {...viewProps} />;
}

/** A translucent card over the map. */
export function FloatingCard({ style, children, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  const schemeName = useSchemeName();
  const layerStyle = [styles.layer, { borderRadius: StyleSheet.flatten(style)?.borderRadius ?? RADIUS.card }];
  return (
    <View style={[styles.card, styles.floating, style]} {...viewProps}>
      {/* Android cannot blur a map surface. */}
      {Platform.OS !== 'android' && <BlurView tint={schemeName} intensity={40} style={layerStyle} />}
      <View style={[layerStyle, styles.tint]} />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACE[12], padding: SPACE[16], borderRadius: RADIUS.card },
  opaque: { backgroundColor: colors.surface, boxShadow: colors.cardShadow },
  floating: { boxShadow: colors.floatingShadow },
  layer: { position: 'absolute', inset: 0, zIndex: -1, overflow: 'hidden', pointerEvents: 'none' },
  tint: { backgroundColor: colors.surfaceTranslucent },
}));
