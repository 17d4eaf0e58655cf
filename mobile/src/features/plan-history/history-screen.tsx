import { FlashList } from '@shopify/flash-list';
import { hasPermission, MAX_HISTORY_VERSION_COUNT, type Plan, type PlanVersionSummary } from '@waypact/core';
import { type Href, router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { usePlanHistory } from '@/api/plan-versions';
import { usePlan } from '@/api/plans';
import { AppText } from '@/components/app-text';
import { navigateBack, Page } from '@/components/page';
import { Column } from '@/components/stack';
import { EmptyState, ErrorNotice, LoadingState } from '@/components/states';
import { MissingPlanState } from '@/features/plan-sync/missing-plan-state';
import { isCreationQueued } from '@/sync/plans/plan-module';
import { SPACE } from '@/theme/tokens';

import { VersionCard } from './version-card';
import { VersionDialog } from './version-dialog';

const TITLE = 'History';

export function HistoryScreen(): ReactNode {
  const { planId } = useLocalSearchParams<{ planId: string }>();
  const plan = usePlan(planId);
  const planHref = `/plans/${planId}` as const;
  if (plan && hasPermission(plan.role, 'readHistory') && !isCreationQueued(plan)) {
    return <VersionListPage plan={plan} planHref={planHref} />;
  }
  return (
    <Page title={TITLE} subtitle={plan?.title} backHref={planHref}>
      {plan ? <UnavailableHistory plan={plan} planHref={planHref} /> : <MissingPlanState planId={planId} />}
    </Page>
  );
}

interface HistoryProps {
  plan: Plan;
  planHref: Href;
}

function UnavailableHistory({ plan, planHref }: HistoryProps): ReactNode {
  const action = { label: 'Back to plan', onPress: () => navigateBack(planHref) };
  return isCreationQueued(plan) ? (
    <EmptyState icon="clock" title="No history yet" message="It starts once you're back online." action={action} />
  ) : (
    <EmptyState
      icon="eye"
      title="History is for editors"
      message="You can view this plan. Ask its owner if you need to edit it."
      action={action}
    />
  );
}

function describeHistoryStart(versions: PlanVersionSummary[]): string {
  if (versions.at(-1)?.version === 1) return 'Every save appears here. Open one to restore it.';
  return versions.length < MAX_HISTORY_VERSION_COUNT
    ? 'You see the versions from when you joined.'
    : `The last ${MAX_HISTORY_VERSION_COUNT} versions are kept.`;
}

function VersionListPage({ plan, planHref }: HistoryProps): ReactNode {
  const { data: versions, error, isFetching, refetch } = usePlanHistory(plan);
  const [openedSummary, setOpenedSummary] = useState<PlanVersionSummary>();
  const headerProps = { title: TITLE, subtitle: plan.title, backHref: planHref };

  if (!versions) {
    return (
      <Page {...headerProps}>
        <LoadingState error={error} onRetry={refetch} />
      </Page>
    );
  }
  return (
    <Page {...headerProps} isRefreshing={isFetching} isScrollable={false}>
      {error && (
        <Column style={styles.notice}>
          <ErrorNotice error={error} onRetry={refetch} />
        </Column>
      )}
      <FlashList
        data={versions}
        keyExtractor={({ version }) => String(version)}
        contentContainerStyle={styles.list}
        maintainVisibleContentPosition={{ autoscrollToTopThreshold: 0 }}
        renderItem={({ item }) => <VersionCard plan={plan} summary={item} onPress={() => setOpenedSummary(item)} />}
        ListFooterComponent={
          <AppText variant="secondary" isCentered>
            {describeHistoryStart(versions)}
          </AppText>
        }
      />
      {openedSummary && (
        <VersionDialog
          plan={plan}
          summary={openedSummary}
          onClose={() => setOpenedSummary(undefined)}
          onRestored={() => {
            setOpenedSummary(undefined);
            router.dismissTo(`/plans/${plan.id}?section=route`);
          }}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE[8] },
  list: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE[4], paddingBottom: SPACE[32] },
});
