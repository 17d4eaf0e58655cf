import { hasPermission } from '@waypact/core';

import type { Account } from './account';
import { planModule } from './plans/plan-module';

/** The prefix of the query keys of received and sent invitations. */
export const INVITATIONS_QUERY_KEY = ['invitations'];

export function getSentInvitationsQueryKey(planId: string): string[] {
  return [...INVITATIONS_QUERY_KEY, 'sent', planId];
}

/** Keeps the invitation lists current, and erases a plan's list, with its QR tokens, once the user is not its owner. */
export function invitationModule(account: Account): void {
  const { connection, queryClient } = account;
  const plans = account.getModule(planModule);

  function removeSentInvitations(planId: string): void {
    queryClient.removeQueries({ queryKey: getSentInvitationsQueryKey(planId) });
  }

  connection.addEventListener('invitation:updated', () => {
    void queryClient.invalidateQueries({ queryKey: INVITATIONS_QUERY_KEY });
  });
  plans.addRemovalListener(removeSentInvitations);
  plans.addPlanListener((plan) => {
    if (!hasPermission(plan.role, 'manageInvitations')) removeSentInvitations(plan.id);
  });
}
