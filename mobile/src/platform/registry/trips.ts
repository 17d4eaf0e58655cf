import { createFileService } from '../files/file-service';
import type { FileService } from '../files/types';
import { locationSource } from '../location/location-source';
import type { LocationSource } from '../location/types';

export interface TripsServices {
  files: FileService;
  location: LocationSource;
}

export function createTripsServices(): TripsServices {
  return { files: createFileService(), location: locationSource };
}
