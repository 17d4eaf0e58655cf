import { joinMetadata, type Plan, type PlanVersionSummary } from '@waypact/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { formatClockTime, formatDate } from '@/components/date-text';
import { Icon } from '@/components/icon';
import { Pill } from '@/components/notice';
import { Column, Row } from '@/components/stack';
import { TouchTarget } from '@/components/touch-target';
import { UserAvatar } from '@/components/user-avatar';
import { type ChangeDescription, useChangeDescriber } from '@/features/plan-sync/use-change-describer';
import { ChangeList } from '@/features/plan-sync/change-list';
import { useHiddenContent } from '@/features/reports/use-hidden-content';
import { SPACE } from '@/theme/tokens';

const MAX_LISTED_CHANGE_COUNT = 4;
const CREATION_CHANGES: ChangeDescription[] = [{ kind: 'added', text: 'Created the plan' }];

export function formatSaveTime(timestamp: string): string {
  return `${formatDate(timestamp)}, ${formatClockTime(timestamp)}`;
}

interface VersionCardProps {
  plan: Plan;
  summary: PlanVersionSummary;
  onPress(): void;
}

export function VersionCard({ plan, summary, onPress }: VersionCardProps): ReactNode {
  const { version, authorId, createdAt } = summary;
  const { getAuthorName, describeChanges } = useChangeDescriber();
  const { maskUser } = useHiddenContent();
  const authorName = getAuthorName(summary);
  const member = plan.members.find(({ userId }) => userId === authorId);
  const formerMember = { userId: authorId ?? plan.id, displayName: authorName, avatarUrl: null };
  const changes = version === 1 ? CREATION_CHANGES : describeChanges(summary.changes);

  return (
    <TouchTarget onPress={onPress} style={styles.target}>
      <Card>
        <Row gap={12}>
          <UserAvatar user={member ? maskUser(member) : formerMember} />
          <Column isFlexible>
            <Row gap={8} canWrap>
              <AppText variant="bodyStrong">{authorName}</AppText>
              {version === plan.version && <Pill label="Current" tone="primary" />}
            </Row>
            <AppText variant="secondary">{joinMetadata(`Version ${version}`, formatSaveTime(createdAt))}</AppText>
          </Column>
          <Icon name="chevron-right" size={18} color="textSecondary" />
        </Row>
        {changes.length > 0 && <ChangeList changes={changes} maxCount={MAX_LISTED_CHANGE_COUNT} />}
      </Card>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({ target: { marginBottom: SPACE[12] } });
