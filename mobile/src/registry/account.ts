import type { AccountModule } from '@/sync/account';
import { reportsModule } from '@/sync/reports-module';

export const SETTINGS_MODULES: AccountModule<unknown>[] = [reportsModule];
