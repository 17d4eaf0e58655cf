import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useMapColors } from '@/components/map/map-style';

export interface ScreenRectangle {
  left: number;
  top: number;
  width: number;
  height: number;
}

interface ScreenPoint {
  x: number;
  y: number;
}

/** A shorter side is a slip, not a selection. */
const MIN_SIDE_POINTS = 16;

function createDrawGesture(
  onChange: (rectangle: ScreenRectangle | undefined) => void,
  onDraw: (rectangle: ScreenRectangle) => void,
): ReturnType<typeof Gesture.Pan> {
  // The gesture's translation excludes the distance covered before it activates.
  const start: ScreenPoint = { x: 0, y: 0 };

  function getRectangle({ x, y }: ScreenPoint): ScreenRectangle {
    return {
      left: Math.min(start.x, x),
      top: Math.min(start.y, y),
      width: Math.abs(x - start.x),
      height: Math.abs(y - start.y),
    };
  }

  return Gesture.Pan()
    .runOnJS(true)
    .minDistance(1)
    .onBegin(({ x, y }) => Object.assign(start, { x, y }))
    .onUpdate((point) => onChange(getRectangle(point)))
    .onEnd((point, isCompleted) => {
      const rectangle = getRectangle(point);
      if (isCompleted && Math.min(rectangle.width, rectangle.height) >= MIN_SIDE_POINTS) onDraw(rectangle);
      else onChange(undefined);
    });
}

/** Covers the map and turns one drag into a rectangle. `onDraw` is read once, when the overlay mounts. */
export function RectangleOverlay({ onDraw }: { onDraw(rectangle: ScreenRectangle): void }): ReactNode {
  const { route, areaFill } = useMapColors();
  const [rectangle, setRectangle] = useState<ScreenRectangle>();
  const [gesture] = useState(() => createDrawGesture(setRectangle, onDraw));
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {rectangle && <View style={[styles.rectangle, rectangle, { borderColor: route, backgroundColor: areaFill }]} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ rectangle: { position: 'absolute', borderWidth: 2, pointerEvents: 'none' } });
