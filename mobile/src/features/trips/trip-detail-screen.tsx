import {
  createTripFileName,
  decodePolyline,
  downsampleTrack,
  formatDistance,
  formatMovingTime,
  formatSpeed,
  GPX_MIME_TYPE,
  joinMetadata,
  serializeGpx,
} from '@waypact/core';
import { router } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { useTrack } from '@/api/trips';
import { Button } from '@/components/button';
import { formatDateWithWeekday } from '@/components/date-text';
import { MapCard, MapHeader, MapScreenLayout } from '@/components/map/map-screen-layout';
import { Row } from '@/components/stack';
import { ErrorNotice } from '@/components/states';
import { useAsyncAction } from '@/components/use-async-action';
import { usePreference } from '@/platform/preferences';
import { useServices } from '@/platform/services';
import type { DeviceTrip } from '@/sync/trips/trip-module';

import { createEndpointMarkers, createTrackLines } from './track-map';
import { TripFigures } from './trip-figures';
import { TripLoader } from './trip-loader';
import { TripMenu } from './trip-menu';

const TRACK_ERROR_MESSAGES = { unreachable: "The full track isn't on this device yet. It needs internet." };

export function TripDetailScreen(): ReactNode {
  return <TripLoader>{(trip) => <TripDetail trip={trip} />}</TripLoader>;
}

function TripDetail({ trip }: { trip: DeviceTrip }): ReactNode {
  const { id, name, distanceM, movingSec } = trip;
  const { files } = useServices();
  const [units] = usePreference('units');
  const track = useTrack(trip);
  const segments = track.data;
  const downsampledSegments = useMemo(() => segments && downsampleTrack(segments), [segments]);
  const displaySegments = downsampledSegments ?? trip.preview.map(decodePolyline);

  const gpxExport = useAsyncAction(async () => {
    const bytes = new TextEncoder().encode(serializeGpx({ name, segments: segments! }));
    await files.shareFile({ name: createTripFileName(name, 'gpx'), mimeType: GPX_MIME_TYPE, bytes });
  });

  return (
    <MapScreenLayout
      camera={{ key: id, fitPoints: displaySegments.flat() }}
      lines={createTrackLines(displaySegments)}
      markers={createEndpointMarkers(segments ?? displaySegments)}
      top={
        <MapHeader
          title={name}
          subtitle={joinMetadata(
            formatDateWithWeekday(trip.startedAt),
            trip.source === 'imported' && 'Imported',
            !trip.isUploaded && 'Not uploaded yet',
          )}
          backHref="/trips"
          actions={<TripMenu trip={trip} onDeleted={() => router.dismissTo('/trips')} />}
        />
      }
      bottom={
        <MapCard
          footer={
            <>
              <Button label="Replay" icon="play" onPress={() => router.push(`/trips/${id}/replay`)} />
              <Row canWrap>
                <Button
                  label="Export GPX"
                  icon="download"
                  variant="text"
                  disabled={!segments}
                  isBusy={track.isFetching || gpxExport.isPending}
                  onPress={gpxExport.runAction}
                  style={styles.action}
                />
                <Button
                  label="Share achievement"
                  icon="award"
                  variant="text"
                  onPress={() => router.push(`/trips/${id}/achievement`)}
                  style={styles.action}
                />
              </Row>
            </>
          }
        >
          <TripFigures
            valuesByLabel={{
              Distance: formatDistance(distanceM, units),
              Duration: formatMovingTime(movingSec),
              Average: movingSec > 0 && formatSpeed(distanceM / movingSec, units),
            }}
          />
          <ErrorNotice error={track.error} messages={TRACK_ERROR_MESSAGES} onRetry={track.refetch} />
          <ErrorNotice error={gpxExport.error} onRetry={gpxExport.runAction} />
        </MapCard>
      }
    />
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
