import { joinWords, type PlanChange, type PlanVersionSummary } from '@waypact/core';

import { useAccount } from '@/auth/hooks';
import { useHiddenContent } from '@/features/reports/use-hidden-content';

export interface ChangeDescription {
  kind: PlanChange['kind'];
  text: string;
}

interface ChangeDescriber {
  getAuthorName(summary: PlanVersionSummary): string;
  /** `Ana moved Lake hut to stop 2`, or `Moved Lake hut to stop 2` without an `authorName`. */
  describeChanges(changes: PlanChange[], authorName?: string): ChangeDescription[];
  describeVersions(versions: PlanVersionSummary[]): ChangeDescription[];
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

/** Puts changes into words, without the names of the profiles and checkpoints that the user has hidden. */
export function useChangeDescriber(): ChangeDescriber {
  const { userId } = useAccount();
  const { isHidden } = useHiddenContent();

  function getAuthorName({ authorId, authorName, isModeration }: PlanVersionSummary): string {
    if (authorId === userId) return 'You';
    if (!authorId) return isModeration ? 'A moderator' : 'Former member';
    return authorName && !isHidden('profile', authorId) ? authorName : 'Someone';
  }
  function describeChanges(changes: PlanChange[], authorName?: string): ChangeDescription[] {
    return changes.map((change) => {
      const isSubjectHidden = change.kind !== 'retitled' && isHidden('checkpoint', change.checkpointId);
      const action = isSubjectHidden ? `${change.kind} a hidden checkpoint` : describeAction(change);
      const text = authorName ? `${authorName} ${action}` : action.charAt(0).toUpperCase() + action.slice(1);
      return { kind: change.kind, text };
    });
  }
  return {
    getAuthorName,
    describeChanges,
    describeVersions: (versions) =>
      versions.flatMap((summary) => describeChanges(summary.changes, getAuthorName(summary))),
  };
}
