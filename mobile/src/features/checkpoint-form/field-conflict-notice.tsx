import type { CheckpointField } from '@waypact/core';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';

interface FieldConflictNoticeProps {
  fieldName: CheckpointField;
  planValue: string;
  /** Differs from the first `planValue` if the plan changed while the form was stored. */
  initialPlanValue: string;
  /** `null` while the field is untouched. */
  editedValue: string | null;
  onRevert(): void;
}

/** Shows `planValue` if it changed after the user began to edit the field, so that it is not replaced unseen. */
export function FieldConflictNotice({
  fieldName,
  planValue,
  initialPlanValue,
  editedValue,
  onRevert,
}: FieldConflictNoticeProps): ReactNode {
  const [baseValue, setBaseValue] = useState(initialPlanValue);
  if (editedValue === null && baseValue !== planValue) setBaseValue(planValue);
  if (editedValue === null || planValue === baseValue || planValue.trim() === editedValue.trim()) return null;
  return (
    <Notice
      tone="warning"
      title={`Someone else just changed the ${fieldName}`}
      message={planValue || 'They removed the text.'}
      action={<Button label="Use theirs" variant="text" onPress={onRevert} />}
    />
  );
}
