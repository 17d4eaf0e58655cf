import type { AccountModule } from '@/sync/account';

export const SETTINGS_MODULES: AccountModule<unknown>[] = [];
