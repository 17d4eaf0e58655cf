import { collectPhotoKeys, formatCount, type Plan } from '@waypact/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useQueuedUploadCount } from '@/api/photos';
import { usePlanEdits, usePlanSyncStatus } from '@/api/plans';
import { useAccount, useAccountModule } from '@/auth/hooks';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Icon, type IconName } from '@/components/icon';
import { Row } from '@/components/stack';
import { planModule } from '@/sync/plans/plan-module';
import type { PlanSyncStatus } from '@/sync/plans/plan-status';
import { type ColorName, MAX_BAR_FONT_SCALE, SIZE, SPACE } from '@/theme/tokens';

interface StatusAppearance {
  label: string;
  icon: IconName;
  color: ColorName;
}

const STATUS_APPEARANCES: Record<PlanSyncStatus, StatusAppearance> = {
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

export function SyncStatusLine({ plan }: { plan: Plan }): ReactNode {
  const status = usePlanSyncStatus(plan.id);
  const uploadCount = useQueuedUploadCount(collectPhotoKeys(plan));
  const { label, icon, color } =
    status === 'up-to-date' && uploadCount > 0
      ? { ...STATUS_APPEARANCES.saving, label: `${formatCount(uploadCount, 'photo')} to upload` }
      : STATUS_APPEARANCES[status];
  return (
    <Row canWrap style={styles.line}>
      <Row role="status" aria-live="polite" gap={8} style={styles.shrinkable}>
        <Icon name={icon} size={16} color={color} />
        <AppText variant="secondary" color={color} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.shrinkable}>
          {label}
        </AppText>
      </Row>
      <StatusDetail plan={plan} status={status} />
    </Row>
  );
}

function StatusDetail({ plan, status }: { plan: Plan; status: PlanSyncStatus }): ReactNode {
  const { userId } = useAccount();
  const { setReviewRequested } = useAccountModule(planModule);
  const edits = usePlanEdits(plan.id);

  if (status === 'needs-review') {
    return <Button label="Review" variant="text" onPress={() => setReviewRequested(plan.id, true)} />;
  }
  if (edits?.queuedSaves.length)
    return (
      status === 'waiting' && (
        <AppText variant="caption" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          Saved on this device
        </AppText>
      )
    );
  const delivery = status !== 'waiting' && describeDelivery(plan, userId);
  if (!delivery) return null;
  return <Button label={delivery} variant="text" onPress={() => router.setParams({ section: 'people' })} />;
}

const styles = StyleSheet.create({
  line: { minHeight: SIZE.touchTarget, alignContent: 'center', justifyContent: 'space-between', columnGap: SPACE[12] },
  shrinkable: { flexShrink: 1 },
});
