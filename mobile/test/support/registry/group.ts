import { createMemoryNotifications } from '../memory-notifications';

export function createGroupTestServices() {
  return {
    getBatteryStatus: async () => ({ level: 0.82, isCharging: false }),
    notifications: createMemoryNotifications(),
  };
}
