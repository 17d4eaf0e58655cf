import { type Checkpoint, isPlanEditable, type Plan } from '@waypact/core';
import { type ReactNode, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppText } from '@/components/app-text';
import { Button, IconButton } from '@/components/button';
import { MapCard, MapScreenLayout } from '@/components/map/map-screen-layout';
import { createCheckpointMarker } from '@/components/map/markers';
import type { MapCamera, MapLine } from '@/components/map/types';
import { Column, Row } from '@/components/stack';
import { useHiddenContent } from '@/features/reports/use-hidden-content';

import { useLegRoutes } from './use-leg-routes';

const SELECTED_PIN_ZOOM = 15;

interface PlanMapProps {
  plan: Plan;
  checkpoints: Checkpoint[];
  selectedId?: string;
  onSelect(checkpointId: string | undefined): void;
  onOpen(checkpointId: string): void;
}

/** A leg without a route is drawn as a straight line. */
function useLegLines(checkpoints: Checkpoint[]): MapLine[] {
  const routes = useLegRoutes(checkpoints);
  if (routes.length < checkpoints.length - 1) return [{ id: 'legs', kind: 'muted', points: checkpoints }];
  return routes.map((route, index) => ({
    id: `leg-${index}`,
    kind: route ? 'route' : 'muted',
    points: route?.points ?? checkpoints.slice(index, index + 2),
  }));
}

export function PlanMap({ plan, checkpoints, selectedId, onSelect, onOpen }: PlanMapProps): ReactNode {
  const { isHidden, maskCheckpoint } = useHiddenContent();
  const lines = useLegLines(checkpoints);
  const [fitCount, setFitCount] = useState(0);
  const shownCheckpoints = checkpoints.map(maskCheckpoint);
  const index = checkpoints.findIndex(({ id }) => id === selectedId);
  const selected = shownCheckpoints[index];
  const camera: MapCamera = selected
    ? { key: `${selected.id}/${selected.lat}/${selected.lon}`, center: selected, zoom: SELECTED_PIN_ZOOM }
    : { key: `all/${checkpoints.length}/${fitCount}`, fitPoints: checkpoints };

  function showWholeRoute(): void {
    onSelect(undefined);
    setFitCount(fitCount + 1);
  }

  return (
    // The screen has already applied the safe area's insets; a nested provider reports the remaining ones.
    <SafeAreaProvider>
      <MapScreenLayout
        camera={checkpoints.length > 0 ? camera : undefined}
        lines={lines}
        markers={shownCheckpoints.map((checkpoint, markerIndex) =>
          createCheckpointMarker(checkpoint, markerIndex, {
            state: markerIndex === index ? 'selected' : 'upcoming',
            onPress: () => onSelect(checkpoint.id),
          }),
        )}
        controls={
          !selected &&
          checkpoints.length > 0 && (
            <IconButton icon="maximize" label="Show whole route" variant="floating" onPress={showWholeRoute} />
          )
        }
        bottom={
          selected && (
            <MapCard
              footer={
                <Row gap={8}>
                  <IconButton
                    icon="chevron-left"
                    label="Previous checkpoint"
                    variant="tonal"
                    disabled={index === 0}
                    onPress={() => onSelect(checkpoints[index - 1]?.id)}
                  />
                  <IconButton
                    icon="chevron-right"
                    label="Next checkpoint"
                    variant="tonal"
                    disabled={index === checkpoints.length - 1}
                    onPress={() => onSelect(checkpoints[index + 1]?.id)}
                  />
                  <Column isFlexible>
                    <Button
                      label={isPlanEditable(plan) ? 'Edit' : 'Details'}
                      size="compact"
                      disabled={isHidden('checkpoint', selected.id)}
                      onPress={() => onOpen(selected.id)}
                    />
                  </Column>
                </Row>
              }
            >
              <Row gap={8}>
                <Column isFlexible>
                  <AppText variant="overline">{`Checkpoint ${index + 1} of ${checkpoints.length}`}</AppText>
                  <AppText variant="bodyStrong">{selected.name}</AppText>
                  {selected.notes ? (
                    <AppText variant="secondary" numberOfLines={1}>
                      {selected.notes}
                    </AppText>
                  ) : null}
                </Column>
                <IconButton
                  icon="x"
                  label="Show whole route"
                  variant="tonal"
                  color="textSecondary"
                  onPress={showWholeRoute}
                />
              </Row>
            </MapCard>
          )
        }
      />
    </SafeAreaProvider>
  );
}
