import type { Plan } from '@waypact/core';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { useIsOffline } from '@/auth/hooks';
import { IconButton } from '@/components/button';
import { LocationDeniedNotice } from '@/components/location-denied-notice';
import { LocateButton, useFollowCamera } from '@/components/map/follow-camera';
import { MapScreenLayout } from '@/components/map/map-screen-layout';
import { Pill } from '@/components/notice';
import { navigateBack } from '@/components/page';
import { Row } from '@/components/stack';
import { AlertControls } from '@/features/alerts/alert-controls';
import { describeSharing, SharingButton } from '@/features/group-trip/sharing-controls';
import { TripProgress } from '@/features/group-trip/trip-progress';
import { TripRouteGuard } from '@/features/group-trip/trip-route-guard';
import { useTripMapContent } from '@/features/group-trip/use-trip-map-content';
import { useTripViewModel } from '@/features/group-trip/use-trip-view-model';
import { ManeuverCard } from '@/features/guidance/maneuver-card';
import { PlanChangeNotice } from '@/features/plan-sync/plan-change-notice';
import { useKeepScreenAwake } from '@/platform/keep-awake';
import { useLandscapeLock } from '@/platform/orientation';
import { createThemedStyles } from '@/theme/styles';
import { SIZE, SPACE } from '@/theme/tokens';

const MIN_HEIGHT_WITH_STACKED_TILES = 600;

function VehicleDisplay({ plan }: { plan: Plan }): ReactNode {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const [state, viewModel] = useTripViewModel(plan.id, 'drive');
  const mapContent = useTripMapContent(plan.id, state);
  const { camera, isFollowing, startFollowing, stopFollowing } = useFollowCamera(state.fix);
  const isOffline = useIsOffline();
  // A browser cannot lock the orientation.
  const isLandscape = width > height;
  const tileLayout = height >= MIN_HEIGHT_WITH_STACKED_TILES ? 'stacked-tiles' : 'tiles';
  useLandscapeLock();
  useKeepScreenAwake();

  return (
    <View style={[styles.screen, isLandscape && styles.landscapeScreen]}>
      <SafeAreaProvider>
        <MapScreenLayout
          {...mapContent}
          camera={state.fix ? camera : { key: 'checkpoints', fitPoints: plan.checkpoints }}
          onGestureStart={stopFollowing}
          top={
            <>
              <Row gap={8} canWrap>
                <IconButton
                  icon="x"
                  label="Close vehicle display"
                  variant="floating"
                  onPress={() => navigateBack(`/plans/${plan.id}/trip`)}
                />
                <Pill
                  label={describeSharing(state, isOffline)}
                  tone={state.isSharing && !isOffline ? 'primary' : 'warning'}
                />
              </Row>
              <PlanChangeNotice planId={plan.id} />
            </>
          }
          controls={!isFollowing && <LocateButton onPress={startFollowing} />}
        />
      </SafeAreaProvider>
      <SafeAreaView
        edges={isLandscape ? ['top', 'bottom', 'left'] : ['bottom']}
        style={[styles.panel, isLandscape ? styles.sidePanel : styles.bottomPanel]}
      >
        <ScrollView alwaysBounceVertical={false} style={styles.guidance} contentContainerStyle={styles.guidanceContent}>
          {state.nextCheckpoint && (
            <ManeuverCard guidance={state.guidance} destinationName={state.nextCheckpoint.name} />
          )}
          <TripProgress plan={plan} state={state} />
          {state.phase !== 'inactive' && !state.isSharing && <SharingButton plan={plan} state={state} />}
          <LocationDeniedNotice purpose="share your position and guide you" />
        </ScrollView>
        <AlertControls
          layout={isLandscape ? tileLayout : 'buttons'}
          status={state.ownAlertStatus}
          onSend={(kind) => viewModel.sendAlert(kind)}
        />
      </SafeAreaView>
    </View>
  );
}

/** For a mounted phone or an in-car browser. It has no text entry. */
export function VehicleScreen(): ReactNode {
  return <TripRouteGuard>{(plan) => <VehicleDisplay key={plan.id} plan={plan} />}</TripRouteGuard>;
}

const MIN_PANEL_WIDTH = 310;

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1 },
  landscapeScreen: { flexDirection: 'row-reverse' },
  panel: { justifyContent: 'space-between', gap: SPACE[12], padding: SPACE[12], backgroundColor: colors.surface },
  sidePanel: { width: '44%', minWidth: MIN_PANEL_WIDTH, maxWidth: SIZE.formWidth },
  bottomPanel: { maxHeight: '70%' },
  guidance: { flexGrow: 0 },
  guidanceContent: { gap: SPACE[12] },
}));
