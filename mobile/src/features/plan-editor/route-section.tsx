import { type Checkpoint, formatCount, isPlanEditable, MAX_CHECKPOINT_COUNT, type Plan } from '@waypact/core';
import { type ReactNode, Suspense, useEffect, useLayoutEffect } from 'react';
import { ScrollView, View } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';

import { useUnseenChanges } from '@/api/plans';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { Column, Row } from '@/components/stack';
import { EmptyState, Skeleton } from '@/components/states';
import { TravelModeControl } from '@/components/travel-mode-control';
import { createThemedStyles } from '@/theme/styles';
import { SIZE, SPACE } from '@/theme/tokens';

import { CHECKPOINT_LIMIT_MESSAGE } from './checkpoint-operations';
import { EditableRows } from './editable-rows';
import { RouteTotal } from './route-total';
import { StaticRows } from './static-rows';
import { TimelineContext } from './timeline-context';
import { CARD_INDENT } from './timeline-row';
import type { TimelineViewport } from './timeline-viewport';
import { useCheckpointActions } from './use-checkpoint-actions';

interface RouteSectionProps {
  plan: Plan;
  checkpoints: Checkpoint[];
  viewport: TimelineViewport;
  /** Scrolls with the timeline, above it. */
  notice?: ReactNode;
  selectedId?: string;
  onAdd(): void;
  onOpen(checkpointId: string): void;
  onShowOnMap(checkpointId: string): void;
}

/** The timeline of a plan's checkpoints. */
export function RouteSection({
  plan,
  checkpoints,
  viewport,
  notice,
  selectedId,
  onAdd,
  onOpen,
  onShowOnMap,
}: RouteSectionProps): ReactNode {
  const styles = useStyles();
  const scrollRef = useAnimatedRef<ScrollView>();
  const { checkpointIds: changedIds } = useUnseenChanges(plan.id);
  const { reorderCheckpoint } = useCheckpointActions(plan.id);
  const isEditable = isPlanEditable(plan);
  const Rows = isEditable ? EditableRows : StaticRows;

  useEffect(
    () => viewport.attachScrollView((y) => scrollRef.current?.scrollTo({ y, animated: false })),
    [viewport, scrollRef],
  );
  useLayoutEffect(() => viewport.setRowIds(checkpoints.map(({ id }) => id)), [viewport, checkpoints]);

  return (
    <ScrollView
      ref={scrollRef}
      testID="timeline"
      scrollEventThrottle={16}
      contentContainerStyle={styles.content}
      onScroll={({ nativeEvent }) => viewport.setScrollOffset(nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => viewport.setViewportHeight(nativeEvent.layout.height)}
      onContentSizeChange={(_width, height) => viewport.setContentHeight(height)}
    >
      {checkpoints.length === 0 ? (
        <>
          {notice}
          <EmptyState
            icon="map-pin"
            title="No checkpoints yet"
            message={
              isEditable
                ? 'Search for a place or drop a pin to start the route.'
                : 'They appear here as soon as someone adds them.'
            }
            action={isEditable ? { label: 'Add checkpoint', icon: 'plus', onPress: onAdd } : undefined}
          />
        </>
      ) : (
        <>
          <View onLayout={({ nativeEvent }) => viewport.setHeaderHeight(nativeEvent.layout.height)}>
            {notice}
            <Row gap={12} canWrap style={styles.header}>
              <Column>
                <AppText role="heading" aria-level={2} variant="bodyStrong">
                  {formatCount(checkpoints.length, 'checkpoint')}
                </AppText>
                <RouteTotal checkpoints={checkpoints} />
              </Column>
              <TravelModeControl />
            </Row>
          </View>
          <Suspense fallback={<Skeleton rowHeight={SIZE.control} />}>
            <TimelineContext value={{ plan, checkpoints, changedIds, selectedId, onOpen, onShowOnMap }}>
              <Rows checkpoints={checkpoints} viewport={viewport} scrollRef={scrollRef} onReorder={reorderCheckpoint} />
            </TimelineContext>
            {isEditable && (
              <View style={styles.footer}>
                {checkpoints.length < MAX_CHECKPOINT_COUNT ? (
                  <Button
                    label="Add checkpoint"
                    icon="plus"
                    variant="outlined"
                    style={styles.addButton}
                    onPress={onAdd}
                  />
                ) : (
                  <Notice message={CHECKPOINT_LIMIT_MESSAGE} />
                )}
              </View>
            )}
          </Suspense>
        </>
      )}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: {
    width: '100%',
    maxWidth: SIZE.listWidth,
    alignSelf: 'center',
    paddingHorizontal: SPACE.gutter,
    paddingBottom: SPACE[32],
  },
  header: { justifyContent: 'space-between', paddingTop: SPACE[4], paddingBottom: SPACE[16] },
  // The last row reserves the height of a leg, so that all rows keep their height when they are reordered.
  footer: { marginTop: -SPACE[24], marginLeft: CARD_INDENT },
  addButton: { borderStyle: 'dashed', borderColor: colors.outline },
}));
