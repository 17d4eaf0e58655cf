import type { Checkpoint, Plan } from '@waypact/core';
import { createContext } from 'react';

interface TimelineState {
  plan: Plan;
  checkpoints: Checkpoint[];
  /** The checkpoints changed by a version that the user has not acknowledged. */
  changedIds: Set<string>;
  /** The checkpoint selected on the map. */
  selectedId?: string;
  onOpen(checkpointId: string): void;
  onShowOnMap(checkpointId: string): void;
}

/** As props, these values would render every row of a long plan again. Only mounted cards read the context. */
export const TimelineContext = createContext<TimelineState | undefined>(undefined);
