import { formatStopwatch } from '@waypact/core';
import { useStore } from 'zustand';

import { useAccountModule } from '@/auth/hooks';
import { useCurrentTime } from '@/components/use-current-time';
import { getElapsedSec, recorderModule, type Recording } from '@/sync/trips/recorder-module';

/** Shorter than a second, so that the stopwatch skips none. */
const STOPWATCH_INTERVAL_MS = 500;

export function useRecording(): Recording | undefined {
  return useStore(useAccountModule(recorderModule).store, ({ recording }) => recording);
}

export function useStopwatchText(recording: Recording): string {
  return formatStopwatch(getElapsedSec(recording, useCurrentTime(STOPWATCH_INTERVAL_MS)));
}
