import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/theme/tokens';

import { AppText } from '../app-text';
import { Button } from '../button';
import { Icon } from '../icon';
import type { MapSurfaceProps } from './types';

/** Loads maplibre-gl on first use. Without a map, the rest of the screen keeps working. */
export function MapSurface(surfaceProps: MapSurfaceProps): ReactNode {
  const [isUnsupported, setIsUnsupported] = useState(false);
  // Unlike `React.lazy`, a query repeats a failed import when the connection returns.
  const {
    data: MaplibreSurface,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['map-library'],
    queryFn: importSurface,
    staleTime: Infinity,
    gcTime: Infinity,
  });

  if (MaplibreSurface && !isUnsupported)
    return <MaplibreSurface {...surfaceProps} onUnsupported={() => setIsUnsupported(true)} />;
  if (!isError && !isUnsupported) return null;
  return (
    <View role="status" style={[styles.fallback, surfaceProps.insets]}>
      <Icon name="map" size={28} color="textSecondary" />
      <AppText variant="secondary" isCentered>
        {isUnsupported
          ? "This browser can't draw the map. Turn on graphics acceleration or try another browser."
          : "The map didn't load. Check your connection."}
      </AppText>
      {isError && <Button label="Retry" variant="text" size="compact" onPress={refetch} />}
    </View>
  );
}

async function importSurface(): Promise<typeof import('./web/maplibre-surface').MaplibreSurface> {
  return (await import('./web/maplibre-surface')).MaplibreSurface;
}

const styles = StyleSheet.create({
  fallback: { position: 'absolute', alignItems: 'center', justifyContent: 'center', gap: SPACE[8], padding: SPACE[24] },
});
