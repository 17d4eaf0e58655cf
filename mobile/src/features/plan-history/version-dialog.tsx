import {
  type Checkpoint,
  formatCount,
  isPlanEditable,
  joinMetadata,
  type Plan,
  type PlanVersionSummary,
  prepareRestoration,
} from '@waypact/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePlanVersion } from '@/api/plan-versions';
import { usePlanDraft } from '@/api/plans';
import { useAccountModule } from '@/auth/hooks';
import { AppText } from '@/components/app-text';
import { Dialog } from '@/components/dialog';
import { Notice } from '@/components/notice';
import { Column, Row } from '@/components/stack';
import { ErrorNotice, QueryContent } from '@/components/states';
import { showToast } from '@/components/toast';
import { useAsyncAction } from '@/components/use-async-action';
import { useChangeDescriber } from '@/features/plan-sync/use-change-describer';
import { useHiddenContent } from '@/features/reports/use-hidden-content';
import { hasEqualContent } from '@/sync/plans/plan-edits';
import { planModule } from '@/sync/plans/plan-module';
import { createThemedStyles } from '@/theme/styles';
import { RADIUS, SPACE } from '@/theme/tokens';

import { formatSaveTime } from './version-card';

interface VersionDialogProps {
  plan: Plan;
  summary: PlanVersionSummary;
  onClose(): void;
  onRestored(): void;
}

/** Previews a version's checkpoints, and loads them into the draft on Restore. */
export function VersionDialog({ plan, summary, onClose, onRestored }: VersionDialogProps): ReactNode {
  const { getAuthorName } = useChangeDescriber();
  const { restoreCheckpoints } = useAccountModule(planModule);
  const { content = plan, hasUnsavedChanges } = usePlanDraft(plan.id);
  const query = usePlanVersion(plan.id, summary.version);
  const { checkpoints, deletedPhotoCount = 0 } = query.data ? prepareRestoration(query.data, plan) : {};
  const isIdentical = checkpoints && hasEqualContent(content, { title: content.title, checkpoints });
  const canRestore = checkpoints && !isIdentical && isPlanEditable(plan);

  const restoration = useAsyncAction(async (restoredCheckpoints: Checkpoint[]) => {
    await restoreCheckpoints(plan.id, restoredCheckpoints);
    onRestored();
    showToast(`Version ${summary.version} is in your draft. Save to share it.`);
  });

  return (
    <Dialog
      title={`Version ${summary.version}`}
      onClose={onClose}
      actions={
        canRestore
          ? [
              {
                label: 'Restore',
                icon: 'rotate-ccw',
                isBusy: restoration.isPending,
                onPress: () => restoration.runAction(checkpoints),
              },
            ]
          : undefined
      }
    >
      <AppText variant="secondary">{joinMetadata(getAuthorName(summary), formatSaveTime(summary.createdAt))}</AppText>
      {plan.status === 'ended' && <Notice message="This trip has ended, so its plan can't be changed." />}
      {isIdentical && <Notice message="These are the checkpoints you have now." />}
      {canRestore && hasUnsavedChanges && <Notice tone="warning" message="Restoring replaces your unsaved edits." />}
      {deletedPhotoCount > 0 && (
        <Notice
          icon="image"
          message={`${formatCount(deletedPhotoCount, 'photo has', 'photos have')} since been deleted and can't be restored.`}
        />
      )}
      <ErrorNotice error={restoration.error} />
      <QueryContent query={query}>{() => checkpoints && <CheckpointList checkpoints={checkpoints} />}</QueryContent>
    </Dialog>
  );
}

function CheckpointList({ checkpoints }: { checkpoints: Checkpoint[] }): ReactNode {
  const styles = useStyles();
  const { maskCheckpoint } = useHiddenContent();
  if (checkpoints.length === 0) return <AppText color="textSecondary">This version has no checkpoints.</AppText>;
  return (
    <Column role="list" aria-label="Checkpoints in this version" gap={12}>
      {checkpoints.map(maskCheckpoint).map(({ id, name, notes, photoKeys }, index) => {
        const details = joinMetadata(photoKeys.length > 0 && formatCount(photoKeys.length, 'photo'), notes);
        return (
          <Row key={id} role="listitem" gap={12}>
            <View style={styles.disc}>
              <AppText variant="label" color="primary">
                {index + 1}
              </AppText>
            </View>
            <Column isFlexible>
              <AppText variant="bodyStrong">{name}</AppText>
              {details ? (
                <AppText variant="secondary" numberOfLines={3}>
                  {details}
                </AppText>
              ) : null}
            </Column>
          </Row>
        );
      })}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  disc: {
    minWidth: SPACE[32],
    minHeight: SPACE[32],
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE[4],
    borderRadius: RADIUS.round,
    backgroundColor: colors.primaryContainer,
  },
}));
