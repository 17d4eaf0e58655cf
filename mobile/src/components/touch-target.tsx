import type { KeyboardEvent, ReactNode } from 'react';
import { Platform, Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useIsMotionReduced } from '@/theme/motion';

export interface TouchTargetProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** react-native-web activates only buttons with Space, which radios, checkboxes and tabs need too. */
const SPACE_ACTIVATION_PROPS = Platform.OS === 'web' && {
  onKeyDown(event: KeyboardEvent<HTMLElement>) {
    if (event.key !== ' ' || event.currentTarget.role === 'button') return;
    event.preventDefault();
    event.currentTarget.click();
  },
};

/** The base of everything that can be pressed: a button with pressed, hovered and disabled feedback. */
export function TouchTarget({ style, disabled, ...pressableProps }: TouchTargetProps): ReactNode {
  const isMotionReduced = useIsMotionReduced();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed, hovered }) => [
        style,
        hovered && styles.hovered,
        pressed && (isMotionReduced ? styles.dimmed : styles.scaled),
        disabled && styles.dimmed,
      ]}
      {...SPACE_ACTIVATION_PROPS}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  hovered: { filter: 'brightness(0.97)' },
  scaled: { transform: [{ scale: 0.97 }] },
  dimmed: { opacity: 0.5 },
});
