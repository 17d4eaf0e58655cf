import { useStore } from 'zustand';

import { useRegion } from '@/api/region';
import { getTilePathTemplate } from '@/api/tiles';
import { useAccount, useAccountModule } from '@/auth/hooks';
import { offlineAreaModule } from '@/sync/offline-maps/offline-area-module';
import { useSchemeName } from '@/theme/styles';

/** Downloaded tiles are light. At full brightness they would flash under each dark tile that is loading. */
const DIMMED_TILE_BRIGHTNESS = 0.4;

/** The map draws downloaded tiles as a layer of their own, so that they never wait for the network. */
export interface TileLayers {
  /** Relative to `/api`. Undefined while no region is known. */
  serverPathTemplate?: string;
  /** Changes when the downloaded tiles change. Empty without offline areas. */
  offlineRevision: string;
  /** From 0 to 1. */
  offlineBrightness: number;
  isOnline: boolean;
}

export function useTileLayers(): TileLayers {
  const regionId = useRegion().data?.id;
  const schemeName = useSchemeName();
  const isOnline = useStore(useAccount().connection.store, ({ status }) => status === 'online');
  const offlineRevision = useStore(useAccountModule(offlineAreaModule).store, ({ areas }) =>
    areas.map(({ id, state }) => `${id}.${state}`).join(),
  );
  return {
    serverPathTemplate: regionId && getTilePathTemplate(schemeName, regionId),
    offlineRevision,
    offlineBrightness: isOnline && schemeName === 'dark' ? DIMMED_TILE_BRIGHTNESS : 1,
    isOnline,
  };
}
