import type { Member, Plan } from '@waypact/core';

import { useHiddenContent } from '@/features/reports/use-hidden-content';

/** The plan's members, owner first, without the name and avatar of a profile that the user has hidden. */
export function useVisibleMembers({ members, ownerId }: Plan): Member[] {
  const { maskUser } = useHiddenContent();
  return members
    .map(maskUser)
    .sort((first, second) => Number(second.userId === ownerId) - Number(first.userId === ownerId));
}
