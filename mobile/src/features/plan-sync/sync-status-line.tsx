import type { Plan } from '@waypact/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { usePlan, usePlanEdits, usePlanSyncStatus } from '@/api/plans';
import { useAccount, useAccountModule } from '@/auth/hooks';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Icon, type IconName } from '@/components/icon';
import { Row } from '@/components/stack';
import { planModule } from '@/sync/plans/plan-module';
import type { PlanSyncStatus } from '@/sync/plans/plan-status';
import { type ColorName, SIZE, SPACE } from '@/theme/tokens';

const STATUS_APPEARANCES: Record<PlanSyncStatus, { label: string; icon: IconName; color: ColorName }> = {
  'up-to-date': { label: 'Up to date', icon: 'check-circle', color: 'textSecondary' },
  unsaved: { label: 'Not saved yet', icon: 'edit-2', color: 'textSecondary' },
  saving: { label: 'Saving', icon: 'upload-cloud', color: 'primary' },
  updating: { label: 'Updating', icon: 'download-cloud', color: 'primary' },
  waiting: { label: 'Waiting for connection', icon: 'cloud-off', color: 'warning' },
  'needs-review': { label: 'Needs review', icon: 'alert-triangle', color: 'warning' },
};

/** Counts the other members who hold the version that `userId` saved. Undefined for anyone else's version. */
function describeDelivery({ members, version, updatedBy }: Plan, userId: string): string | undefined {
  const recipients = members.filter((member) => member.userId !== userId);
  if (updatedBy !== userId || recipients.length === 0) return undefined;
  const deliveredCount = recipients.filter(({ deliveredVersion }) => deliveredVersion >= version).length;
  return `Delivered to ${deliveredCount} of ${recipients.length}`;
}

export function SyncStatusLine({ planId }: { planId: string }): ReactNode {
  const status = usePlanSyncStatus(planId);
  const { label, icon, color } = STATUS_APPEARANCES[status];
  return (
    <Row canWrap style={styles.line}>
      <Row role="status" aria-live="polite" gap={8} style={styles.shrinkable}>
        <Icon name={icon} size={16} color={color} />
        <AppText variant="secondary" color={color} style={styles.shrinkable}>
          {label}
        </AppText>
      </Row>
      <StatusDetail planId={planId} status={status} />
    </Row>
  );
}

function StatusDetail({ planId, status }: { planId: string; status: PlanSyncStatus }): ReactNode {
  const { userId } = useAccount();
  const { setReviewRequested } = useAccountModule(planModule);
  const plan = usePlan(planId);
  const edits = usePlanEdits(planId);

  if (status === 'needs-review') {
    return <Button label="Review" variant="text" size="compact" onPress={() => setReviewRequested(planId, true)} />;
  }
  if (edits?.queuedSaves.length)
    return status === 'waiting' && <AppText variant="caption">Saved on this device</AppText>;
  const delivery = plan && status !== 'waiting' && describeDelivery(plan, userId);
  if (!delivery) return null;
  return (
    <Button label={delivery} variant="text" size="compact" onPress={() => router.setParams({ section: 'people' })} />
  );
}

const styles = StyleSheet.create({
  line: { minHeight: SIZE.touchTarget, alignContent: 'center', justifyContent: 'space-between', columnGap: SPACE[12] },
  shrinkable: { flexShrink: 1 },
});
