import type { AccountModule } from '@/sync/account';

/** Started in order when an account opens, with or without a UI. A module may use those before it. */
export const ACCOUNT_MODULES: AccountModule<unknown>[] = [
  // Plans

  // Invitations

  // Maps

  // Group trips

  // Trips

  // Account
];
