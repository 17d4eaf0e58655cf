import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_REPORT_TEXT_LENGTH, reportDetailsSchema, type ReportReason, type ReportTarget } from '@waypact/core';
import { type ReactNode, useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';

import { useAccountModule, useIsOffline } from '@/auth/hooks';
import { AppText } from '@/components/app-text';
import { type Choice, RadioCards } from '@/components/choices';
import { Dialog } from '@/components/dialog';
import { FormDialog } from '@/components/form-dialog';
import { ControlledField } from '@/components/form-field';
import { ErrorNotice } from '@/components/states';
import { useAsyncAction } from '@/components/use-async-action';
import { reportsModule } from '@/sync/reports-module';

const REASON_CHOICES: Choice<ReportReason>[] = [
  { value: 'spam', label: 'Spam or a scam' },
  { value: 'harassment', label: 'Harassment or hate' },
  { value: 'inappropriate', label: 'Sexual or violent content' },
  { value: 'dangerous', label: 'Dangerous or misleading' },
  { value: 'other', label: 'Something else' },
];

export function ReportDialog({ target, onClose }: { target: ReportTarget; onClose(): void }): ReactNode {
  const { targetType, targetId } = target;
  const reports = useAccountModule(reportsModule);
  const isOffline = useIsOffline();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const form = useForm({ resolver: zodResolver(reportDetailsSchema), defaultValues: { text: '' } });
  const { value: reason, onChange: setReason } = useController({ control: form.control, name: 'reason' }).field;
  const text = useWatch({ control: form.control, name: 'text' });
  const submission = useAsyncAction(() =>
    form.handleSubmit(async (details) => {
      await reports.submitReport({ targetType, targetId, ...details });
      setIsSubmitted(true);
    })(),
  );
  const hiding = useAsyncAction(async () => {
    await reports.setTargetHidden(target, true);
    onClose();
  });

  if (isSubmitted) {
    return (
      <Dialog
        title="Thanks for telling us"
        onClose={onClose}
        actions={[
          { label: `Hide ${targetType}`, variant: 'outlined', icon: 'eye-off', onPress: hiding.runAction },
          { label: 'Done', onPress: onClose },
        ]}
      >
        <AppText color="textSecondary">
          {isOffline ? "We'll send your report when you're back online." : "We'll review your report."} This{' '}
          {targetType} stays visible to you unless you hide it. You can undo that in Settings.
        </AppText>
        <ErrorNotice error={hiding.error} />
      </Dialog>
    );
  }
  return (
    <FormDialog
      title={`Report ${targetType}`}
      isDirty={Boolean(text?.trim())}
      discardMessage="Your report hasn't been sent."
      onClose={onClose}
      actions={[
        { label: 'Send report', disabled: !reason, isBusy: submission.isPending, onPress: submission.runAction },
      ]}
    >
      <AppText color="textSecondary">{"What's wrong with it? Other people aren't told that you reported it."}</AppText>
      <RadioCards label="Reason" choices={REASON_CHOICES} value={reason} onChange={setReason} />
      <ControlledField
        control={form.control}
        name="text"
        label="Details (optional)"
        invalidMessage="Remove the characters that can't be displayed."
        maxLength={MAX_REPORT_TEXT_LENGTH}
        multiline
      />
      <ErrorNotice error={submission.error} />
    </FormDialog>
  );
}
