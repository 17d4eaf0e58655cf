import { useQuery } from '@tanstack/react-query';

import type { BatteryStatus } from '@/platform/battery';
import type { NotificationPermissionState } from '@/platform/notifications/types';
import { useServices } from '@/platform/services';

interface NotificationPermission {
  /** Undefined until it has been read. */
  permission?: NotificationPermissionState;
  requestPermission(): Promise<void>;
}

const BATTERY_POLL_INTERVAL_MS = 10_000;

/** Like every query, it is read again when the app returns to the foreground. */
export function useNotificationPermission(): NotificationPermission {
  const { notifications } = useServices();
  const { data, refetch } = useQuery({
    queryKey: ['notification-permission'],
    queryFn: () => notifications.getPermission(),
  });
  return {
    permission: data,
    async requestPermission() {
      await notifications.requestPermission();
      await refetch();
    },
  };
}

/** Undefined until it has been read; null if the device does not report it. */
export function useBatteryStatus(): BatteryStatus | null | undefined {
  const { getBatteryStatus } = useServices();
  return useQuery({ queryKey: ['battery'], queryFn: getBatteryStatus, refetchInterval: BATTERY_POLL_INTERVAL_MS }).data;
}
