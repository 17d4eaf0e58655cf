import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { usePlan } from '@/api/plans';
import { Page } from '@/components/page';
import { EmptyState } from '@/components/states';
import { MissingPlanState } from '@/features/plan-sync/missing-plan-state';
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
          message="You're still a member, and you still get its SOS alerts."
          action={{ label: 'Show plan', variant: 'outlined', onPress: () => unhideContent('plan', planId) }}
        />
      ) : (
        <MissingPlanState planId={planId} />
      )}
    </Page>
  );
}
