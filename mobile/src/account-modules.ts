import { SYNC_MODULES } from '@/registry/sync';
import { EDITOR_MODULES } from '@/registry/editor';
import { PEOPLE_MODULES } from '@/registry/people';
import { MAP_MODULES } from '@/registry/map';
import { TRIPS_MODULES } from '@/registry/trips';
import { GROUP_MODULES } from '@/registry/group';
import { SETTINGS_MODULES } from '@/registry/account';
import type { AccountModule } from '@/sync/account';

/** Started in order when an account opens, with or without a UI. A module may use those before it. */
export const ACCOUNT_MODULES: AccountModule<unknown>[] = [
  ...SYNC_MODULES,
  ...EDITOR_MODULES,
  ...PEOPLE_MODULES,
  ...MAP_MODULES,
  ...TRIPS_MODULES,
  ...GROUP_MODULES,
  ...SETTINGS_MODULES,
];
