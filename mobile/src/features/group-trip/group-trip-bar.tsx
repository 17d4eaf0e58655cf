import { joinMetadata } from '@waypact/core';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { usePlans } from '@/api/plans';
import { useAccountModule } from '@/auth/hooks';
import { ActivityBar } from '@/components/activity-bar';
import { isSharingPosition, participationModule } from '@/sync/group-trips/participation-module';

/** One bar for each trip that receives the user's position. With none, one for the trip that started last. */
export function GroupTripBar(): ReactNode {
  const participations = useStore(useAccountModule(participationModule).store);
  const activePlans = usePlans()
    .filter(({ status }) => status === 'active')
    .sort((first, second) => second.startedAt!.localeCompare(first.startedAt!));
  const joinedPlans = activePlans.filter((plan) => isSharingPosition(plan, participations[plan.id]));
  const isSharing = joinedPlans.length > 0;
  return (isSharing ? joinedPlans : activePlans.slice(0, 1)).map(({ id, title }) => (
    <ActivityBar
      key={id}
      icon={isSharing ? 'radio' : 'navigation'}
      label={joinMetadata(isSharing ? 'Sharing your position' : 'Trip in progress', title)}
      href={`/plans/${id}/trip`}
    />
  ));
}
