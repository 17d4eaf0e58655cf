import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useTrips } from '@/api/trips';
import { useAccount } from '@/auth/hooks';
import { Page } from '@/components/page';
import { EmptyState, ErrorState, Skeleton } from '@/components/states';
import { type DeviceTrip, tripModule } from '@/sync/trips/trip-module';

/** Renders `children` with the route's trip, or says why there is none. */
export function TripLoader({ children }: { children(trip: DeviceTrip): ReactNode }): ReactNode {
  const account = useAccount();
  const { tripId } = useLocalSearchParams<{ tripId: string }>();
  const { trips, isSyncing, syncError } = useTrips();
  const { status } = useStore(account.connection.store);
  const trip = trips.find(({ id }) => id === tripId);
  if (trip) return children(trip);

  function renderState(): ReactNode {
    if (isSyncing || status === 'connecting') return <Skeleton rowCount={2} rowHeight={200} />;
    if (syncError) return <ErrorState error={syncError} onRetry={() => account.getModule(tripModule).refreshTrips()} />;
    return (
      <EmptyState
        icon={status === 'offline' ? 'wifi-off' : 'activity'}
        title={status === 'offline' ? "You're offline" : 'Trip not found'}
        message={status === 'offline' ? "This trip isn't on this device." : 'It may have been deleted.'}
        action={{ label: 'Back to trips', onPress: () => router.dismissTo('/trips') }}
      />
    );
  }
  return (
    <Page title="Trip" backHref="/trips">
      {renderState()}
    </Page>
  );
}
