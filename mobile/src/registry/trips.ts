import type { AccountModule } from '@/sync/account';
import { locationModule } from '@/sync/location/location-module';
import { recorderModule } from '@/sync/trips/recorder-module';
import { tripModule } from '@/sync/trips/trip-module';

export const TRIPS_MODULES: AccountModule<unknown>[] = [locationModule, tripModule, recorderModule];
