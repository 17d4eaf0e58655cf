import type { AccountModule } from '@/sync/account';

export const MAP_MODULES: AccountModule<unknown>[] = [];
