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
  const isOutdated = !isSelf && member.deliveredVersion < plan.version;

  const summary = (
    <>
      <UserAvatar user={member} />
      <Column gap={4} isFlexible>
        {/* The pill moves to a line of its own where the name needs the width. */}
        <Row gap={4} canWrap>
          <Column style={styles.identity}>
            <AppText variant="bodyStrong">{member.displayName}</AppText>
            <AppText variant="secondary">
              {isSelf
                ? 'You'
                : joinMetadata(
                    formatPublicId(member.publicId),
                    profile.blockedIds.includes(member.userId) && 'Blocked',
                  )}
            </AppText>
          </Column>
          <RolePill role={member.role} />
        </Row>
        {isOutdated && (
          <AppText variant="caption" color="warning">
            {"Hasn't received the latest version"}
          </AppText>
        )}
      </Column>
      <View style={styles.chevron}>
        {!isSelf && (
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={CHEVRON_SIZE} color="textSecondary" />
        )}
      </View>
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
const CHEVRON_SIZE = 18;

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE[12],
    minHeight: ROW_HEIGHT,
    paddingVertical: SPACE[8],
  },
  identity: { flexGrow: 1, maxWidth: '100%' },
  chevron: { width: CHEVRON_SIZE, marginLeft: -SPACE[4] },
});
