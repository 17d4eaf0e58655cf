import { MAX_DISPLAY_NAME_LENGTH } from '@waypact/core';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';

import { ControlledField } from '@/components/form-field';

interface DisplayNameFieldProps {
  control: Control<{ displayName: string }, unknown>;
  autoFocus?: boolean;
  onSubmit(): unknown;
}

export function DisplayNameField({ control, autoFocus, onSubmit }: DisplayNameFieldProps): ReactNode {
  return (
    <ControlledField
      control={control}
      name="displayName"
      label="Display name"
      invalidMessage="Enter your name."
      maxLength={MAX_DISPLAY_NAME_LENGTH}
      autoComplete="name"
      autoCapitalize="words"
      autoFocus={autoFocus}
      enterKeyHint="done"
      onSubmitEditing={() => onSubmit()}
    />
  );
}
