import type { AccountModule } from '@/sync/account';

export const EDITOR_MODULES: AccountModule<unknown>[] = [];
