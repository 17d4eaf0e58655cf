import { computeCurrentSpeedMps, formatDistance, formatSpeed, MAX_RECORDING_ACCURACY_M } from '@waypact/core';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useAccountModule } from '@/auth/hooks';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { MapCard } from '@/components/map/map-screen-layout';
import { Pill } from '@/components/notice';
import { Row } from '@/components/stack';
import { useCurrentTime } from '@/components/use-current-time';
import { TripFigures } from '@/features/trips/trip-figures';
import type { LocationFix } from '@/platform/location/types';
import { usePreference } from '@/platform/preferences';
import { isLocationPermitted, locationModule } from '@/sync/location/location-module';
import { recorderModule, type Recording } from '@/sync/trips/recorder-module';

import { RecordingNotices } from './recording-notices';
import { StopDialog } from './stop-dialog';
import { useStopwatchText } from './use-recording';

interface RecordingCardProps {
  recording: Recording;
  fix?: LocationFix;
}

function StatusPill({ recording, fix }: RecordingCardProps): ReactNode {
  if (recording.state === 'paused') return <Pill label="Paused" icon="pause" />;
  if (fix && fix.accuracyM > MAX_RECORDING_ACCURACY_M)
    return <Pill label="Weak GPS signal" tone="warning" icon="radio" />;
  if (recording.lastSampleTime === undefined) return <Pill label="Waiting for GPS" tone="warning" icon="radio" />;
  return <Pill label="GPS good" tone="primary" icon="radio" />;
}

function LiveFigures({ recording, fix }: RecordingCardProps): ReactNode {
  const [units] = usePreference('units');
  const stopwatchText = useStopwatchText(recording);
  const currentTime = useCurrentTime(5000);
  const openSegment = recording.lastSampleTime === undefined ? [] : recording.segments.at(-1)!;
  return (
    <>
      <Row gap={8} canWrap style={styles.stopwatchRow}>
        <AppText role="timer" variant="figure" maxFontSizeMultiplier={1.4}>
          {stopwatchText}
        </AppText>
        <StatusPill recording={recording} fix={fix} />
      </Row>
      <TripFigures
        valuesByLabel={{
          Distance: formatDistance(recording.stats.distanceM, units),
          Speed: formatSpeed(computeCurrentSpeedMps(openSegment, currentTime), units),
        }}
      />
    </>
  );
}

export function RecordingCard({ recording, fix }: RecordingCardProps): ReactNode {
  const recorder = useAccountModule(recorderModule);
  const location = useAccountModule(locationModule);
  /** Set while the stop dialog is open. The recording is paused meanwhile, so that typing a name adds no time. */
  const [stateBeforeStop, setStateBeforeStop] = useState<Recording['state']>();
  const isPaused = recording.state === 'paused';

  async function resumeRecording(): Promise<void> {
    if (isLocationPermitted(await location.requestPermission('foreground'))) await recorder.resumeRecording();
  }

  function requestStop(): void {
    setStateBeforeStop(recording.state);
    void recorder.pauseRecording();
  }

  function cancelStop(): void {
    setStateBeforeStop(undefined);
    // The dialog also closes after a discard, which must not start another recording.
    if (stateBeforeStop === 'recording' && recorder.store.getState().recording) void recorder.resumeRecording();
  }

  return (
    <>
      <MapCard
        footer={
          <Row gap={12}>
            <Button label="Stop" icon="square" variant="outlined" onPress={requestStop} style={styles.action} />
            <Button
              label={isPaused ? 'Resume' : 'Pause'}
              icon={isPaused ? 'play' : 'pause'}
              onPress={isPaused ? resumeRecording : () => recorder.pauseRecording()}
              style={styles.action}
            />
          </Row>
        }
      >
        <LiveFigures recording={recording} fix={fix} />
        <RecordingNotices recording={recording} />
      </MapCard>
      {stateBeforeStop && <StopDialog hasPoints={recording.segments.length > 0} onCancel={cancelStop} />}
    </>
  );
}

const styles = StyleSheet.create({ stopwatchRow: { justifyContent: 'space-between' }, action: { flex: 1 } });
