import { formatPublicId, joinMetadata } from '@waypact/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useProfile } from '@/api/profile';
import { AppText } from '@/components/app-text';
import { FadeIn } from '@/components/fade-in';
import { Icon } from '@/components/icon';
import { RolePill } from '@/components/role-pill';
import { Column, Row } from '@/components/stack';
import { TouchTarget } from '@/components/touch-target';
import { UserAvatar } from '@/components/user-avatar';
import { SPACE } from '@/theme/tokens';

import { MemberActions, type MemberActionsProps } from './member-actions';

interface MemberItemProps extends MemberActionsProps {
  isExpanded: boolean;
  onToggle(): void;
}

export function MemberItem({ isExpanded, onToggle, ...actionsProps }: MemberItemProps): ReactNode {
  const { plan, member } = actionsProps;
  const profile = useProfile();
  const isSelf = member.userId === profile.id;
  const isBlocked = profile.blockedIds.includes(member.userId);
  const isOutdated = !isSelf && member.deliveredVersion < plan.version;

  const summary = (
    <>
      <Row gap={12}>
        <UserAvatar user={member} size={AVATAR_SIZE} />
        {/* The pill moves to a line of its own where the name needs the width. */}
        <Row gap={4} canWrap isFlexible>
          <Column style={styles.identity}>
            <AppText variant="bodyStrong">{member.displayName}</AppText>
            <AppText variant="secondary">
              {isSelf ? 'You' : joinMetadata(formatPublicId(member.publicId), isBlocked && 'Blocked')}
            </AppText>
          </Column>
          <RolePill role={member.role} />
        </Row>
        <View style={styles.chevron}>
          {!isSelf && (
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={CHEVRON_SIZE} color="textSecondary" />
          )}
        </View>
      </Row>
      {isOutdated && (
        <AppText variant="caption" color="warning" style={styles.receipt}>
          {"Hasn't received the latest version"}
        </AppText>
      )}
    </>
  );

  return (
    <View role="group" aria-label={member.displayName}>
      {isSelf ? (
        <View style={styles.summary}>{summary}</View>
      ) : (
        <TouchTarget aria-expanded={isExpanded} onPress={onToggle} style={styles.summary}>
          {summary}
        </TouchTarget>
      )}
      {isExpanded && (
        <FadeIn>
          <MemberActions {...actionsProps} />
        </FadeIn>
      )}
    </View>
  );
}

const ROW_HEIGHT = 64;
const AVATAR_SIZE = 40;
const CHEVRON_SIZE = 18;

const styles = StyleSheet.create({
  summary: { justifyContent: 'center', minHeight: ROW_HEIGHT, paddingVertical: SPACE[8] },
  receipt: { marginTop: SPACE[4], marginLeft: AVATAR_SIZE + SPACE[12] },
  identity: { flexGrow: 1, maxWidth: '100%' },
  chevron: { width: CHEVRON_SIZE, marginLeft: -SPACE[4] },
});
