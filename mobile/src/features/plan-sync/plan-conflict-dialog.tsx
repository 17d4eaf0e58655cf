import {
  type ConflictResolutions,
  diffPlans,
  hasPermission,
  type MergeConflict,
  type Plan,
  type PlanContent,
  rebaseDraft,
  summarizePlanDiff,
} from '@waypact/core';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { usePlanChanges } from '@/api/plan-versions';
import { usePlan, usePlanEdits, usePlanSyncStatus } from '@/api/plans';
import { useAccountModule } from '@/auth/hooks';
import { AppText } from '@/components/app-text';
import type { ButtonProps } from '@/components/button';
import { Dialog } from '@/components/dialog';
import { Column } from '@/components/stack';
import { ErrorNotice } from '@/components/states';
import { showToast } from '@/components/toast';
import { useAsyncAction } from '@/components/use-async-action';
import { hasEqualContent, type VersionedContent } from '@/sync/plans/plan-edits';
import { planModule } from '@/sync/plans/plan-module';
import { createThemedStyles } from '@/theme/styles';
import { RADIUS, SPACE } from '@/theme/tokens';

import { useChangeDescriber } from './use-change-describer';
import { ChangeList } from './change-list';
import { ConflictChoicesDialog } from './conflict-choices-dialog';

/** Opens when a save turns out stale, or the user asks to review a stale draft. */
export function PlanConflictDialog({ planId }: { planId: string }): ReactNode {
  const plan = usePlan(planId);
  const edits = usePlanEdits(planId);
  const status = usePlanSyncStatus(planId);
  // The plan screen stays mounted below others, such as the trip's map, which the dialog must not cover.
  const isFocused = useIsFocused();
  if (!isFocused || status !== 'needs-review' || !plan || !edits?.draft || !edits.isReviewRequested) return null;
  return <ReviewDialog plan={plan} base={edits.base} draft={edits.draft} />;
}

interface ReviewDialogProps {
  plan: Plan;
  base: VersionedContent;
  draft: PlanContent;
}

function ReviewDialog({ plan, base, draft }: ReviewDialogProps): ReactNode {
  const { reloadDraft, saveDraft, markChangesSeen, setReviewRequested } = useAccountModule(planModule);
  // The choices apply to the version that they display, even if another one arrives meanwhile.
  const [pendingMerge, setPendingMerge] = useState<{ latest: Plan; conflicts: MergeConflict[] }>();
  const canOverwrite = hasPermission(plan.role, 'overwritePlan');

  const reload = useAsyncAction(async (latest: Plan, resolutions?: ConflictResolutions) => {
    const { content, conflicts } = rebaseDraft({ base, draft, latest }, resolutions);
    if (!resolutions && conflicts.length > 0) return setPendingMerge({ latest, conflicts });
    await reloadDraft(plan.id, latest, resolutions);
    showToast(hasEqualContent(latest, content) ? 'Reloaded.' : 'Reloaded with your edits. Save to share them.');
  });
  const overwrite = useAsyncAction(async () => {
    await saveDraft(plan.id, { overwrittenVersion: plan.version });
    await markChangesSeen(plan.id, plan.version);
  });

  if (pendingMerge) {
    return (
      <ConflictChoicesDialog
        planId={plan.id}
        conflicts={pendingMerge.conflicts}
        error={reload.error}
        onApply={(resolutions) => reload.runAction(pendingMerge.latest, resolutions)}
        onClose={() => setPendingMerge(undefined)}
      />
    );
  }
  const actions: ButtonProps[] = [{ label: 'Reload', isBusy: reload.isPending, onPress: () => reload.runAction(plan) }];
  if (canOverwrite) {
    actions.unshift({
      label: 'Overwrite',
      variant: 'outlined',
      isBusy: overwrite.isPending,
      onPress: overwrite.runAction,
    });
  }
  return (
    <Dialog
      title="This plan changed while you were editing"
      actions={actions}
      onClose={() => void setReviewRequested(plan.id, false)}
    >
      <IncomingChanges plan={plan} base={base} />
      <Column gap={8}>
        <AppText variant="secondary">Reloading brings in these changes and keeps your edits, ready to save.</AppText>
        {canOverwrite && (
          <AppText variant="secondary">
            Overwriting saves your version for everyone and drops these changes. You can undo it from History.
          </AppText>
        )}
      </Column>
      <ErrorNotice error={reload.error ?? overwrite.error} />
    </Dialog>
  );
}

function IncomingChanges({ plan, base }: Omit<ReviewDialogProps, 'draft'>): ReactNode {
  const styles = useStyles();
  const { describeChanges, describeVersions } = useChangeDescriber();
  const { data: versions } = usePlanChanges(plan, base.version);
  // Without the server, the device knows what changed but not by whom.
  const changes = versions?.length
    ? describeVersions(versions)
    : describeChanges(summarizePlanDiff(base, diffPlans(base, plan)));
  return (
    <Column style={styles.changes}>
      {changes.length > 0 ? (
        <ChangeList changes={changes} />
      ) : (
        <AppText variant="secondary">The plan was saved again with the same checkpoints.</AppText>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  changes: { padding: SPACE[16], borderRadius: RADIUS.control, backgroundColor: colors.surfaceVariant },
}));
