import { createTripFileName } from '@waypact/core';
import { lazy, type ReactNode, Suspense, useMemo, useState } from 'react';

import { useTrack, useTripVideo } from '@/api/trips';
import { SegmentedControl } from '@/components/choices';
import { Page } from '@/components/page';
import { ErrorState } from '@/components/states';
import { TripLoader } from '@/features/trips/trip-loader';
import type { OutputFile } from '@/platform/files/types';
import { usePreference } from '@/platform/preferences';
import type { DeviceTrip } from '@/sync/trips/trip-module';

import type { CapturedImage } from './image-capture';
import { ImagePreview, PendingPreview, VideoProgress } from './previews';
import { ShareActions } from './share-actions';

// On web, react-native-view-shot brings html2canvas.
const ImageCapture = lazy(() => import('./image-capture'));
const VideoPreview = lazy(() => import('./video-preview'));

const FORMAT_CHOICES = [
  { value: 'image/png', label: 'Image', icon: 'image' },
  { value: 'video/mp4', label: 'Video', icon: 'film' },
] as const;

export function AchievementScreen(): ReactNode {
  return <TripLoader>{(trip) => <Achievement key={trip.name} trip={trip} />}</TripLoader>;
}

function Achievement({ trip }: { trip: DeviceTrip }): ReactNode {
  const [units] = usePreference('units');
  const [mimeType, setMimeType] = useState<(typeof FORMAT_CHOICES)[number]['value']>('image/png');
  const isVideo = mimeType === 'video/mp4';
  const [image, setImage] = useState<CapturedImage>();
  const track = useTrack(trip);
  const videoRequest = useTripVideo(trip, units, isVideo && trip.isUploaded);

  const bytes = isVideo ? videoRequest.query.data : image?.bytes;
  const tripName = trip.name;
  const file = useMemo(
    (): OutputFile | undefined =>
      bytes && { name: createTripFileName(tripName, mimeType.split('/')[1]!), mimeType, bytes },
    [bytes, mimeType, tripName],
  );

  function renderPreview(): ReactNode {
    if (isVideo) return file ? <VideoPreview file={file} /> : <VideoProgress trip={trip} {...videoRequest} />;
    if (file)
      return <ImagePreview file={file} isMapMissing={image?.isMapMissing} onRetry={() => setImage(undefined)} />;
    if (track.error) return <ErrorState error={track.error} onRetry={track.refetch} />;
    return (
      <>
        <PendingPreview />
        {track.data && <ImageCapture trip={trip} segments={track.data} onCaptured={setImage} />}
      </>
    );
  }

  return (
    <Page title="Share achievement" backHref={`/trips/${trip.id}`} width="form" footer={<ShareActions file={file} />}>
      <SegmentedControl label="Format" choices={FORMAT_CHOICES} value={mimeType} onChange={setMimeType} />
      <Suspense fallback={<PendingPreview />}>{renderPreview()}</Suspense>
    </Page>
  );
}
