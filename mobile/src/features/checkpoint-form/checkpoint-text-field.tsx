import type { ComponentProps, ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';

import { FormField } from '@/components/form-field';
import { Column } from '@/components/stack';
import type { CheckpointEdits } from '@/sync/checkpoint-forms/checkpoint-edits';

import { FieldConflictNotice } from './field-conflict-notice';

interface CheckpointTextFieldProps extends ComponentProps<typeof FormField> {
  control: Control<CheckpointEdits>;
  name: 'name' | 'notes';
  /** The value in the plan, which an incoming version can change. */
  planValue: string;
  initialPlanValue: string;
  invalidMessage: string;
}

/** Shows `planValue` until the user types. */
export function CheckpointTextField({
  control,
  name,
  planValue,
  initialPlanValue,
  invalidMessage,
  ...fieldProps
}: CheckpointTextFieldProps): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Column gap={8}>
      <FormField
        ref={ref}
        value={value ?? planValue}
        onChangeText={(text) => onChange(text === planValue ? null : text)}
        onBlur={onBlur}
        errorMessage={fieldState.invalid ? invalidMessage : undefined}
        {...fieldProps}
      />
      <FieldConflictNotice
        fieldName={name}
        planValue={planValue}
        initialPlanValue={initialPlanValue}
        editedValue={value}
        onRevert={() => onChange(null)}
      />
    </Column>
  );
}
