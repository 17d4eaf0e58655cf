import type { ReactNode } from 'react';

import { usePlanNeedingReview } from '@/api/plans';
import { ActivityBar } from '@/components/activity-bar';

/** Leads back to a plan with a stale draft, since a queued save can be refused while another screen is open. */
export function PlanReviewBar(): ReactNode {
  const plan = usePlanNeedingReview();
  if (!plan) return null;
  return <ActivityBar icon="alert-triangle" label={`Review your edits to ${plan.title}`} href={`/plans/${plan.id}`} />;
}
