import { computeCurrentSpeedMps, formatDistance, formatSpeed, MAX_RECORDING_ACCURACY_M } from '@waypact/core';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useAccountModule } from '@/auth/hooks';
import { AppText } from '@/components/app-text';
import { ButtonRow } from '@/components/button';
import { MapCard } from '@/components/map/map-screen-layout';
import { Pill } from '@/components/notice';
import { Row } from '@/components/stack';
import { useCurrentTime } from '@/components/use-current-time';
import { TripFigures } from '@/features/trips/trip-figures';
import type { LocationFix } from '@/platform/location/types';
import { usePreference } from '@/platform/preferences';
import { useServices } from '@/platform/services';
import { recorderModule, type Recording } from '@/sync/trips/recorder-module';

import { RecordingNotices } from './recording-notices';
import { StopDialog } from './stop-dialog';
import { useStopwatchText } from './use-recording';

interface RecordingCardProps {
  recording: Recording;
  fix?: LocationFix;
}

const SIGNAL_TIMEOUT_MS = 30_000;

function StatusPill({ recording, fix }: RecordingCardProps): ReactNode {
  const { supportsBackground } = useServices().location;
  const currentTime = useCurrentTime(5000);
  if (recording.state === 'paused') return <Pill label="Paused" icon="pause" />;
  if (fix && fix.accuracyM > MAX_RECORDING_ACCURACY_M) {
    return <Pill label="Weak GPS signal" tone="warning" icon="radio" />;
  }
  // A browser reports only changes of position, so only on a phone does an old fix mean a lost signal.
  const isSignalLost = supportsBackground && fix && currentTime - fix.time > SIGNAL_TIMEOUT_MS;
  if (isSignalLost || recording.lastSampleTime === undefined) {
    return <Pill label="Waiting for GPS" tone="warning" icon="radio" />;
  }
  return <Pill label="GPS good" tone="primary" icon="radio" />;
}

function LiveFigures({ recording, status }: { recording: Recording; status: ReactNode }): ReactNode {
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
        {status}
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
  // Save ends the trip at the press of Stop. Recording continues behind the dialog, so that Cancel leaves no gap.
  const [stopSnapshot, setStopSnapshot] = useState<Recording>();
  const isPaused = recording.state === 'paused';

  return (
    <>
      <MapCard
        footer={
          <ButtonRow
            hasEqualWidths
            actions={[
              {
                label: 'Stop',
                icon: 'square',
                variant: 'outlined',
                onPress: () => setStopSnapshot(recorder.takeSnapshot()),
              },
              isPaused
                ? { label: 'Resume', icon: 'play', onPress: () => recorder.requestRecording() }
                : { label: 'Pause', icon: 'pause', onPress: () => recorder.pauseRecording() },
            ]}
          />
        }
      >
        <LiveFigures recording={stopSnapshot ?? recording} status={<StatusPill recording={recording} fix={fix} />} />
        <RecordingNotices recording={recording} />
      </MapCard>
      {stopSnapshot && <StopDialog snapshot={stopSnapshot} onCancel={() => setStopSnapshot(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({ stopwatchRow: { justifyContent: 'space-between' } });
