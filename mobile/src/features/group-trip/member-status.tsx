import { formatCoordinates, joinMetadata, type Member, type Plan } from '@waypact/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useAccount } from '@/auth/hooks';
import { AppText } from '@/components/app-text';
import { IconButton } from '@/components/button';
import { Dialog } from '@/components/dialog';
import { ListRow } from '@/components/list';
import { Pill } from '@/components/notice';
import { Column, Row } from '@/components/stack';
import { UserAvatar } from '@/components/user-avatar';
import { getDestinationHref } from '@/features/directions/destination';
import { useDistanceLabel } from '@/features/member-markers/use-distance-label';
import { type MemberLocation, useMemberLocations } from '@/features/member-markers/use-member-locations';
import { useVisibleMembers } from '@/features/members/use-visible-members';

interface MemberRowProps {
  plan: Plan;
  member: Member;
  location?: MemberLocation;
  onPress(): void;
}

interface MemberListDialogProps {
  plan: Plan;
  ownStatusLabel: string;
  onSelect(userId: string): void;
  onClose(): void;
}

export const MEMBER_LIST_TITLE = 'People on this trip';

function describeProgress({ checkpoints }: Plan, { nextCheckpointId }: MemberLocation): string | undefined {
  if (nextCheckpointId === null) return 'Finished';
  const checkpoint = checkpoints.find(({ id }) => id === nextCheckpointId);
  return checkpoint && `Heading to ${checkpoint.name}`;
}

function MemberRow({ plan, member, location, onPress }: MemberRowProps): ReactNode {
  const distanceLabel = useDistanceLabel(location?.coordinates);
  return (
    <ListRow
      leading={<UserAvatar user={member} />}
      label={member.displayName}
      description={
        location ? joinMetadata(describeProgress(plan, location), distanceLabel, location.statusLabel) : 'Not sharing'
      }
      trailing={location?.hasOpenSos ? <Pill label="SOS" tone="error" icon="alert-triangle" /> : undefined}
      onPress={location && onPress}
    />
  );
}

export function MemberListDialog({ plan, ownStatusLabel, onSelect, onClose }: MemberListDialogProps): ReactNode {
  const { userId, services } = useAccount();
  const locations = useMemberLocations(plan.id);
  return (
    <Dialog title={MEMBER_LIST_TITLE} onClose={onClose}>
      <Column>
        {useVisibleMembers(plan).map((member) =>
          member.userId === userId ? (
            <ListRow
              key={userId}
              leading={<UserAvatar user={member} />}
              label={`${member.displayName} (you)`}
              description={ownStatusLabel}
            />
          ) : (
            <MemberRow
              key={member.userId}
              plan={plan}
              member={member}
              location={locations.find((location) => location.member.userId === member.userId)}
              onPress={() => onSelect(member.userId)}
            />
          ),
        )}
      </Column>
      {!services.location.supportsBackground && (
        <AppText variant="caption">A browser shares your position only while this tab is open.</AppText>
      )}
    </Dialog>
  );
}

/** The member on whom the map is centred. */
export function FocusedMember({ location, onClose }: { location: MemberLocation; onClose(): void }): ReactNode {
  const { member, coordinates, statusLabel } = location;
  return (
    <Row gap={8}>
      <Column isFlexible>
        <AppText variant="bodyStrong">{joinMetadata(member.displayName, useDistanceLabel(coordinates))}</AppText>
        <AppText variant="caption" selectable>
          {joinMetadata(formatCoordinates(coordinates), statusLabel)}
        </AppText>
      </Column>
      <IconButton
        icon="corner-up-right"
        label={`Directions to ${member.displayName}`}
        variant="filled"
        onPress={() => router.push(getDestinationHref('/directions', { ...coordinates, name: member.displayName }))}
      />
      <IconButton icon="x" label="Back to my route" variant="tonal" onPress={onClose} />
    </Row>
  );
}
