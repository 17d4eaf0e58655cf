import { BatteryState, getBatteryLevelAsync, getBatteryStateAsync } from 'expo-battery';

export interface BatteryStatus {
  /** From 0 to 1. */
  level: number;
  isCharging: boolean;
}

/** Returns null on a device or browser that does not report its battery. */
export async function getBatteryStatus(): Promise<BatteryStatus | null> {
  const [level, state] = await Promise.all([getBatteryLevelAsync(), getBatteryStateAsync()]);
  return level < 0 ? null : { level, isCharging: state === BatteryState.CHARGING };
}
