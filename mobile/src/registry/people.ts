import type { AccountModule } from '@/sync/account';
import { invitationModule } from '@/sync/invitation-module';

export const PEOPLE_MODULES: AccountModule<unknown>[] = [invitationModule];
