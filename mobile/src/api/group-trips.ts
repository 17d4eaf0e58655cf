import type { Coordinates, Plan } from '@waypact/core';

import type { Account } from '@/sync/account';
import { getPlanQueueName, planModule } from '@/sync/plans/plan-module';

/** Queued saves are sent first, so that the trip starts with the checkpoints that the owner sees. */
export async function startGroupTrip(account: Account, planId: string, { lat, lon }: Coordinates): Promise<void> {
  await account.outbox.flushQueue(getPlanQueueName(planId));
  const { data: plan } = await account.api.post<Plan>(`/plans/${planId}/start`, { lat, lon });
  await account.getModule(planModule).storePlan(plan);
}

export async function endGroupTrip(account: Account, planId: string): Promise<void> {
  const { data: plan } = await account.api.post<Plan>(`/plans/${planId}/end`);
  await account.getModule(planModule).storePlan(plan);
}
