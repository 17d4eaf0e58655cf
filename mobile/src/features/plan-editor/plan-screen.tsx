import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { usePlan, usePlanLoadState } from '@/api/plans';
import { Page } from '@/components/page';
import { EmptyState, ErrorState, Skeleton } from '@/components/states';
import { useHiddenContent } from '@/features/reports/use-hidden-content';

import { PlanView } from './plan-view';

export function PlanScreen(): ReactNode {
  const { planId, section } = useLocalSearchParams<{ planId: string; section?: string }>();
  const plan = usePlan(planId);
  const { isHidden, unhideContent } = useHiddenContent();
  if (plan && !isHidden('plan', planId)) return <PlanView key={planId} plan={plan} requestedSection={section} />;
  return (
    <Page title="Plan" backHref="/plans">
      {plan ? (
        <EmptyState
          icon="eye-off"
          title="You hid this plan"
          message="You are still a member, and you still get its SOS alerts."
          action={{ label: 'Show plan', variant: 'outlined', onPress: () => unhideContent('plan', planId) }}
        />
      ) : (
        <MissingPlanState planId={planId} />
      )}
    </Page>
  );
}

function MissingPlanState({ planId }: { planId: string }): ReactNode {
  const { isRemoved, error, refetch } = usePlanLoadState(planId);
  if (!isRemoved) return error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton />;
  return (
    <EmptyState
      icon="lock"
      title="This plan is no longer available"
      message="Its owner deleted it or removed you, or you left it. It has been erased from this device."
      action={{ label: 'Back to plans', onPress: () => router.dismissTo('/plans') }}
    />
  );
}
