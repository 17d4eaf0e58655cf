import { type ReactNode, useRef } from 'react';
import { type GestureResponderEvent, Platform, View } from 'react-native';

import { useMeasuredSize } from '@/components/map/use-measured-size';
import { createThemedStyles } from '@/theme/styles';
import { RADIUS, SIZE, SPACE } from '@/theme/tokens';

interface ScrubberProps {
  fraction: number;
  /** What a screen reader announces for `fraction`. */
  valueText: string;
  onChange(fraction: number): void;
}

const THUMB_SIZE = 22;
const STEP_BY_ACTION: Record<string, number | undefined> = {
  ArrowLeft: -0.02,
  ArrowDown: -0.02,
  ArrowRight: 0.02,
  ArrowUp: 0.02,
  Home: -1,
  End: 1,
  decrement: -0.05,
  increment: 0.05,
};

/** A slider for touch, mouse, keyboard and screen readers. */
export function Scrubber({ fraction, valueText, onChange }: ScrubberProps): ReactNode {
  const styles = useStyles();
  const [size, handleLayout] = useMeasuredSize();
  const trackStartRef = useRef(0);
  const position = `${fraction * 100}%` as const;

  function changeFraction(nextFraction: number): void {
    onChange(Math.min(1, Math.max(0, nextFraction)));
  }

  function handleDrag({ nativeEvent }: GestureResponderEvent): void {
    if (size) changeFraction((nativeEvent.pageX - trackStartRef.current) / (size.width - THUMB_SIZE));
  }

  function handleDragStart(event: GestureResponderEvent): void {
    // On Android, `locationX` changes its origin when the finger leaves the view.
    trackStartRef.current = event.nativeEvent.pageX - event.nativeEvent.locationX + THUMB_SIZE / 2;
    handleDrag(event);
  }

  function applyStep(actionName: string): void {
    const step = STEP_BY_ACTION[actionName];
    if (step) changeFraction(fraction + step);
  }

  return (
    <View
      accessible
      role="slider"
      aria-label="Replay position"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(fraction * 100)}
      aria-valuetext={valueText}
      tabIndex={0}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => applyStep(nativeEvent.actionName)}
      {...(Platform.OS === 'web' && ({ onKeyDown: ({ key }: KeyboardEvent) => applyStep(key) } as object))}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleDragStart}
      onResponderMove={handleDrag}
      onLayout={handleLayout}
      style={styles.frame}
    >
      <View style={styles.track}>
        <View style={[styles.fill, { width: position }]} />
        <View style={[styles.thumb, { left: position }]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { height: SIZE.touchTarget, justifyContent: 'center', paddingHorizontal: THUMB_SIZE / 2, cursor: 'pointer' },
  track: {
    height: SPACE[8],
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.divider,
    pointerEvents: 'none',
  },
  fill: { height: '100%', borderRadius: RADIUS.round, backgroundColor: colors.primary },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderWidth: 3,
    borderColor: colors.surface,
    borderRadius: RADIUS.round,
    backgroundColor: colors.primary,
    boxShadow: colors.floatingShadow,
  },
}));
