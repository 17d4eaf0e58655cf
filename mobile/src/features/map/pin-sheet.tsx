import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { ButtonRow, IconButton } from '@/components/button';
import { MapCard } from '@/components/map/map-screen-layout';
import { getDestinationHref } from '@/features/directions/destination';
import { type Pin, PinDetails, usePinDescription } from '@/features/place-search/pin-details';
import { truncateName } from '@/features/place-search/place-text';

import { AddToPlanDialog } from './add-to-plan-dialog';

export function PinSheet({ pin, onClose }: { pin: Pin; onClose(): void }): ReactNode {
  const description = usePinDescription(pin);
  const [isAdding, setIsAdding] = useState(false);
  const location = { name: truncateName(description.name), ...description.coordinates };
  return (
    <MapCard
      footer={
        <ButtonRow
          actions={[
            { label: 'Add to plan', variant: 'outlined', onPress: () => setIsAdding(true) },
            {
              label: 'Directions',
              icon: 'corner-up-right',
              onPress: () => router.push(getDestinationHref('/directions', location)),
            },
          ]}
        />
      }
    >
      <PinDetails
        description={description}
        action={<IconButton icon="x" label="Remove pin" variant="tonal" color="textSecondary" onPress={onClose} />}
      />
      {isAdding && <AddToPlanDialog location={location} onAdded={onClose} onClose={() => setIsAdding(false)} />}
    </MapCard>
  );
}
