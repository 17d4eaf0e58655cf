import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/platform/services';

interface Playback {
  offsetMs: number;
  speed: number;
  isPlaying: boolean;
  setOffsetMs(offsetMs: number): void;
  setSpeed(speed: number): void;
  /** At the end, starts again. */
  togglePlayback(): void;
}

const FRAME_INTERVAL_MS = 50;

/** Advances by `speed` times the elapsed time, so that late frames do not slow the replay. */
export function usePlayback(durationMs: number): Playback {
  const isForeground = useStore(useServices().lifecycle, (state) => state.isForeground);
  const [offsetMs, setOffsetMs] = useState(0);
  const [speed, setSpeed] = useState(1);
  const [isPaused, setIsPaused] = useState(false);
  const isPlaying = !isPaused && offsetMs < durationMs;

  useEffect(() => {
    if (!isPlaying || !isForeground) return undefined;
    let previousTime = performance.now();
    const timer = setInterval(() => {
      const elapsedMs = performance.now() - previousTime;
      previousTime += elapsedMs;
      setOffsetMs((previousOffsetMs) => Math.min(durationMs, previousOffsetMs + elapsedMs * speed));
    }, FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [durationMs, isForeground, isPlaying, speed]);

  function togglePlayback(): void {
    if (offsetMs >= durationMs) setOffsetMs(0);
    setIsPaused(isPlaying);
  }

  return { offsetMs, speed, isPlaying, setOffsetMs, setSpeed, togglePlayback };
}
