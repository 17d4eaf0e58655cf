import { downsampleTrack, fitTrackFrame, type TrackSegments, type TripSummary } from '@waypact/core';
import { Image } from 'expo-image';
import { type ReactNode, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { useRegion } from '@/api/region';
import { getTilePath } from '@/api/tiles';
import { ErrorNotice } from '@/components/states';
import { useAsyncAction } from '@/components/use-async-action';
import { useServices } from '@/platform/services';

import { AchievementCard, CARD_SCALE } from './achievement-card';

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

const TILE_TIMEOUT_MS = 15_000;
/** A native image view draws a frame or two after its load event. */
const PAINT_DELAY_MS = 100;

/** Draws the achievement off screen, and captures it once its tiles have loaded, failed or timed out. */
export default function ImageCapture({ trip, segments, onCaptured }: ImageCaptureProps): ReactNode {
  const { serverOrigin } = useServices();
  const { data: region, isPending: isRegionPending } = useRegion();
  const displaySegments = useMemo(() => downsampleTrack(segments), [segments]);
  const frame = useMemo(() => fitTrackFrame(displaySegments.flat()), [displaySegments]);
  const cardRef = useRef<View>(null);
  const [isLoadedByTileIndex, setIsLoadedByTileIndex] = useState<Record<number, boolean>>({});
  const tileResults = Object.values(isLoadedByTileIndex);
  const isSettled = region ? tileResults.length === frame.tiles.length : !isRegionPending;

  const capture = useAsyncAction(async () => {
    const base64 = await captureRef(cardRef, { format: 'png', result: 'base64' });
    onCaptured({
      bytes: Uint8Array.from(atob(base64), (character) => character.charCodeAt(0)),
      isMapMissing: tileResults.filter(Boolean).length < frame.tiles.length,
    });
  });
  const captureCard = useEffectEvent(() => capture.runAction());
  useEffect(() => {
    const timer = setTimeout(() => captureCard(), isSettled ? PAINT_DELAY_MS : TILE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isSettled]);

  return (
    <>
      <ErrorNotice error={capture.error} onRetry={capture.runAction} />
      <View aria-hidden style={styles.offScreen}>
        <AchievementCard ref={cardRef} trip={trip} segments={displaySegments} frame={frame}>
          {region &&
            frame.tiles.map(({ left, top, size, ...tile }, index) => (
              <Image
                key={index}
                source={`${serverOrigin}/api${getTilePath('light', region.id, tile)}`}
                loading="eager"
                onLoad={() => setIsLoadedByTileIndex((results) => ({ ...results, [index]: true }))}
                onError={() => setIsLoadedByTileIndex((results) => ({ ...results, [index]: false }))}
                style={{
                  position: 'absolute',
                  left: left * CARD_SCALE,
                  top: top * CARD_SCALE,
                  width: size * CARD_SCALE,
                  height: size * CARD_SCALE,
                }}
              />
            ))}
        </AchievementCard>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ offScreen: { position: 'absolute', bottom: '100%', right: '100%' } });
