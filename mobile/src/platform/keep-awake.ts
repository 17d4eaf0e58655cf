import { useKeepAwake } from 'expo-keep-awake';
import { useId } from 'react';
import { useStore } from 'zustand';

import { useServices } from './services';

/** Keeps the screen on while the component is mounted. */
export function useKeepScreenAwake(): void {
  const isForeground = useStore(useServices().lifecycle, (state) => state.isForeground);
  // A browser releases the lock of a hidden tab; the changed tag requests it again. It may also refuse the lock.
  useKeepAwake(`${useId()}/${isForeground}`, { suppressDeactivateWarnings: true });
}
