import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { usePlanLoadState } from '@/api/plans';
import { EmptyState, LoadingState } from '@/components/states';

/** Fills a screen whose plan is not on the device. */
export function MissingPlanState({ planId }: { planId: string }): ReactNode {
  const { isRemoved, error, refetch } = usePlanLoadState(planId);
  if (!isRemoved) return <LoadingState error={error} onRetry={refetch} />;
  return (
    <EmptyState
      icon="lock"
      title="This plan is no longer available"
      message="Its owner deleted it or removed you, or you left it. It has been erased from this device."
      action={{ label: 'Back to plans', onPress: () => router.dismissTo('/plans') }}
    />
  );
}
