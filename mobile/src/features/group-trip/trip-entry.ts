import type { Plan } from '@waypact/core';

import { startGroupTrip } from '@/api/group-trips';
import type { Account } from '@/sync/account';
import { participationModule } from '@/sync/group-trips/participation-module';
import { isLocationPermitted, locationModule } from '@/sync/location/location-module';
import { planModule } from '@/sync/plans/plan-module';

export const WARNING_TITLE = 'Maps and GPS may be inaccurate';
export const WARNING_MESSAGE = 'Always obey signs and local conditions, even where the directions say otherwise.';

/** Shares the user's position with the plan, after starting its trip if it is a draft. Returns what prevented it. */
export async function enterTrip(account: Account, plan: Plan): Promise<'joined' | 'permission-denied' | 'no-fix'> {
  const location = account.getModule(locationModule);
  if (!isLocationPermitted(await location.requestPermission('background'))) return 'permission-denied';
  if (plan.status === 'draft') {
    const fix = await location.getCurrentFix();
    if (!fix) return 'no-fix';
    await startGroupTrip(account, plan.id, fix).catch((error: unknown) => {
      // The socket may have reported the start although the response was lost.
      if (account.getModule(planModule).store.getState().plans[plan.id]?.status !== 'active') throw error;
    });
  }
  await account.getModule(participationModule).joinTrip(plan.id);
  return 'joined';
}
