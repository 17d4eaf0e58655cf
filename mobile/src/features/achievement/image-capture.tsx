import { useQuery } from '@tanstack/react-query';
import { downsampleTrack, type TrackSegments, type TripSummary } from '@waypact/core';
import { Image } from 'expo-image';
import { type ReactNode, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { useRegion } from '@/api/region';
import { useAccount, useIsOffline } from '@/auth/hooks';
import { ErrorNotice } from '@/components/states';
import { useAsyncAction } from '@/components/use-async-action';

import { AchievementCard, CARD_SCALE } from './achievement-card';
import { loadStaticMap, type StaticMap } from './static-map';
import { useTemporaryUri } from './use-temporary-uri';

export interface CapturedImage {
  /** A PNG. */
  bytes: Uint8Array;
  isMapMissing: boolean;
}

interface ImageCaptureProps {
  trip: TripSummary;
  segments: TrackSegments;
  onCaptured(image: CapturedImage): void;
}

const DECODE_TIMEOUT_MS = 10_000;
/** A native image view draws a frame or two after its load event. */
const PAINT_DELAY_MS = 100;

/** Draws the achievement off screen, and captures it. */
export default function ImageCapture({ trip, segments, onCaptured }: ImageCaptureProps): ReactNode {
  const account = useAccount();
  const isOffline = useIsOffline();
  const region = useRegion();
  const displaySegments = useMemo(() => downsampleTrack(segments), [segments]);
  const { data: map } = useQuery({
    queryKey: ['trips', trip.id, 'static-map'],
    queryFn: () => loadStaticMap(account, displaySegments.flat(), isOffline ? undefined : region.data?.id),
    enabled: isOffline || !region.isPending,
    staleTime: 'static',
    // Each mount, as on Retry, loads the map again.
    gcTime: 0,
  });
  return map && <CardCapture trip={trip} segments={displaySegments} map={map} onCaptured={onCaptured} />;
}

function CardCapture({ trip, segments, map, onCaptured }: ImageCaptureProps & { map: StaticMap }): ReactNode {
  const cardRef = useRef<View>(null);
  const [decodedTileCount, setDecodedTileCount] = useState(0);
  const isDecoded = decodedTileCount >= map.tiles.length;

  const capture = useAsyncAction(async () => {
    const base64 = await captureRef(cardRef, { format: 'png', result: 'base64' });
    onCaptured({
      bytes: Uint8Array.from(atob(base64), (character) => character.charCodeAt(0)),
      isMapMissing: map.tiles.length < map.frame.tiles.length,
    });
  });
  const captureCard = useEffectEvent(() => capture.runAction());
  useEffect(() => {
    const timer = setTimeout(() => captureCard(), isDecoded ? PAINT_DELAY_MS : DECODE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isDecoded]);

  return (
    <>
      <ErrorNotice error={capture.error} onRetry={capture.runAction} />
      <View aria-hidden style={styles.offScreen}>
        <AchievementCard ref={cardRef} trip={trip} segments={segments} frame={map.frame}>
          {map.tiles.map((tile, index) => (
            <TileImage key={index} tile={tile} onLoad={() => setDecodedTileCount((count) => count + 1)} />
          ))}
        </AchievementCard>
      </View>
    </>
  );
}

function TileImage({ tile, onLoad }: { tile: StaticMap['tiles'][number]; onLoad(): void }): ReactNode {
  const file = useMemo(() => ({ name: 'tile.png', mimeType: 'image/png', bytes: new Uint8Array(tile.png) }), [tile]);
  const [left, top, size] = [tile.left * CARD_SCALE, tile.top * CARD_SCALE, tile.size * CARD_SCALE];
  return (
    <Image
      source={useTemporaryUri(file)}
      loading="eager"
      cachePolicy="none"
      onLoad={onLoad}
      style={{ position: 'absolute', left, top, width: size, height: size }}
    />
  );
}

const styles = StyleSheet.create({ offScreen: { position: 'absolute', bottom: '100%', right: '100%' } });
