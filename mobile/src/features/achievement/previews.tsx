import { VIDEO_DURATION_SEC } from '@waypact/core';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { hasErrorCode } from '@/api/client';
import type { useTripVideo } from '@/api/trips';
import { useIsOffline } from '@/auth/hooks';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Notice } from '@/components/notice';
import { ProgressBar } from '@/components/progress-bar';
import { EmptyState, ErrorState, Spinner } from '@/components/states';
import type { OutputFile } from '@/platform/files/types';
import type { DeviceTrip } from '@/sync/trips/trip-module';
import { RADIUS, SPACE } from '@/theme/tokens';

import { useTemporaryUri } from './use-temporary-uri';

const VIDEO_ERROR_MESSAGES = {
  video_not_ready: "The video couldn't be made. Try again.",
  rate_limited: "You've made a lot of videos. Try again in an hour.",
};
const LABEL_BY_VIDEO_STATUS = {
  queued: 'Getting ready…',
  rendering: `Making your ${VIDEO_DURATION_SEC}-second video…`,
  ready: 'Downloading your video…',
  failed: 'Getting ready…',
};

/** The square in which the image or the video appears. */
export function PreviewFrame({ children }: { children: ReactNode }): ReactNode {
  return <Card style={styles.frame}>{children}</Card>;
}

export function PendingPreview(): ReactNode {
  return (
    <PreviewFrame>
      <Spinner />
    </PreviewFrame>
  );
}

interface ImagePreviewProps {
  file: OutputFile;
  isMapMissing?: boolean;
  onRetry(): void;
}

export function ImagePreview({ file, isMapMissing, onRetry }: ImagePreviewProps): ReactNode {
  const uri = useTemporaryUri(file);
  return (
    <>
      <PreviewFrame>
        <Image source={uri} accessibilityLabel="Achievement image" cachePolicy="none" style={StyleSheet.absoluteFill} />
      </PreviewFrame>
      {isMapMissing && (
        <Notice
          icon="map"
          message="The map behind your track didn't load."
          action={<Button label="Retry" variant="text" onPress={onRetry} />}
        />
      )}
    </>
  );
}

export function VideoProgress({
  trip,
  query,
  video,
}: { trip: DeviceTrip } & ReturnType<typeof useTripVideo>): ReactNode {
  const isOffline = useIsOffline();
  if (isOffline || hasErrorCode(query.error, 'unreachable')) {
    return (
      <EmptyState
        icon="wifi-off"
        title="Videos need internet"
        message="Your video will be made when you're back online. You can share the image now."
        action={trip.isUploaded ? { label: 'Retry', variant: 'outlined', onPress: query.refetch } : undefined}
      />
    );
  }
  if (query.error) return <ErrorState error={query.error} messages={VIDEO_ERROR_MESSAGES} onRetry={query.refetch} />;
  return (
    <PreviewFrame>
      <AppText variant="bodyStrong" isCentered>
        {trip.isUploaded ? LABEL_BY_VIDEO_STATUS[video?.status ?? 'queued'] : 'Uploading your trip first…'}
      </AppText>
      <ProgressBar label="Video progress" fraction={video?.progress ?? 0} />
    </PreviewFrame>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    padding: SPACE[32],
    borderRadius: RADIUS.hero,
  },
});
