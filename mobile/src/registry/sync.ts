import type { AccountModule } from '@/sync/account';
import { planModule } from '@/sync/plans/plan-module';

export const SYNC_MODULES: AccountModule<unknown>[] = [planModule];
