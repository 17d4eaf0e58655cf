import type { Member, Plan } from '@waypact/core';

import { useHiddenContent } from '@/features/reports/use-hidden-content';

/** The plan's members, owner first, without the name and avatar of a profile that the user has hidden. */
export function useVisibleMembers({ members, ownerId }: Plan): Member[] {
  const { isHidden } = useHiddenContent();
  return members
    .map((member) =>
      isHidden('profile', member.userId) ? { ...member, displayName: 'Hidden profile', avatarUrl: null } : member,
    )
    .sort((first, second) => Number(second.userId === ownerId) - Number(first.userId === ownerId));
}
