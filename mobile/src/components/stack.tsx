import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACE } from '@/theme/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACE;
  /** Takes the free space of its parent, and lets its text wrap or truncate. */
  isFlexible?: boolean;
}

export function Column({ gap, isFlexible, style, ...viewProps }: StackProps): ReactNode {
  return <View style={[gap && { gap: SPACE[gap] }, isFlexible && styles.flexible, style]} {...viewProps} />;
}

export function Row({ canWrap, style, ...stackProps }: StackProps & { canWrap?: boolean }): ReactNode {
  return <Column style={[styles.row, canWrap && styles.wrapping, style]} {...stackProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  flexible: { flex: 1, minWidth: 0 },
});
