import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { MapSize } from './types';

/** Returns a view's size and its `onLayout` handler. A hidden view, whose width is 0, keeps its last size. */
export function useMeasuredSize(): [MapSize | undefined, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<MapSize>();
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }
  return [size, handleLayout];
}
