import type { Checkpoint } from '@waypact/core';
import { Fragment, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';

import type { TimelineViewport } from './timeline-viewport';

export interface TimelineRowsProps {
  checkpoints: Checkpoint[];
  viewport: TimelineViewport;
  scrollRef: AnimatedRef<ScrollView>;
  renderRow(checkpoint: Checkpoint, index: number, dragHandle?: ReactNode): ReactNode;
  onReorder(checkpointId: string, targetIndex: number): void;
}

export function StaticRows({ checkpoints, renderRow }: TimelineRowsProps): ReactNode {
  return checkpoints.map((checkpoint, index) => (
    <Fragment key={checkpoint.id}>{renderRow(checkpoint, index)}</Fragment>
  ));
}
