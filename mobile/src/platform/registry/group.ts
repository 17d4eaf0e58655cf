import { getBatteryStatus } from '../battery';
import { createNotificationService } from '../notifications/notification-service';
import type { NotificationService } from '../notifications/types';

export interface GroupServices {
  getBatteryStatus: typeof getBatteryStatus;
  notifications: NotificationService;
}

export function createGroupServices(): GroupServices {
  return { getBatteryStatus, notifications: createNotificationService() };
}
