import type { AccountModule } from '@/sync/account';
import { alertModule } from '@/sync/group-trips/alert-module';
import { participationModule } from '@/sync/group-trips/participation-module';
import { positionModule } from '@/sync/group-trips/position-module';
import { notificationModule } from '@/sync/notification-module';

export const GROUP_MODULES: AccountModule<unknown>[] = [
  positionModule,
  alertModule,
  notificationModule,
  participationModule,
];
