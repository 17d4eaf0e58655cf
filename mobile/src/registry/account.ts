import type { AccountModule } from '@/sync/account';

export const ACCOUNT_MODULES: AccountModule<unknown>[] = [];
