import type { HeadUnitService } from './types';

/** A browser cannot connect to a head unit. An in-car browser opens the vehicle screen instead. */
export const headUnitService: HeadUnitService | undefined = undefined;
