import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

interface ZoomableViewProps {
  /** A horizontal swipe while not zoomed in. `step` is 1 towards the left. */
  onSwipe(step: number): void;
  children: ReactNode;
}

/** Zooms `children` by pinch or double tap. */
export function ZoomableView({ onSwipe, children }: ZoomableViewProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  /** Animates to `targetScale`, and to the nearest offset at which the content covers the frame. */
  const animateToScale = (targetScale: number): void => {
    'worklet';
    const overflowRatio = (targetScale - 1) / 2;
    scale.set(withTiming(targetScale));
    offsetX.set(withTiming(clamp(offsetX.get(), -width * overflowRatio, width * overflowRatio)));
    offsetY.set(withTiming(clamp(offsetY.get(), -height * overflowRatio, height * overflowRatio)));
  };

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch()
      .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)))
      .onEnd(() => animateToScale(scale.get())),
    Gesture.Pan()
      .onChange(({ changeX, changeY }) => {
        offsetX.set(offsetX.get() + changeX);
        if (scale.get() > 1) offsetY.set(offsetY.get() + changeY);
      })
      .onEnd(({ translationX }) => {
        if (scale.get() === 1 && Math.abs(translationX) > MIN_SWIPE_DISTANCE)
          scheduleOnRN(onSwipe, -Math.sign(translationX));
        animateToScale(scale.get());
      }),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(MIN_SWIPE_DISTANCE / 2)
      .onEnd(() => animateToScale(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE)),
  );
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.frame}>
        <Animated.View style={[styles.content, animatedStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  // Browsers would otherwise start their own drag of the image.
  content: { flex: 1, pointerEvents: 'none' },
});
