import { zodResolver } from '@hookform/resolvers/zod';
import { updateProfileSchema } from '@waypact/core';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { chooseAvatar, removeAvatar, useDisplayNameMutation, useProfile } from '@/api/profile';
import { useAccount } from '@/auth/hooks';
import { Button } from '@/components/button';
import { FormDialog } from '@/components/form-dialog';
import { Column, Row } from '@/components/stack';
import { ErrorNotice } from '@/components/states';
import { useAsyncAction } from '@/components/use-async-action';
import { UserAvatar } from '@/components/user-avatar';
import { DisplayNameField } from '@/features/sign-in/display-name-field';

const PHOTO_ERROR_MESSAGES = { photo_invalid: "That file isn't a photo we can read. Choose another one." };

function AvatarEditor(): ReactNode {
  const account = useAccount();
  const profile = useProfile();
  const choice = useAsyncAction(() => chooseAvatar(account));
  const removal = useAsyncAction(() => removeAvatar(account));
  return (
    <Column gap={12}>
      <Row gap={12}>
        <UserAvatar user={{ ...profile, userId: profile.id }} size={72} />
        <Row canWrap isFlexible>
          <Button
            label={profile.avatarUrl ? 'Change photo' : 'Add a photo'}
            icon="image"
            variant="text"
            isBusy={choice.isPending}
            onPress={choice.runAction}
          />
          {profile.avatarUrl ? (
            <Button
              label="Remove"
              aria-label="Remove photo"
              variant="text"
              isBusy={removal.isPending}
              onPress={removal.runAction}
            />
          ) : null}
        </Row>
      </Row>
      <ErrorNotice error={choice.error ?? removal.error} messages={PHOTO_ERROR_MESSAGES} />
    </Column>
  );
}

export function ProfileDialog({ onClose }: { onClose(): void }): ReactNode {
  const { displayName } = useProfile();
  const form = useForm({ resolver: zodResolver(updateProfileSchema), defaultValues: { displayName } });
  const typedName = useWatch({ control: form.control, name: 'displayName' });
  const mutation = useDisplayNameMutation();
  const submitForm = form.handleSubmit((values) => {
    if (values.displayName === displayName) onClose();
    else mutation.mutate(values.displayName, { onSuccess: onClose });
  });
  return (
    <FormDialog
      title="Edit profile"
      isDirty={typedName !== displayName}
      discardMessage="Your new name hasn't been saved."
      onClose={onClose}
      actions={[{ label: 'Save', isBusy: mutation.isPending, onPress: submitForm }]}
    >
      <AvatarEditor />
      <DisplayNameField control={form.control} onSubmit={submitForm} />
      <ErrorNotice error={mutation.error} />
    </FormDialog>
  );
}
