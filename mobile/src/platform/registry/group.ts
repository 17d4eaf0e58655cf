import { getBatteryStatus } from '../battery';
import { headUnitService } from '../head-unit/head-unit-service';
import type { HeadUnitService } from '../head-unit/types';
import { createNotificationService } from '../notifications/notification-service';
import type { NotificationService } from '../notifications/types';

export interface GroupServices {
  getBatteryStatus: typeof getBatteryStatus;
  /** Undefined in a browser. */
  headUnit?: HeadUnitService;
  notifications: NotificationService;
}

export function createGroupServices(): GroupServices {
  return { getBatteryStatus, headUnit: headUnitService, notifications: createNotificationService() };
}
