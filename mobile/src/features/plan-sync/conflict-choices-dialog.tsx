import {
  type Checkpoint,
  type CheckpointField,
  type ConflictResolutions,
  formatCoordinates,
  formatCount,
  joinMetadata,
  listChangedFields,
  type MergeConflict,
  type MergeSide,
} from '@waypact/core';
import { type ReactNode, useState } from 'react';

import { AppText } from '@/components/app-text';
import { RadioCards } from '@/components/choices';
import { Dialog } from '@/components/dialog';
import { Column, Row } from '@/components/stack';
import { ErrorNotice } from '@/components/states';
import { PhotoThumbnail } from '@/features/photos/photo-thumbnail';
import { useHiddenContent } from '@/features/reports/use-hidden-content';
import { SIZE } from '@/theme/tokens';

const SIDES: { value: MergeSide; label: string }[] = [
  { value: 'draft', label: 'Yours' },
  { value: 'latest', label: 'Theirs' },
];

const FIELDS: Record<CheckpointField, { label: string; formatValue(checkpoint: Checkpoint): string }> = {
  name: { label: 'Name', formatValue: ({ name }) => name },
  location: { label: 'Location', formatValue: formatCoordinates },
  notes: { label: 'Notes', formatValue: ({ notes }) => notes || 'No notes' },
  photos: { label: 'Photos', formatValue: ({ photoKeys }) => formatCount(photoKeys.length, 'photo') },
};

/** Deleting a hidden checkpoint that another member has edited must not show its content. */
function maskDeletion(conflict: MergeConflict, maskCheckpoint: (checkpoint: Checkpoint) => Checkpoint): MergeConflict {
  if (conflict.kind !== 'deletion' || !conflict.latest) return conflict;
  return { ...conflict, base: maskCheckpoint(conflict.base), latest: maskCheckpoint(conflict.latest) };
}

function describeSubject(conflict: MergeConflict): string {
  switch (conflict.kind) {
    case 'title':
      return 'Plan title';
    case 'index':
      return joinMetadata(conflict.name, 'Order');
    case 'deletion':
      return joinMetadata(conflict.base.name, 'Keep or remove');
    default:
      return joinMetadata(conflict.draft.name, FIELDS[conflict.kind].label);
  }
}

function describeValue(conflict: MergeConflict, side: MergeSide): string {
  switch (conflict.kind) {
    case 'title':
      return conflict[side];
    case 'index':
      return `Stop ${conflict[side] + 1}`;
    case 'deletion': {
      const checkpoint = conflict[side];
      if (!checkpoint) return 'Remove this checkpoint';
      const editedValues = listChangedFields(conflict.base, checkpoint).map(
        (field) => `${FIELDS[field].label}: ${FIELDS[field].formatValue(checkpoint)}`,
      );
      return ['Keep this checkpoint', ...editedValues].join('\n');
    }
    default:
      return FIELDS[conflict.kind].formatValue(conflict[side]);
  }
}

interface ConflictChoicesDialogProps {
  planId: string;
  conflicts: MergeConflict[];
  error: unknown;
  onApply(resolutions: ConflictResolutions): unknown;
  onClose(): void;
}

/** Shows both values of each conflict. Nothing is preselected, so that no edit is dropped by default. */
export function ConflictChoicesDialog({
  planId,
  conflicts,
  error,
  onApply,
  onClose,
}: ConflictChoicesDialogProps): ReactNode {
  const [resolutions, setResolutions] = useState<ConflictResolutions>({});
  const { maskCheckpoint } = useHiddenContent();
  const unresolvedCount = conflicts.filter(({ id }) => !resolutions[id]).length;
  return (
    <Dialog
      title="Choose what to keep"
      onClose={onClose}
      actions={[
        { label: 'Back', variant: 'outlined', onPress: onClose },
        {
          label: unresolvedCount > 0 ? `${formatCount(unresolvedCount, 'choice')} left` : 'Apply choices',
          disabled: unresolvedCount > 0,
          onPress: () => onApply(resolutions),
        },
      ]}
    >
      <AppText variant="secondary">You both changed these. All your other edits, and theirs, are kept.</AppText>
      {conflicts.map((conflict) => (
        <ConflictChoice
          key={conflict.id}
          planId={planId}
          conflict={maskDeletion(conflict, maskCheckpoint)}
          value={resolutions[conflict.id]}
          onChange={(side) => setResolutions({ ...resolutions, [conflict.id]: side })}
        />
      ))}
      <ErrorNotice error={error} />
    </Dialog>
  );
}

interface ConflictChoiceProps {
  planId: string;
  conflict: MergeConflict;
  value: MergeSide | undefined;
  onChange(side: MergeSide): void;
}

function ConflictChoice({ planId, conflict, value, onChange }: ConflictChoiceProps): ReactNode {
  const subject = describeSubject(conflict);
  const choices = SIDES.map((side) => ({ ...side, description: describeValue(conflict, side.value) }));
  return (
    <Column gap={8}>
      <AppText variant="bodyStrong">{subject}</AppText>
      {conflict.kind === 'photos' &&
        SIDES.map((side) => (
          <Column key={side.value} gap={4}>
            <AppText variant="caption">{side.label}</AppText>
            <Row gap={8} canWrap>
              {conflict[side.value].photoKeys.map((photoKey, index) => (
                <PhotoThumbnail
                  key={photoKey}
                  planId={planId}
                  photoKey={photoKey}
                  label={`${side.label}, photo ${index + 1}`}
                  size={SIZE.control}
                  onPress={() => onChange(side.value)}
                />
              ))}
            </Row>
          </Column>
        ))}
      <RadioCards label={subject} choices={choices} value={value} onChange={onChange} />
    </Column>
  );
}
