import { useState } from 'react';
import { Platform, type ScrollViewProps } from 'react-native';

/** Tells whether a scroll view's content is taller than the view. Spread `scrollViewProps` on that view. */
export function useScrollOverflow(): { isOverflowing: boolean; scrollViewProps: ScrollViewProps } {
  const [visibleHeight, setVisibleHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight > visibleHeight + 1;
  return {
    isOverflowing,
    scrollViewProps: {
      // Without focus, a keyboard cannot scroll content that holds no control.
      tabIndex: isOverflowing && Platform.OS === 'web' ? 0 : undefined,
      onLayout: ({ nativeEvent }) => setVisibleHeight(nativeEvent.layout.height),
      onContentSizeChange: (_width, height) => setContentHeight(height),
    },
  };
}
