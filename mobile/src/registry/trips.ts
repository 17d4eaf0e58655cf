import type { AccountModule } from '@/sync/account';
import { locationModule } from '@/sync/location/location-module';

export const TRIPS_MODULES: AccountModule<unknown>[] = [locationModule];
