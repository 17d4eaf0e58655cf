import type { StoreApi } from 'zustand/vanilla';

export interface LifecycleState {
  /** The system's claim. Wi-Fi without internet also reports true. */
  hasNetwork: boolean;
  /** Changes on a handover, such as from Wi-Fi to cellular. */
  networkType?: string;
  isForeground: boolean;
}

export type LifecycleService = StoreApi<LifecycleState>;
