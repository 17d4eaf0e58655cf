import { formatCount, isPlanEditable, joinMetadata, joinWords, type Member, type PlanStatus } from '@waypact/core';
import type { ReactNode } from 'react';

import { useAccount } from '@/auth/hooks';
import { AppText } from '@/components/app-text';
import { Column } from '@/components/stack';

const MAX_NAME_COUNT = 4;

/** `Only Ana`, `Ana, Ben and you`, `You, Ben, Cleo and 7 others`. */
function describeEditors(editors: Member[], ownUserId: string): string {
  const names = editors.map(({ userId, displayName }) => (userId === ownUserId ? 'you' : displayName));
  if (names.length === 0) return 'No one';
  if (names.length === 1) return `Only ${names[0]}`;
  if (editors[0]!.userId === ownUserId) names[0] = 'You';
  if (names.length <= MAX_NAME_COUNT) return joinWords(names);
  const listedNames = names.slice(0, MAX_NAME_COUNT - 1);
  return joinWords([...listedNames, `${names.length - listedNames.length} others`]);
}

interface AccessSummaryProps {
  status: PlanStatus;
  members: Member[];
  inviteeCount: number;
  qrCodeCount: number;
}

/** Says who can see, change and still join the plan. */
export function AccessSummary({ status, members, inviteeCount, qrCodeCount }: AccessSummaryProps): ReactNode {
  const { userId } = useAccount();
  const editors = members.filter(({ role }) => isPlanEditable({ role, status }));
  const details = joinMetadata(
    members.length > 1 && `${describeEditors(editors, userId)} can change it`,
    inviteeCount > 0 && `${inviteeCount} invited`,
    qrCodeCount > 0 && formatCount(qrCodeCount, 'open QR code'),
  );
  return (
    <Column>
      <AppText variant="bodyStrong">
        {members.length > 1 ? `${members.length} people` : 'Only you'} can see this plan
      </AppText>
      {details ? <AppText variant="secondary">{details}</AppText> : null}
    </Column>
  );
}
