import type { AccountModule } from '@/sync/account';

export const GROUP_MODULES: AccountModule<unknown>[] = [];
