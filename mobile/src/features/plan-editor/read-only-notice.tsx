import { isPlanEditable, type Plan } from '@waypact/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/notice';
import { SPACE } from '@/theme/tokens';

/** `wasEditable`: the user could edit the plan earlier on this screen. */
export function describeReadOnlyReason({ status, members, ownerId }: Plan, wasEditable: boolean): string {
  if (status === 'ended') return "The plan of an ended trip can't be changed.";
  const ownerName = members.find(({ userId }) => userId === ownerId)?.displayName ?? 'The owner';
  return wasEditable
    ? `${ownerName} changed your access to view only.`
    : `${ownerName} owns this plan. Ask them if you need to edit it.`;
}

/** Says why the plan cannot be edited. Renders nothing while it can. */
export function ReadOnlyNotice({ plan, wasEditable }: { plan: Plan; wasEditable: boolean }): ReactNode {
  if (isPlanEditable(plan)) return null;
  const hasEnded = plan.status === 'ended';
  return (
    <View style={styles.frame}>
      <Notice
        tone={wasEditable ? 'warning' : 'neutral'}
        icon={hasEnded ? 'flag' : 'eye'}
        title={hasEnded ? 'This trip has ended' : 'View only'}
        message={describeReadOnlyReason(plan, wasEditable)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { paddingBottom: SPACE[12] } });
