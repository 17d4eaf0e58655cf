import type { Checkpoint } from '@waypact/core';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { Icon } from '@/components/icon';
import { playLightHaptic } from '@/platform/haptics';
import { SIZE } from '@/theme/tokens';

import type { TimelineRowsProps } from './static-rows';
import { TimelineRow } from './timeline-row';

const styles = StyleSheet.create({
  handle: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
});

/** Hidden from assistive technology, which uses Move up and Move down in the row's menu. */
const DRAG_HANDLE = (
  <Sortable.Handle>
    <View aria-hidden testID="drag-handle" style={styles.handle}>
      <Icon name="menu" size={18} color="textSecondary" />
    </View>
  </Sortable.Handle>
);

export default function SortableRows({ checkpoints, viewport, scrollRef, onReorder }: TimelineRowsProps): ReactNode {
  // A demotion can unmount the list during a drag.
  useEffect(() => () => viewport.finishDrag(), [viewport]);
  return (
    <Sortable.Grid<Checkpoint>
      data={checkpoints}
      renderItem={({ item, index }) => (
        <TimelineRow viewport={viewport} checkpointId={item.id} index={index} dragHandle={DRAG_HANDLE} />
      )}
      scrollableRef={scrollRef}
      customHandle
      // The handle has no other gesture to wait for.
      dragActivationDelay={0}
      dragActivationFailOffset={Infinity}
      enableActiveItemSnap={false}
      overDrag="vertical"
      activeItemScale={1.02}
      inactiveItemOpacity={1}
      // `viewport` corrects the scroll offset for an incoming version in one step, so rows must move in one too.
      itemsLayoutTransitionMode="reorder"
      itemEntering={null}
      itemExiting={null}
      onDragStart={() => {
        playLightHaptic();
        viewport.startDrag();
      }}
      onDragEnd={({ key, fromIndex, toIndex, indexToKey }) => {
        viewport.finishDrag(indexToKey);
        if (fromIndex !== toIndex) onReorder(key, toIndex);
      }}
    />
  );
}
