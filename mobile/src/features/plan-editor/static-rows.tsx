import type { Checkpoint } from '@waypact/core';
import type { ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';

import { TimelineRow } from './timeline-row';
import type { TimelineViewport } from './timeline-viewport';

export interface TimelineRowsProps {
  checkpoints: Checkpoint[];
  viewport: TimelineViewport;
  scrollRef: AnimatedRef<ScrollView>;
  onReorder(checkpointId: string, targetIndex: number): void;
}

export function StaticRows({ checkpoints, viewport }: TimelineRowsProps): ReactNode {
  return checkpoints.map(({ id }, index) => (
    <TimelineRow key={id} viewport={viewport} checkpointId={id} index={index} />
  ));
}
