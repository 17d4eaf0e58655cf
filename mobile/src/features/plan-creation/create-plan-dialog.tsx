import { zodResolver } from '@hookform/resolvers/zod';
import { type Checkpoint, formatCount, MAX_NAME_LENGTH, planContentSchema } from '@waypact/core';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';

import { useAccountModule } from '@/auth/hooks';
import { Dialog } from '@/components/dialog';
import { DiscardDialog } from '@/components/discard-dialog';
import { ControlledField } from '@/components/form-field';
import { ErrorNotice } from '@/components/states';
import { useAsyncAction } from '@/components/use-async-action';
import { planModule } from '@/sync/plans/plan-module';

const formSchema = planContentSchema.pick({ title: true });

interface CreatePlanDialogProps {
  checkpoints?: Checkpoint[];
  initialTitle?: string;
  /** Called on Cancel, and before `onCreated`. */
  onClose(): void;
  onCreated(planId: string): void;
}

/** Creates a plan, offline too. */
export function CreatePlanDialog({
  checkpoints = [],
  initialTitle = '',
  onClose,
  onCreated,
}: CreatePlanDialogProps): ReactNode {
  const plans = useAccountModule(planModule);
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { title: initialTitle } });
  const [isDiscarding, setIsDiscarding] = useState(false);
  const creation = useAsyncAction(async (title: string) => {
    const planId = await plans.createPlan({ title, checkpoints });
    onClose();
    onCreated(planId);
  });
  const submitForm = form.handleSubmit(({ title }) => creation.isPending || creation.runAction(title));

  return (
    <Dialog
      title="New plan"
      onClose={() => (form.getValues('title') === initialTitle ? onClose() : setIsDiscarding(true))}
      actions={[
        { label: 'Cancel', variant: 'outlined', onPress: onClose },
        { label: 'Create', isBusy: creation.isPending, onPress: submitForm },
      ]}
    >
      <ControlledField
        control={form.control}
        name="title"
        label="Title"
        placeholder="Weekend on the ridge"
        hint={
          checkpoints.length > 0
            ? `It starts with ${formatCount(checkpoints.length, 'checkpoint')}.`
            : 'Only you can see it until you invite someone.'
        }
        invalidMessage={`Enter a title of up to ${MAX_NAME_LENGTH} characters.`}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorNotice error={creation.error} />
      {isDiscarding && (
        <DiscardDialog
          message="The plan hasn't been created yet."
          onDiscard={onClose}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </Dialog>
  );
}
