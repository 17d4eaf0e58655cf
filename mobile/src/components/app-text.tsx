import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useColors } from '@/theme/styles';
import { type ColorName, TYPOGRAPHY } from '@/theme/tokens';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  isCentered?: boolean;
}

const SECONDARY_VARIANTS: (keyof typeof TYPOGRAPHY)[] = ['secondary', 'caption', 'overline'];

export function AppText({ variant = 'body', color, isCentered, style, ...textProps }: AppTextProps): ReactNode {
  const colors = useColors();
  const colorName = color ?? (SECONDARY_VARIANTS.includes(variant) ? 'textSecondary' : 'textPrimary');
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[styles[variant], { color: colors[colorName] }, isCentered && styles.centered, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ ...TYPOGRAPHY, centered: { textAlign: 'center' } });
