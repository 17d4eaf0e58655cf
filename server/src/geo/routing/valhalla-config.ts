import { getRegionPath } from '../region-files';
// The output of `valhalla_build_config`, which needs Python, without its paths and with smaller caches.
import baseConfig from './valhalla.json' with { type: 'json' };

export function createValhallaConfig(regionDirectory: string, graphSettings?: object): object {
  return {
    ...baseConfig,
    logging: { type: '' },
    mjolnir: { ...baseConfig.mjolnir, tile_dir: getRegionPath(regionDirectory, 'routingGraph'), ...graphSettings },
  };
}
