import type { AccountModule } from '@/sync/account';

export const SYNC_MODULES: AccountModule<unknown>[] = [];
