import { type Checkpoint, formatCoordinates, type PlanContent } from '@waypact/core';

function formatCheckpoint({ name, notes, lat, lon }: Checkpoint, index: number): string {
  return `${index + 1}. ${name} (${formatCoordinates({ lat, lon })})${notes && `\n${notes}`}`;
}

/** The draft as plain text, for a user who can no longer save it. */
export function formatDraftText({ title, checkpoints }: PlanContent): string {
  return [title, ...checkpoints.map(formatCheckpoint)].join('\n\n');
}
