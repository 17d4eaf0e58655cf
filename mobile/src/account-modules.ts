import type { AccountModule } from '@/sync/account';
import { checkpointFormModule } from '@/sync/checkpoint-forms/checkpoint-form-module';
import { alertModule } from '@/sync/group-trips/alert-module';
import { participationModule } from '@/sync/group-trips/participation-module';
import { positionModule } from '@/sync/group-trips/position-module';
import { invitationModule } from '@/sync/invitation-module';
import { locationModule } from '@/sync/location/location-module';
import { notificationModule } from '@/sync/notification-module';
import { offlineAreaModule } from '@/sync/offline-maps/offline-area-module';
import { photoModule } from '@/sync/photos/photo-module';
import { planModule } from '@/sync/plans/plan-module';
import { profileModule } from '@/sync/profile-module';
import { reportsModule } from '@/sync/reports-module';
import { routeModule } from '@/sync/routes/route-module';
import { recorderModule } from '@/sync/trips/recorder-module';
import { tripModule } from '@/sync/trips/trip-module';

/** Started in order when an account opens, with or without a UI. A module may use those before it. */
export const ACCOUNT_MODULES: AccountModule<unknown>[] = [
  planModule,
  checkpointFormModule,
  photoModule,
  invitationModule,
  routeModule,
  offlineAreaModule,
  locationModule,
  tripModule,
  recorderModule,
  positionModule,
  alertModule,
  notificationModule,
  participationModule,
  profileModule,
  reportsModule,
];
