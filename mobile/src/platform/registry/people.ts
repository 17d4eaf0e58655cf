import { linkSharing } from '../link-sharing/link-sharing';
import type { LinkSharingService } from '../link-sharing/types';
import { qrScanner } from '../qr-scanner/qr-scanner';
import type { QrScannerService } from '../qr-scanner/types';

export interface PeopleServices {
  linkSharing: LinkSharingService;
  qrScanner: QrScannerService;
}

export function createPeopleServices(): PeopleServices {
  return { linkSharing, qrScanner };
}
