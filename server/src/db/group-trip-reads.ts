import type { Alert, AlertList, Position } from '@waypact/core';

import { defineStatement, formatSqlTimestamp } from './statement';

/** Builds a `Position` from the `live_positions` row `l`. */
export const POSITION_JSON = `json_build_object(
  'userId', l.user_id, 'lat', l.lat, 'lon', l.lon, 'accuracyM', l.accuracy_m, 'heading', l.heading,
  'recordedAt', ${formatSqlTimestamp('l.recorded_at')}, 'updatedAt', ${formatSqlTimestamp('l.updated_at')},
  'nextCheckpointId', l.next_checkpoint_id)`;

/** Builds an `Alert` from the `alerts` row `a`. */
export const ALERT_JSON = `json_build_object(
  'id', a.id, 'planId', a.plan_id, 'senderId', a.sender_id, 'kind', a.kind, 'lat', a.lat, 'lon', a.lon,
  'recordedAt', ${formatSqlTimestamp('a.recorded_at')}, 'createdAt', ${formatSqlTimestamp('a.created_at')},
  'acknowledgedBy', array(select user_id from alert_acknowledgements where alert_id = a.id order by user_id),
  'resolvedAlertIds', a.resolved_alert_ids, 'stateVersion', a.state_version)`;

export const readPositions = defineStatement<[planId: string], { position: Position }>(
  'select_positions',
  `select ${POSITION_JSON} as position from live_positions l where l.plan_id = $1 order by l.user_id`,
);

export const readAlert = defineStatement<[alertId: string], { alert: Alert }>(
  'select_alert',
  `select ${ALERT_JSON} as alert from alerts a where a.id = $1`,
);

export const readOpenAlerts = defineStatement<[planId: string], AlertList>(
  'select_open_alerts',
  `select p.state_version as "stateVersion", to_json(array(
    select ${ALERT_JSON} from alerts a where a.plan_id = p.id and a.is_open order by a.state_version
  )) as items from plans p where p.id = $1`,
);
