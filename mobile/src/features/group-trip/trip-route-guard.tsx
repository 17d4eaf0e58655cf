import { isGroupTripRetained, type Plan } from '@waypact/core';
import { Redirect, useIsFocused, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { usePlan, usePlanLoadState } from '@/api/plans';
import { Page } from '@/components/page';
import { ErrorState, Skeleton } from '@/components/states';
import { useServerTime } from '@/features/member-markers/use-member-locations';

/** Renders `children` for the route's plan while it has a trip. Otherwise the plan's screen explains its state. */
export function TripRouteGuard({ children }: { children(plan: Plan): ReactNode }): ReactNode {
  const { planId } = useLocalSearchParams<{ planId: string }>();
  const plan = usePlan(planId);
  const { isRemoved, error, refetch } = usePlanLoadState(planId);
  const serverTime = useServerTime();
  const isFocused = useIsFocused();
  if (plan && isGroupTripRetained(plan, serverTime)) return children(plan);
  if (plan || isRemoved) return isFocused && <Redirect href={`/plans/${planId}?section=prep`} />;
  return (
    <Page title="Trip" backHref="/plans">
      {error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton />}
    </Page>
  );
}
