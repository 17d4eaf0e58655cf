import { type AlertKind, formatCount, joinMetadata } from '@waypact/core';

import type { IncomingAlert, OwnAlertStatus } from './alert-state';

export const LABEL_BY_ALERT_KIND: Record<AlertKind, string> = { sos: 'SOS', safe: 'Safe' };
export const EMERGENCY_SERVICES_NOTICE = 'Emergency services are not contacted.';
export const DELIVERY_NOTICE = 'Delivery is not guaranteed.';

const MAX_LISTED_NAME_COUNT = 2;

export function getSosTitle({ sender }: IncomingAlert): string {
  return `SOS from ${sender.displayName}`;
}

export function getSafeTitle({ sender }: IncomingAlert): string {
  return `${sender.displayName} is safe`;
}

/** `SOS · Queued`, `Safe · Sent`. */
export function getStatusTitle(status: OwnAlertStatus): string {
  return joinMetadata(LABEL_BY_ALERT_KIND[status.kind], getDeliveryLabel(status));
}

export function getDeliveryLabel({ isQueued }: OwnAlertStatus): string {
  return isQueued ? 'Queued' : 'Sent';
}

/** Says what has become of the user's SOS. */
export function describeSosProgress({ isQueued, acknowledgerNames }: OwnAlertStatus): string {
  if (isQueued) return 'Keep Waypact open: it sends as soon as it can.';
  if (acknowledgerNames.length === 0) return 'Nobody has acknowledged it yet.';
  const isListed = acknowledgerNames.length <= MAX_LISTED_NAME_COUNT;
  return `Acknowledged by ${isListed ? acknowledgerNames.join(' and ') : formatCount(acknowledgerNames.length, 'person', 'people')}.`;
}
