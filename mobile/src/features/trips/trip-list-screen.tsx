import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTrips } from '@/api/trips';
import { useAccountModule, useIsOffline } from '@/auth/hooks';
import { FadeIn } from '@/components/fade-in';
import { OfflineNotice } from '@/components/offline-notice';
import { Page } from '@/components/page';
import { EmptyState, ErrorNotice, Skeleton } from '@/components/states';
import { GpxImportButton } from '@/features/gpx-import/gpx-import-button';
import { type DeviceTrip, tripModule } from '@/sync/trips/trip-module';
import { useBreakpoint } from '@/theme/breakpoints';
import { SPACE } from '@/theme/tokens';

import { TripCard } from './trip-card';
import { useRecordAction } from './use-record-action';

function renderTrip({ item }: { item: DeviceTrip }): ReactElement {
  return (
    <FadeIn style={styles.cell}>
      <TripCard trip={item} />
    </FadeIn>
  );
}

export function TripListScreen(): ReactNode {
  const controller = useAccountModule(tripModule);
  const { trips, hasSynced, isSyncing, syncError } = useTrips();
  const startRecording = useRecordAction();
  const isOffline = useIsOffline();
  const isWide = useBreakpoint('tablet');
  const hasNotice = isOffline || Boolean(syncError);
  return (
    <Page title="Trips" isScrollable={false} isRefreshing={isSyncing && trips.length > 0} actions={<GpxImportButton />}>
      <FlashList
        // FlashList keeps the grid's row heights when `numColumns` changes.
        key={String(isWide)}
        data={trips}
        numColumns={isWide ? 2 : 1}
        renderItem={renderTrip}
        keyExtractor={({ id }) => id}
        // A new trip must come into view, not be inserted above the scroll position.
        maintainVisibleContentPosition={{ disabled: true }}
        // The cards' dialogs are descendants of the list, which would otherwise take the first tap on Save.
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          hasNotice ? (
            <View style={styles.cell}>
              {isOffline ? (
                <OfflineNotice />
              ) : (
                <ErrorNotice error={syncError} onRetry={() => controller.refreshTrips()} />
              )}
            </View>
          ) : null
        }
        ListEmptyComponent={
          <View style={styles.cell}>
            {hasSynced || hasNotice ? (
              <EmptyState
                icon="activity"
                title="No trips yet — tap Record"
                message="The journeys you record or import are kept here, for you only."
                action={{ label: 'Record', icon: 'disc', onPress: startRecording }}
              />
            ) : (
              <Skeleton rowHeight={180} />
            )}
          </View>
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.gutter - SPACE[8], paddingTop: SPACE[4], paddingBottom: SPACE[16] },
  cell: { flexGrow: 1, paddingHorizontal: SPACE[8], paddingBottom: SPACE[16] },
});
