import { formatAge, formatCount, joinMetadata, type Plan } from '@waypact/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { usePlanEdits, usePlanSyncStatus, useUnseenChanges } from '@/api/plans';
import { AppText } from '@/components/app-text';
import { AvatarGroup } from '@/components/avatar-group';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Pill } from '@/components/notice';
import { RolePill } from '@/components/role-pill';
import { RouteBanner } from '@/components/route-banner';
import { Column, Row } from '@/components/stack';
import { TouchTarget } from '@/components/touch-target';
import { useCurrentTime } from '@/components/use-current-time';
import { useVisibleMembers } from '@/features/members/use-visible-members';
import { useChangeDescriber } from '@/features/plan-sync/use-change-describer';
import { RADIUS, SPACE } from '@/theme/tokens';

/** The user's own work that the server does not have yet. */
function UnsentWorkMarks({ planId }: { planId: string }): ReactNode {
  const syncStatus = usePlanSyncStatus(planId);
  const edits = usePlanEdits(planId);
  const isWaiting = syncStatus === 'waiting' && Boolean(edits?.queuedSaves.length);
  if (!edits?.draft && !isWaiting) return null;
  return (
    <Row gap={8} canWrap>
      {syncStatus === 'needs-review' ? (
        <Pill label="Needs review" icon="alert-triangle" tone="warning" />
      ) : (
        edits?.draft && <Pill label="Unsaved changes" icon="edit-3" tone="warning" />
      )}
      {isWaiting && <Pill label="Waiting for connection" icon="cloud-off" />}
    </Row>
  );
}

/** Summarizes the changes that the user has not seen, newest first. */
function UpdatedMark({ planId }: { planId: string }): ReactNode {
  const { describeVersions } = useChangeDescriber();
  const { hasUnseenChanges, versions } = useUnseenChanges(planId);
  if (!hasUnseenChanges) return null;
  const changes = describeVersions([...versions].reverse());
  return (
    <Row gap={8}>
      <Pill label="Updated" icon="refresh-cw" tone="primary" />
      <Column isFlexible>
        <AppText variant="secondary">
          {joinMetadata(changes[0]?.text, changes.length > 1 && formatCount(changes.length - 1, 'more change'))}
        </AppText>
      </Column>
    </Row>
  );
}

function PlanDetails({ plan }: { plan: Plan }): ReactNode {
  const members = useVisibleMembers(plan);
  const isActive = plan.status === 'active';
  return (
    <Column gap={8}>
      <Column>
        <AppText variant={isActive ? 'header' : 'bodyStrong'}>{plan.title}</AppText>
        <AppText variant="secondary">
          {joinMetadata(
            formatCount(plan.checkpoints.length, 'checkpoint'),
            members.length > 1 ? `${members.length} people` : 'Only you',
          )}
        </AppText>
      </Column>
      <Row gap={4} canWrap style={styles.membership}>
        <RolePill role={plan.role} />
        <AvatarGroup users={members} maxCount={isActive ? 5 : 3} />
      </Row>
    </Column>
  );
}

export function PlanCard({ plan }: { plan: Plan }): ReactNode {
  return (
    <TouchTarget onPress={() => router.push(`/plans/${plan.id}`)}>
      <Card style={styles.card}>
        <Row gap={12}>
          <RouteBanner lines={[plan.checkpoints]} hasPointMarkers style={styles.thumbnail} />
          <Column isFlexible>
            <PlanDetails plan={plan} />
          </Column>
        </Row>
        <UnsentWorkMarks planId={plan.id} />
        <UpdatedMark planId={plan.id} />
      </Card>
    </TouchTarget>
  );
}

/** The card of a plan whose group trip is in progress. */
export function ActivePlanCard({ plan }: { plan: Plan }): ReactNode {
  const currentTime = useCurrentTime(60_000);
  return (
    <Card style={styles.hero}>
      <TouchTarget onPress={() => router.push(`/plans/${plan.id}`)}>
        <RouteBanner lines={[plan.checkpoints]} hasPointMarkers style={styles.heroBanner} />
        <Column gap={8} style={styles.heroBody}>
          <AppText variant="overline" color="primary">
            {joinMetadata(
              'In progress',
              plan.startedAt && `Started ${formatAge(currentTime - Date.parse(plan.startedAt))}`,
            )}
          </AppText>
          <PlanDetails plan={plan} />
          <UnsentWorkMarks planId={plan.id} />
          <UpdatedMark planId={plan.id} />
        </Column>
      </TouchTarget>
      <Button
        label="Open group trip"
        icon="navigation"
        onPress={() => router.push(`/plans/${plan.id}/trip`)}
        style={styles.heroAction}
      />
    </Card>
  );
}

const THUMBNAIL_SIZE = 88;
const HERO_BANNER_HEIGHT = 148;

const styles = StyleSheet.create({
  card: { padding: SPACE[12] },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, alignSelf: 'flex-start', borderRadius: RADIUS.control },
  membership: { justifyContent: 'space-between' },
  hero: { padding: 0, borderRadius: RADIUS.hero },
  heroBanner: { height: HERO_BANNER_HEIGHT, borderTopLeftRadius: RADIUS.hero, borderTopRightRadius: RADIUS.hero },
  heroBody: { paddingHorizontal: SPACE[16], paddingTop: SPACE[16] },
  heroAction: { marginHorizontal: SPACE[16], marginBottom: SPACE[16] },
});
