import type { Coordinates } from '@waypact/core';
import { type ReactNode, useState } from 'react';

import { AppText } from '@/components/app-text';
import { Button, IconButton } from '@/components/button';
import { MapCard } from '@/components/map/map-screen-layout';
import { createCheckpointMarker } from '@/components/map/markers';
import { Overlay } from '@/components/overlay';
import { Column } from '@/components/stack';
import { type Pin, PinDetails, usePinDescription } from '@/features/place-search/pin-details';
import { truncateName } from '@/features/place-search/place-text';
import { SearchableMap } from '@/features/place-search/searchable-map';

export interface PickedLocation extends Coordinates {
  /** Short enough for a checkpoint's name. */
  name: string;
}

interface LocationPickerProps {
  initialCoordinates?: Coordinates;
  /** A plan's checkpoints. They are drawn for context, and the map opens on them without `initialCoordinates`. */
  nearbyPoints?: readonly (Coordinates & { name?: string })[];
  onSelect(location: PickedLocation): void;
  onClose(): void;
}

/** A full-window map for choosing a location by search or by pin. It is open while it is mounted. */
export function LocationPicker({
  initialCoordinates,
  nearbyPoints = [],
  onSelect,
  onClose,
}: LocationPickerProps): ReactNode {
  const [pin, setPin] = useState<Pin | undefined>(
    initialCoordinates && { lat: initialCoordinates.lat, lon: initialCoordinates.lon },
  );
  return (
    <Overlay label="Choose a location" onClose={onClose}>
      <SearchableMap
        pin={pin}
        onPinChange={setPin}
        dropsPinOnPress
        initialCamera={pin || nearbyPoints[0] ? { key: 'initial', fitPoints: pin ? [pin] : nearbyPoints } : undefined}
        markers={nearbyPoints.map(({ name = '', lat, lon }, index) =>
          createCheckpointMarker({ id: String(index), name, lat, lon }, index),
        )}
        searchLeading={<IconButton icon="chevron-left" label="Cancel" onPress={onClose} />}
        bottom={
          pin ? (
            <SelectionCard pin={pin} onSelect={onSelect} />
          ) : (
            <MapCard>
              <Column>
                <AppText role="heading" aria-level={2} variant="section">
                  Choose a location
                </AppText>
                <AppText variant="secondary">Search for a place, or tap the map to drop a pin.</AppText>
              </Column>
            </MapCard>
          )
        }
      />
    </Overlay>
  );
}

function SelectionCard({ pin, onSelect }: { pin: Pin } & Pick<LocationPickerProps, 'onSelect'>): ReactNode {
  const description = usePinDescription(pin);
  const location = { name: truncateName(description.name), ...description.coordinates };
  return (
    <MapCard footer={<Button label="Use this location" icon="check" onPress={() => onSelect(location)} />}>
      <PinDetails description={description} />
    </MapCard>
  );
}
