import type { PlanChange, PlanVersionSummary } from '@waypact/core';

export interface ChangeDescription {
  kind: PlanChange['kind'];
  text: string;
}

/** `notes`, `notes and photos`, `location, notes and photos`. */
function joinWords(words: string[]): string {
  return [words.slice(0, -1).join(', '), words.at(-1)].filter(Boolean).join(' and ');
}

/** Returns a predicate, such as `moved Lake hut to stop 2`. */
function describeAction(change: PlanChange): string {
  switch (change.kind) {
    case 'retitled':
      return `renamed the plan to ${change.title}`;
    case 'added':
      return `added ${change.name} as stop ${change.index + 1}`;
    case 'moved':
      return `moved ${change.name} to stop ${change.index + 1}`;
    case 'removed':
      return `removed ${change.name}`;
    case 'edited': {
      const otherFields = joinWords(change.fields.filter((field) => field !== 'name'));
      if (!change.fields.includes('name')) return `changed the ${otherFields} of ${change.name}`;
      return `renamed ${change.previousName} to ${change.name}${otherFields && ` and changed its ${otherFields}`}`;
    }
  }
}

/** `Ana moved Lake hut to stop 2`, or `Moved Lake hut to stop 2` without an `authorName`. */
export function describeChange(change: PlanChange, authorName?: string): ChangeDescription {
  const action = describeAction(change);
  const text = authorName ? `${authorName} ${action}` : action.charAt(0).toUpperCase() + action.slice(1);
  return { kind: change.kind, text };
}

export function getAuthorName({ authorId, authorName }: PlanVersionSummary, userId: string): string {
  return authorId === userId ? 'You' : (authorName ?? 'Someone');
}

export function describePlanChanges(versions: PlanVersionSummary[], userId: string): ChangeDescription[] {
  return versions.flatMap((summary) =>
    summary.changes.map((change) => describeChange(change, getAuthorName(summary, userId))),
  );
}
