import { formatDistance, joinMetadata } from '@waypact/core';
import type { ReactNode } from 'react';

import { ActivityBar } from '@/components/activity-bar';
import { usePreference } from '@/platform/preferences';
import type { Recording } from '@/sync/trips/recorder-module';

import { useRecording, useStopwatchText } from './use-recording';

export function RecordingBar(): ReactNode {
  const recording = useRecording();
  return recording && <RecordingSummary recording={recording} />;
}

function RecordingSummary({ recording }: { recording: Recording }): ReactNode {
  const [units] = usePreference('units');
  const stopwatchText = useStopwatchText(recording);
  const isPaused = recording.state === 'paused';
  const distance = formatDistance(recording.stats.distanceM, units);
  return (
    <ActivityBar
      icon={isPaused ? 'pause-circle' : 'disc'}
      label={joinMetadata(isPaused ? 'Recording paused' : 'Recording', stopwatchText, distance)}
      href="/record"
    />
  );
}
