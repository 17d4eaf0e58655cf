import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated from 'react-native-reanimated';

import { useIsMotionReduced } from '@/theme/motion';

const FADE_IN_STYLE = { animationName: { from: { opacity: 0 }, to: { opacity: 1 } }, animationDuration: 260 };

/** Fades a row in when it mounts. */
export function FadeIn({ style, ...viewProps }: ViewProps): ReactNode {
  return <Animated.View style={[style, !useIsMotionReduced() && FADE_IN_STYLE]} {...viewProps} />;
}
