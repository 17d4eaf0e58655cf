import { zodResolver } from '@hookform/resolvers/zod';
import {
  type Checkpoint,
  formatNumber,
  isPlanEditable,
  MAX_CHECKPOINT_PHOTO_COUNT,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  type Plan,
} from '@waypact/core';
import { setStringAsync } from 'expo-clipboard';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Platform } from 'react-native';

import type { ButtonProps } from '@/components/button';
import { Dialog } from '@/components/dialog';
import { DiscardDialog } from '@/components/discard-dialog';
import { Notice } from '@/components/notice';
import { ErrorNotice } from '@/components/states';
import { useAsyncAction } from '@/components/use-async-action';
import {
  applyCheckpointEdits,
  type CheckpointEdits,
  checkpointEditsSchema,
  EMPTY_EDITS,
  hasEdits,
} from '@/sync/checkpoint-forms/checkpoint-edits';
import { SIZE } from '@/theme/tokens';

import { CheckpointTextField } from './checkpoint-text-field';
import { LocationField } from './location-field';
import { PhotoField } from './photo-field';
import { usePhotoEditor } from './use-photo-editor';

const UNSTORABLE_TEXT_MESSAGE = "This contains a character that can't be saved.";
/** A multiline field grows with its text on phones; a browser needs this CSS property. */
const GROWING_FIELD_STYLE = Platform.select<object>({ web: { fieldSizing: 'content' } });

function describeInvalidText(text: string, maxLength: number): string {
  return text.length > maxLength
    ? `Use at most ${formatNumber(maxLength)} characters. You have ${formatNumber(text.length)}.`
    : UNSTORABLE_TEXT_MESSAGE;
}

interface CheckpointFormProps {
  plan: Plan;
  /** The latest known state of the checkpoint. It may change while the form is open. */
  checkpoint: Checkpoint;
  /** The state of a form that was interrupted. */
  restoredForm?: { checkpoint: Checkpoint; edits: CheckpointEdits };
  /** `deleted`: an incoming version removed the checkpoint while the form was open. */
  status: 'new' | 'existing' | 'deleted';
  /** Shown if the plan becomes read-only while the form holds edits. */
  readOnlyReason: string;
  /** Set if the checkpoint cannot be added, to say why. */
  limitMessage?: string;
  onEditsChange(edits: CheckpointEdits): void;
  onSubmit(edits: CheckpointEdits): Promise<void>;
  onClose(): void;
}

export function CheckpointForm({
  plan,
  checkpoint,
  restoredForm,
  status,
  readOnlyReason,
  limitMessage,
  onEditsChange,
  onSubmit,
  onClose,
}: CheckpointFormProps): ReactNode {
  const initialEdits = restoredForm?.edits ?? EMPTY_EDITS;
  // If the app stopped during a submission, the draft has these photos, and discarding must not cancel their uploads.
  const addedPhotoKeys = initialEdits.addedPhotoKeys.filter((photoKey) => !checkpoint.photoKeys.includes(photoKey));
  const form = useForm<CheckpointEdits>({
    resolver: zodResolver(checkpointEditsSchema),
    defaultValues: { ...initialEdits, addedPhotoKeys },
    mode: 'onChange',
  });
  const edits = useWatch({ control: form.control }) as CheckpointEdits;
  const photoEditor = usePhotoEditor(plan.id, form);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [isCopied, setIsCopied] = useState(false);
  const submission = useAsyncAction(async (validEdits: CheckpointEdits) => {
    if (status === 'new' || hasEdits(validEdits)) await onSubmit(validEdits);
    onClose();
  });

  const isReadOnly = !isPlanEditable(plan);
  const isDirty = hasEdits(edits) || photoEditor.isPreparing;
  const initialCheckpoint = restoredForm?.checkpoint ?? checkpoint;
  const { name, notes, photoKeys } = applyCheckpointEdits(checkpoint, edits);
  const reportEdits = useEffectEvent(onEditsChange);
  useEffect(() => reportEdits(edits), [edits]);
  // An SOS banner or a notification can open another screen. The edits stay in `form` meanwhile.
  if (!useIsFocused()) return null;

  const canSubmit =
    !isReadOnly && !limitMessage && photoKeys.length <= MAX_CHECKPOINT_PHOTO_COUNT && !photoEditor.isPreparing;
  const submitForm = form.handleSubmit((validEdits) => submission.runAction(validEdits));

  function requestClose(): void {
    if (isDirty) setIsConfirmingDiscard(true);
    else onClose();
  }

  function getActions(): ButtonProps[] | undefined {
    if (isReadOnly && !isDirty) return undefined;
    return [
      { label: isReadOnly ? 'Discard' : 'Cancel', variant: 'outlined', onPress: requestClose },
      isReadOnly
        ? {
            label: isCopied ? 'Copied' : 'Copy my text',
            icon: isCopied ? 'check' : 'copy',
            onPress: () => setStringAsync(`${name}\n${notes}`).then(setIsCopied),
          }
        : {
            label: status === 'new' ? 'Add' : 'Done',
            disabled: !canSubmit,
            isBusy: submission.isPending,
            onPress: submitForm,
          },
    ];
  }

  return (
    <Dialog
      title={isReadOnly ? 'Checkpoint' : status === 'new' ? 'New checkpoint' : 'Edit checkpoint'}
      actions={getActions()}
      onClose={requestClose}
    >
      {isReadOnly && isDirty && <Notice tone="warning" title="Your changes can't be saved" message={readOnlyReason} />}
      {status === 'deleted' && (
        <Notice
          tone="warning"
          message={`Someone else just deleted this checkpoint.${isDirty && !isReadOnly ? ' Done adds it back with your changes.' : ''}`}
        />
      )}
      {limitMessage ? <Notice tone="warning" message={limitMessage} /> : null}
      <ErrorNotice error={submission.error} />
      <CheckpointTextField
        control={form.control}
        name="name"
        label="Name"
        planValue={checkpoint.name}
        initialPlanValue={initialCheckpoint.name}
        // A read-only field has no caret to scroll a long name with.
        multiline={isReadOnly}
        style={isReadOnly && [GROWING_FIELD_STYLE, { minHeight: SIZE.touchTarget }]}
        readOnly={isReadOnly}
        returnKeyType="done"
        // On a phone this key only closes the keyboard, which covers the other fields.
        onSubmitEditing={Platform.OS === 'web' && canSubmit ? () => submitForm() : undefined}
        invalidMessage={name.trim() ? describeInvalidText(name.trim(), MAX_NAME_LENGTH) : 'Enter a name.'}
      />
      <LocationField
        control={form.control}
        planValue={checkpoint}
        initialPlanValue={initialCheckpoint}
        isReadOnly={isReadOnly}
      />
      <CheckpointTextField
        control={form.control}
        name="notes"
        label="Notes"
        planValue={checkpoint.notes}
        initialPlanValue={initialCheckpoint.notes}
        readOnly={isReadOnly}
        multiline
        style={GROWING_FIELD_STYLE}
        placeholder={isReadOnly ? 'No notes' : 'Where to park, when to meet, what to bring'}
        hint={
          isReadOnly || !notes
            ? undefined
            : `${formatNumber(notes.length)} of ${formatNumber(MAX_NOTES_LENGTH)} characters`
        }
        invalidMessage={describeInvalidText(notes, MAX_NOTES_LENGTH)}
      />
      <PhotoField
        plan={plan}
        checkpointName={name}
        photoKeys={photoKeys}
        editor={isReadOnly ? undefined : photoEditor}
      />
      {isConfirmingDiscard && (
        <DiscardDialog
          message="What you changed in this checkpoint will be lost."
          onDiscard={() => {
            photoEditor.discardPhotos();
            onClose();
          }}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Dialog>
  );
}
