import type { AccountModule } from '@/sync/account';

export const PEOPLE_MODULES: AccountModule<unknown>[] = [];
