import type { AccountModule } from '@/sync/account';
import { profileModule } from '@/sync/profile-module';
import { reportsModule } from '@/sync/reports-module';

export const SETTINGS_MODULES: AccountModule<unknown>[] = [profileModule, reportsModule];
