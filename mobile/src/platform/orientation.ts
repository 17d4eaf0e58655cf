import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';
import { useEffect } from 'react';
import { Platform } from 'react-native';

/** Holds a phone in landscape while the caller is mounted. A browser allows no lock outside full screen. */
export function useLandscapeLock(): void {
  useEffect(() => {
    if (Platform.OS === 'web') return;
    // A tablet in split view refuses the lock.
    lockAsync(OrientationLock.LANDSCAPE).catch(() => {});
    return () => void unlockAsync().catch(() => {});
  }, []);
}
