import { AccessibilityInfo } from 'react-native';
import { createStore, useStore } from 'zustand';

const reducedMotionStore = createStore<boolean>((setState) => {
  void AccessibilityInfo.isReduceMotionEnabled().then(setState);
  AccessibilityInfo.addEventListener('reduceMotionChanged', (isEnabled) => setState(isEnabled));
  return false;
});

export function useIsMotionReduced(): boolean {
  return useStore(reducedMotionStore);
}
