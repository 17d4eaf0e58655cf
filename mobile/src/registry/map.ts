import type { AccountModule } from '@/sync/account';
import { offlineAreaModule } from '@/sync/offline-maps/offline-area-module';
import { routeModule } from '@/sync/routes/route-module';

export const MAP_MODULES: AccountModule<unknown>[] = [routeModule, offlineAreaModule];
