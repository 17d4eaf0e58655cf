import {
  buildReplayTimeline,
  formatDistance,
  formatStopwatch,
  getPlayedSegments,
  getReplayPosition,
  type TrackSegments,
  type TripSummary,
} from '@waypact/core';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { useTrack } from '@/api/trips';
import { AppText } from '@/components/app-text';
import { IconButton } from '@/components/button';
import { SegmentedControl } from '@/components/choices';
import { MapCard, MapHeader, MapScreenLayout } from '@/components/map/map-screen-layout';
import { createOwnPositionMarker } from '@/components/map/markers';
import { Page } from '@/components/page';
import { Column, Row } from '@/components/stack';
import { LoadingState } from '@/components/states';
import { createEndpointMarkers, createTrackLines } from '@/features/trips/track-map';
import { TripLoader } from '@/features/trips/trip-loader';
import { usePreference } from '@/platform/preferences';

import { Scrubber } from './scrubber';
import { usePlayback } from './use-playback';

const SPEED_CHOICES = [1, 2, 4, 8].map((speed) => ({ value: speed, label: `${speed}×` }));
/** The played line is sent to the map at most this often; only the marker moves on every frame. */
const LINE_UPDATE_INTERVAL_MS = 250;
/** On a long trip, more updates would each add less than a pixel. */
const MAX_LINE_UPDATE_COUNT = 10_000;

export function ReplayScreen(): ReactNode {
  return <TripLoader>{(trip) => <TrackLoader trip={trip} />}</TripLoader>;
}

function TrackLoader({ trip }: { trip: TripSummary }): ReactNode {
  const { data: segments, error, refetch } = useTrack(trip);
  if (segments) return <Replay trip={trip} segments={segments} />;
  return (
    <Page title="Replay" backHref={`/trips/${trip.id}`}>
      <LoadingState error={error} onRetry={refetch} />
    </Page>
  );
}

function Replay({ trip, segments }: { trip: TripSummary; segments: TrackSegments }): ReactNode {
  const [units] = usePreference('units');
  const timeline = useMemo(() => buildReplayTimeline(segments), [segments]);
  const { durationMs, isTimed } = timeline;
  const { offsetMs, speed, isPlaying, setOffsetMs, setSpeed, togglePlayback } = usePlayback(durationMs);
  const isFinished = offsetMs >= durationMs;

  const camera = useMemo(() => ({ key: 'track', fitPoints: timeline.displaySegments.flat() }), [timeline]);
  const lineStepMs = Math.max(LINE_UPDATE_INTERVAL_MS * speed, durationMs / MAX_LINE_UPDATE_COUNT);
  const lineOffsetMs = isPlaying ? offsetMs - (offsetMs % lineStepMs) : offsetMs;
  const lines = useMemo(
    () => [
      ...createTrackLines(timeline.displaySegments, 'muted'),
      ...createTrackLines(getPlayedSegments(timeline, lineOffsetMs)),
    ],
    [timeline, lineOffsetMs],
  );

  const position = getReplayPosition(timeline, offsetMs);
  const distanceText = `${formatDistance(position.distanceM, units)} of ${formatDistance(trip.distanceM, units)}`;
  const timeText = `${formatStopwatch(offsetMs / 1000)} / ${formatStopwatch(durationMs / 1000)}`;
  return (
    <MapScreenLayout
      camera={camera}
      lines={lines}
      markers={[...createEndpointMarkers(segments), createOwnPositionMarker(position, 'Replay marker')]}
      top={<MapHeader title={trip.name} subtitle="Replay" backHref={`/trips/${trip.id}`} />}
      bottom={
        <MapCard
          footer={
            <>
              <Scrubber
                fraction={isFinished ? 1 : offsetMs / durationMs}
                valueText={isTimed ? timeText : distanceText}
                onChange={(fraction) => setOffsetMs(fraction * durationMs)}
              />
              <Row gap={12}>
                <IconButton
                  icon={isFinished ? 'rotate-ccw' : isPlaying ? 'pause' : 'play'}
                  label={isFinished ? 'Play again' : isPlaying ? 'Pause' : 'Play'}
                  variant="filled"
                  onPress={togglePlayback}
                />
                <Column isFlexible>
                  <SegmentedControl label="Replay speed" choices={SPEED_CHOICES} value={speed} onChange={setSpeed} />
                </Column>
              </Row>
            </>
          }
        >
          <Row gap={4} canWrap style={styles.progressRow}>
            <AppText role="timer" variant="section" style={styles.digits}>
              {isTimed ? timeText : distanceText}
            </AppText>
            <AppText variant="secondary" style={styles.digits}>
              {isTimed ? distanceText : 'This track has no times, so it plays at a steady pace.'}
            </AppText>
          </Row>
        </MapCard>
      }
    />
  );
}

const styles = StyleSheet.create({
  progressRow: { justifyContent: 'space-between' },
  digits: { fontVariant: ['tabular-nums'] },
});
