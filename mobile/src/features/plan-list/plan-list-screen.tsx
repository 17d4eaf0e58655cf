import { FlashList } from '@shopify/flash-list';
import { formatCount, type Plan, type PlanStatus } from '@waypact/core';
import { router } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { usePlans, usePlansLoadState } from '@/api/plans';
import { useIsOffline } from '@/auth/hooks';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { FadeIn } from '@/components/fade-in';
import { OfflineNotice } from '@/components/offline-notice';
import { Page } from '@/components/page';
import { EmptyState, ErrorState, Skeleton } from '@/components/states';
import { CreatePlanDialog } from '@/features/plan-creation/create-plan-dialog';
import { useHiddenContent } from '@/features/reports/use-hidden-content';
import { SPACE } from '@/theme/tokens';

import { ActivePlanCard, PlanCard } from './plan-cards';

/** A string is a section heading. */
type ListItem = Plan | string;

const SECTIONS: { status: PlanStatus; heading?: string }[] = [
  { status: 'active' },
  { status: 'draft', heading: 'Upcoming' },
  { status: 'ended', heading: 'Ended' },
];

function buildListItems(plans: Plan[]): ListItem[] {
  return SECTIONS.flatMap(({ status, heading }): ListItem[] => {
    const sectionPlans = plans.filter((plan) => plan.status === status);
    return heading && sectionPlans.length > 0 ? [heading, ...sectionPlans] : sectionPlans;
  });
}

function renderListItem({ item }: { item: ListItem }): ReactElement {
  if (typeof item === 'string') {
    return (
      <AppText role="heading" aria-level={2} variant="overline" style={styles.heading}>
        {item}
      </AppText>
    );
  }
  return (
    <FadeIn style={styles.item}>
      {item.status === 'active' ? <ActivePlanCard plan={item} /> : <PlanCard plan={item} />}
    </FadeIn>
  );
}

export function PlanListScreen(): ReactNode {
  const plans = usePlans();
  const { isLoading, error, refetch } = usePlansLoadState();
  const { isHidden } = useHiddenContent();
  const isOffline = useIsOffline();
  const [isCreating, setIsCreating] = useState(false);
  const visiblePlans = plans.filter(({ id }) => !isHidden('plan', id));
  const hiddenCount = plans.length - visiblePlans.length;

  function renderEmptyList(): ReactElement {
    if (isLoading) return <Skeleton rowHeight={112} />;
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    return (
      <EmptyState
        icon="flag"
        title="No plans yet"
        message="Line up a few checkpoints, then invite your friends along."
        action={{ label: 'Create plan', onPress: () => setIsCreating(true) }}
      />
    );
  }

  return (
    <Page
      title="Plans"
      isScrollable={false}
      isRefreshing={isLoading && plans.length > 0}
      actions={<Button label="New plan" icon="plus" size="compact" onPress={() => setIsCreating(true)} />}
    >
      <FlashList
        data={buildListItems(visiblePlans)}
        renderItem={renderListItem}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
        getItemType={(item) => (typeof item === 'string' ? 'heading' : item.status)}
        // A plan that moves to the top must come into view, not be inserted above the scroll position.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={isOffline && plans.length > 0 ? <OfflineNotice /> : null}
        ListHeaderComponentStyle={styles.item}
        ListEmptyComponent={renderEmptyList()}
        ListFooterComponent={
          hiddenCount > 0 ? (
            <AppText variant="secondary" isCentered>
              {formatCount(hiddenCount, 'plan is', 'plans are')} hidden. You can undo this in Settings.
            </AppText>
          ) : null
        }
      />
      {isCreating && (
        <CreatePlanDialog
          onClose={() => setIsCreating(false)}
          onCreated={(planId) => router.push(`/plans/${planId}`)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE[4], paddingBottom: SPACE[24] },
  heading: { paddingHorizontal: SPACE[4], paddingVertical: SPACE[8] },
  item: { paddingBottom: SPACE[12] },
});
