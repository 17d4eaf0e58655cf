import type { AccountModule } from '@/sync/account';

export const TRIPS_MODULES: AccountModule<unknown>[] = [];
