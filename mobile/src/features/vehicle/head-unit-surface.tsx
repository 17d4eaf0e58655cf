import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AccountProviders } from '@/auth/account-providers';
import { AppText } from '@/components/app-text';
import { useFollowCamera } from '@/components/map/follow-camera';
import { MapCanvas } from '@/components/map/map-canvas';
import { TEXT_BY_PHASE } from '@/features/group-trip/trip-progress';
import { useTripMapContent } from '@/features/group-trip/use-trip-map-content';
import type { HeadUnitSurfaceProps } from '@/platform/head-unit/types';
import { getSosTitle } from '@/sync/group-trips/alert-wording';
import type { TripViewModel, TripViewState } from '@/sync/group-trips/trip-view-model';
import { createThemedStyles } from '@/theme/styles';
import { RADIUS, SPACE } from '@/theme/tokens';

import { type HeadUnitPresenter, NO_TRIP_MESSAGE } from './head-unit-presenter';

function describePhase({ phase }: TripViewState): string | undefined {
  if (phase === 'travelling') return undefined;
  return phase === 'unacknowledged' ? NO_TRIP_MESSAGE : TEXT_BY_PHASE[phase].title;
}

function SurfaceMessage({
  insets,
  message,
  isSos,
}: HeadUnitSurfaceProps & { message: string; isSos?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.freeArea, insets]}>
      <AppText
        variant="bodyStrong"
        color={isSos ? 'onEmergency' : 'textPrimary'}
        numberOfLines={2}
        style={[styles.message, isSos && styles.sos]}
      >
        {message}
      </AppText>
    </View>
  );
}

function TripSurface({ viewModel, insets }: HeadUnitSurfaceProps & { viewModel: TripViewModel }): ReactNode {
  const state = useStore(viewModel.store);
  const mapContent = useTripMapContent(viewModel.planId, state);
  const { camera } = useFollowCamera(state.fix);
  // The head unit's own alert times out, so an open SOS also stays on the map.
  const sosMessage = [...new Set(state.incomingAlerts.map(getSosTitle))].join(' · ');
  const message = sosMessage || describePhase(state);
  return (
    <>
      <MapCanvas {...mapContent} camera={camera} insets={insets} isInteractive={false} />
      {message && <SurfaceMessage insets={insets} message={message} isSos={sosMessage !== ''} />}
    </>
  );
}

/** The map below the head unit's own controls. */
export function HeadUnitSurface({
  presenter,
  insets,
}: HeadUnitSurfaceProps & { presenter: HeadUnitPresenter }): ReactNode {
  const styles = useStyles();
  const { viewModel } = useStore(presenter.store);
  return (
    <View style={styles.surface}>
      {viewModel ? (
        <AccountProviders>
          <TripSurface viewModel={viewModel} insets={insets} />
        </AccountProviders>
      ) : (
        <SurfaceMessage insets={insets} message={NO_TRIP_MESSAGE} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  surface: { flex: 1, backgroundColor: colors.background },
  freeArea: { position: 'absolute', alignItems: 'flex-end', padding: SPACE[8] },
  message: { overflow: 'hidden', padding: SPACE[8], borderRadius: RADIUS.control, backgroundColor: colors.surface },
  sos: { backgroundColor: colors.emergency },
}));
