import { isPlanEditable, MAX_CHECKPOINT_COUNT, type Plan, type PlanContent } from '@waypact/core';
import { setStringAsync } from 'expo-clipboard';
import { type ReactNode, useState } from 'react';

import { useAccountModule } from '@/auth/hooks';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { DiscardDialog } from '@/components/discard-dialog';
import { Notice } from '@/components/notice';
import { Row } from '@/components/stack';
import { ErrorNotice } from '@/components/states';
import { showToast } from '@/components/toast';
import { useAsyncAction } from '@/components/use-async-action';
import { planModule } from '@/sync/plans/plan-module';
import { createThemedStyles } from '@/theme/styles';
import { MAX_BAR_FONT_SCALE, RADIUS, SPACE } from '@/theme/tokens';

import { formatDraftText } from './draft-text';

async function copyDraft(draft: PlanContent): Promise<void> {
  const isCopied = await setStringAsync(formatDraftText(draft));
  showToast(isCopied ? 'Your version of the plan was copied as text' : "That couldn't be copied. Try again.");
}

/** Offers to save or discard the draft. While the plan is read-only, Copy replaces Save. */
export function SaveBar({ plan, draft }: { plan: Plan; draft: PlanContent }): ReactNode {
  const styles = useStyles();
  const plans = useAccountModule(planModule);
  const isEditable = isPlanEditable(plan);
  const mainAction = useAsyncAction(() => (isEditable ? plans.saveDraft(plan.id) : copyDraft(draft)));
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  // A merge keeps the checkpoints that both sides added.
  const excessCount = isEditable ? draft.checkpoints.length - MAX_CHECKPOINT_COUNT : 0;
  return (
    <>
      {excessCount > 0 && (
        <Notice
          tone="warning"
          message={`A plan can have ${MAX_CHECKPOINT_COUNT} checkpoints. Delete ${excessCount} to save.`}
        />
      )}
      <ErrorNotice error={mainAction.error} />
      <Row gap={8} canWrap style={styles.bar}>
        <AppText
          role="status"
          variant="label"
          color={isEditable ? 'textPrimary' : 'warning'}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.label}
        >
          {isEditable ? 'Unsaved changes' : "Your changes weren't saved"}
        </AppText>
        <Row gap={8}>
          <Button label="Discard" variant="text" onPress={() => setIsConfirmingDiscard(true)} />
          <Button
            label={isEditable ? 'Save' : 'Copy'}
            icon={isEditable ? 'check' : 'copy'}
            size="compact"
            disabled={excessCount > 0}
            isBusy={mainAction.isPending}
            onPress={mainAction.runAction}
          />
        </Row>
      </Row>
      {isConfirmingDiscard && (
        <DiscardDialog
          message="Every change that hasn't reached the shared plan will be lost."
          onDiscard={() => plans.discardDraft(plan.id)}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    justifyContent: 'flex-end',
    padding: SPACE[8],
    paddingLeft: SPACE[16],
    borderRadius: RADIUS.hero,
    backgroundColor: colors.surface,
    boxShadow: colors.floatingShadow,
  },
  label: { flexGrow: 1, flexBasis: '38%' },
}));
