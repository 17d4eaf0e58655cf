import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_NAME_LENGTH, planContentSchema } from '@waypact/core';
import { type ReactNode, useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import { usePlanDraft } from '@/api/plans';
import { useAccountModule } from '@/auth/hooks';
import { Dialog } from '@/components/dialog';
import { DiscardDialog } from '@/components/discard-dialog';
import { ControlledField } from '@/components/form-field';
import { ErrorNotice } from '@/components/states';
import { useAsyncAction } from '@/components/use-async-action';
import { planModule } from '@/sync/plans/plan-module';

const formSchema = planContentSchema.pick({ title: true });

export function RenamePlanDialog({
  planId,
  title,
  onClose,
}: {
  planId: string;
  title: string;
  onClose(): void;
}): ReactNode {
  const plans = useAccountModule(planModule);
  // Renaming must not publish the other edits of a draft.
  const [hasOtherEdits] = useState(usePlanDraft(planId).hasUnsavedChanges);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { title } });
  const { isDirty } = useFormState({ control: form.control });
  const rename = useAsyncAction(async (newTitle: string) => {
    await plans.updateDraft(planId, (content) => ({ ...content, title: newTitle }));
    if (!hasOtherEdits) await plans.saveDraft(planId);
    onClose();
  });
  const submitForm = form.handleSubmit((values) => rename.runAction(values.title));

  return (
    <Dialog
      title="Rename plan"
      onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
      actions={[
        { label: 'Cancel', variant: 'outlined', onPress: onClose },
        { label: 'Rename', isBusy: rename.isPending, onPress: submitForm },
      ]}
    >
      <ControlledField
        control={form.control}
        name="title"
        label="Title"
        hint={hasOtherEdits ? 'The new title is shared when you save your other changes.' : undefined}
        invalidMessage={`Enter a title of up to ${MAX_NAME_LENGTH} characters.`}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorNotice error={rename.error} />
      {isConfirmingDiscard && (
        <DiscardDialog
          message="The plan keeps its title."
          onDiscard={onClose}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Dialog>
  );
}
