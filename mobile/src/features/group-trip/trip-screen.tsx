import type { Plan } from '@waypact/core';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useIsOffline } from '@/auth/hooks';
import { IconButton } from '@/components/button';
import { LocateButton, useFollowCamera } from '@/components/map/follow-camera';
import { MapCard, MapHeader, MapScreenLayout } from '@/components/map/map-screen-layout';
import type { MapCamera } from '@/components/map/types';
import { useMeasuredSize } from '@/components/map/use-measured-size';
import { Column } from '@/components/stack';
import { AlertControls } from '@/features/alerts/alert-controls';
import { ManeuverCard } from '@/features/guidance/maneuver-card';
import { type MemberLocation, useMemberLocations } from '@/features/member-markers/use-member-locations';
import { PlanChangeNotice } from '@/features/plan-sync/plan-change-notice';
import { useKeepScreenAwake } from '@/platform/keep-awake';
import { usePreference } from '@/platform/preferences';
import type { TripViewState } from '@/sync/group-trips/trip-view-model';

import { FocusedMember, MemberListDialog } from './member-status';
import { describeSharing, SharingControls } from './sharing-controls';
import { EndTripButton, TripMenu } from './trip-menu';
import { TripProgress } from './trip-progress';
import { TripRouteGuard } from './trip-route-guard';
import { useTripMapContent } from './use-trip-map-content';
import { useTripViewModel } from './use-trip-view-model';

/** With less, as below an SOS banner on a small phone, the map and the alert buttons need the space. */
const MIN_HEIGHT_WITH_MANEUVER = 540;

/** Fits the user, their next checkpoint and the members, again whenever one has moved about 100 m. */
function createGroupCamera(plan: Plan, { fix, nextCheckpoint }: TripViewState, locations: MemberLocation[]): MapCamera {
  const fitPoints = [
    ...locations.map(({ coordinates }) => coordinates),
    ...(nextCheckpoint ? [nextCheckpoint] : plan.checkpoints),
    ...(fix ? [fix] : []),
  ];
  return { key: fitPoints.map(({ lat, lon }) => `${lat.toFixed(3)},${lon.toFixed(3)}`).join(), fitPoints };
}

function TripMap({ plan }: { plan: Plan }): ReactNode {
  const { focusedUserId } = useLocalSearchParams<{ focusedUserId?: string }>();
  const [mode] = usePreference('travelMode');
  const [state, viewModel] = useTripViewModel(plan.id, mode);
  const mapContent = useTripMapContent(plan.id, state);
  const locations = useMemberLocations(plan.id);
  const sharingLabel = describeSharing(state, useIsOffline());
  const [isMemberListOpen, setIsMemberListOpen] = useState(false);
  // `requestCount` changes the camera's key, so that a button moves the camera back after the user has panned.
  const [{ subject, requestCount }, setCameraRequest] = useState({
    subject: 'group' as 'group' | 'self' | 'none',
    requestCount: 0,
  });
  const focusedLocation = locations.find(({ member }) => member.userId === focusedUserId);
  const followCamera = useFollowCamera(
    focusedLocation?.coordinates ?? (subject === 'self' ? state.fix : undefined),
  ).camera;
  const camera = followCamera ?? (subject === 'none' ? undefined : createGroupCamera(plan, state, locations));
  const [size, handleLayout] = useMeasuredSize();
  const isManeuverShown = !focusedLocation && (size?.height ?? Infinity) >= MIN_HEIGHT_WITH_MANEUVER;
  useKeepScreenAwake();

  function moveCamera(nextSubject: typeof subject, nextFocusedUserId?: string): void {
    setIsMemberListOpen(false);
    setCameraRequest({ subject: nextSubject, requestCount: requestCount + 1 });
    if (nextFocusedUserId !== focusedUserId) router.setParams({ focusedUserId: nextFocusedUserId });
  }

  return (
    <Column isFlexible onLayout={handleLayout}>
      <MapScreenLayout
        {...mapContent}
        camera={camera && { ...camera, key: `${requestCount}/${camera.key}` }}
        onGestureStart={() => setCameraRequest({ subject: 'none', requestCount })}
        top={
          <>
            <MapHeader
              title={plan.title}
              subtitle={sharingLabel}
              backHref={`/plans/${plan.id}`}
              actions={
                <>
                  <EndTripButton plan={plan} state={state} />
                  <TripMenu plan={plan} state={state} onSendSos={() => viewModel.sendAlert('sos')} />
                </>
              }
            />
            {state.nextCheckpoint && isManeuverShown && (
              <ManeuverCard guidance={state.guidance} destinationName={state.nextCheckpoint.name} />
            )}
          </>
        }
        controls={
          subject === 'self' || focusedLocation ? (
            <IconButton icon="maximize" label="Show everyone" variant="floating" onPress={() => moveCamera('group')} />
          ) : (
            <LocateButton onPress={() => moveCamera('self')} />
          )
        }
        bottom={
          <MapCard
            footer={<AlertControls status={state.ownAlertStatus} onSend={(kind) => viewModel.sendAlert(kind)} />}
          >
            {focusedLocation ? (
              <FocusedMember location={focusedLocation} onClose={() => moveCamera('group')} />
            ) : (
              <>
                <TripProgress plan={plan} state={state} />
                {plan.status === 'active' && <PlanChangeNotice planId={plan.id} />}
                <SharingControls plan={plan} state={state} onOpenMembers={() => setIsMemberListOpen(true)} />
              </>
            )}
          </MapCard>
        }
      />
      {isMemberListOpen && (
        <MemberListDialog
          plan={plan}
          ownStatusLabel={sharingLabel}
          onSelect={(userId) => moveCamera('group', userId)}
          onClose={() => setIsMemberListOpen(false)}
        />
      )}
    </Column>
  );
}

export function GroupTripScreen(): ReactNode {
  return <TripRouteGuard>{(plan) => <TripMap key={plan.id} plan={plan} />}</TripRouteGuard>;
}
