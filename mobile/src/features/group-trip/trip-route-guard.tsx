import { isGroupTripRetained, type Plan } from '@waypact/core';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { usePlan, usePlanLoadState } from '@/api/plans';
import { Page } from '@/components/page';
import { LoadingState } from '@/components/states';
import { useServerTime } from '@/features/member-markers/use-member-locations';

/** Renders `children` for the route's plan while it has a trip. Otherwise the plan's screen explains its state. */
export function TripRouteGuard({ children }: { children(plan: Plan): ReactNode }): ReactNode {
  const { planId } = useLocalSearchParams<{ planId: string }>();
  const plan = usePlan(planId);
  const { isRemoved, error, refetch } = usePlanLoadState(planId);
  const serverTime = useServerTime();
  const isFocused = useIsFocused();
  const shouldLeave = plan ? !isGroupTripRetained(plan, serverTime) : isRemoved;

  useEffect(() => {
    // Unlike a redirect, this leaves no second copy of the plan's screen for Back to return to.
    if (shouldLeave && isFocused) router.dismissTo(`/plans/${planId}?section=prep`);
  }, [shouldLeave, isFocused, planId]);

  if (shouldLeave) return null;
  if (plan) return children(plan);
  return (
    <Page title="Trip" backHref="/plans">
      <LoadingState error={error} onRetry={refetch} />
    </Page>
  );
}
