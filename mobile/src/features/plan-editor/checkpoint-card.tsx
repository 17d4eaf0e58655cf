import { type Checkpoint, isPlanEditable } from '@waypact/core';
import { router } from 'expo-router';
import { type ReactNode, use } from 'react';
import { View } from 'react-native';

import { ActionMenu } from '@/components/action-menu';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Column, Row } from '@/components/stack';
import { TouchTarget } from '@/components/touch-target';
import { getDestinationHref } from '@/features/directions/destination';
import { PhotoGallery } from '@/features/photos/photo-gallery';
import { useHiddenContent } from '@/features/reports/use-hidden-content';
import { useReportActions } from '@/features/reports/use-report-actions';
import { createThemedStyles } from '@/theme/styles';
import { RADIUS, SIZE, SPACE } from '@/theme/tokens';

import { TimelineContext } from './timeline-context';
import { useCheckpointActions } from './use-checkpoint-actions';

const MIN_CARD_HEIGHT = 56;
/** Five fit in one line on a 360-point screen. */
const THUMBNAIL_SIZE = 48;

interface CheckpointCardProps {
  checkpoint: Checkpoint;
  index: number;
  dragHandle?: ReactNode;
}

export function CheckpointCard({ checkpoint, index, dragHandle }: CheckpointCardProps): ReactNode {
  const styles = useStyles();
  const { plan, checkpoints, changedIds, selectedId, onOpen, onShowOnMap } = use(TimelineContext)!;
  const { id, name, notes, photoKeys } = useHiddenContent().maskCheckpoint(checkpoint);
  const { reorderCheckpoint, deleteCheckpoint } = useCheckpointActions(plan.id);
  const report = useReportActions('checkpoint', id);
  const isEditable = isPlanEditable(plan);
  const isLast = index === checkpoints.length - 1;
  const isChanged = changedIds.has(id);
  const controlsInset = { marginRight: SIZE.touchTarget * (dragHandle ? 2 : 1) };
  return (
    <View style={[styles.card, isChanged && styles.changedCard, id === selectedId && styles.selectedCard]}>
      <View>
        {report.isHidden ? (
          <Row style={[styles.hiddenSummary, controlsInset]}>
            <Column isFlexible>
              <AppText color="textSecondary">{name}</AppText>
            </Column>
            <Button label="Show" variant="text" onPress={report.menuAction.onPress} />
          </Row>
        ) : (
          <TouchTarget aria-label={`Stop ${index + 1}: ${name}`} onPress={() => onOpen(id)} style={styles.summary}>
            <AppText variant="bodyStrong" style={controlsInset}>
              {name}
            </AppText>
            {notes ? (
              <AppText variant="secondary" numberOfLines={3} style={styles.notes}>
                {notes}
              </AppText>
            ) : null}
          </TouchTarget>
        )}
        <Row style={styles.controls}>
          <ActionMenu
            title={name}
            actions={[
              isEditable && !report.isHidden && { label: 'Edit', icon: 'edit-2', onPress: () => onOpen(id) },
              isEditable &&
                index > 0 && { label: 'Move up', icon: 'arrow-up', onPress: () => reorderCheckpoint(id, index - 1) },
              isEditable &&
                !isLast && { label: 'Move down', icon: 'arrow-down', onPress: () => reorderCheckpoint(id, index + 1) },
              { label: 'Show on map', icon: 'map-pin', onPress: () => onShowOnMap(id) },
              {
                label: 'Directions',
                icon: 'corner-up-right',
                onPress: () => router.push(getDestinationHref('/directions', { ...checkpoint, name })),
              },
              plan.checkpoints.some((savedCheckpoint) => savedCheckpoint.id === id) && report.menuAction,
              isEditable && {
                label: 'Delete',
                icon: 'trash-2',
                isDestructive: true,
                onPress: () => deleteCheckpoint(checkpoint, index),
              },
            ]}
          />
          {dragHandle}
        </Row>
      </View>
      {photoKeys.length > 0 && (
        <View style={styles.photos}>
          <PhotoGallery
            plan={plan}
            checkpointName={name}
            photoKeys={photoKeys}
            thumbnailSize={THUMBNAIL_SIZE}
            gap={4}
          />
        </View>
      )}
      {isChanged && (
        <View style={styles.badge}>
          <AppText variant="caption" color="onPrimary">
            Changed
          </AppText>
        </View>
      )}
      {report.dialog}
    </View>
  );
}

// Highlights take no space, so that they move no row.
const useStyles = createThemedStyles((colors) => ({
  card: { borderRadius: RADIUS.control, backgroundColor: colors.surface, boxShadow: colors.cardShadow },
  changedCard: { backgroundColor: colors.primaryContainer },
  selectedCard: { outlineColor: colors.primary, outlineStyle: 'solid', outlineWidth: 2 },
  badge: {
    position: 'absolute',
    top: -SPACE[8],
    right: SPACE[12],
    paddingHorizontal: SPACE[8],
    borderRadius: RADIUS.round,
    backgroundColor: colors.primary,
    pointerEvents: 'none',
  },
  summary: {
    gap: SPACE[4],
    minHeight: MIN_CARD_HEIGHT,
    paddingLeft: SPACE[16],
    paddingVertical: SPACE[16],
    borderRadius: RADIUS.control,
  },
  hiddenSummary: { minHeight: MIN_CARD_HEIGHT, paddingLeft: SPACE[16] },
  notes: { marginRight: SPACE[16] },
  controls: { position: 'absolute', top: 0, right: 0, height: MIN_CARD_HEIGHT },
  photos: { marginTop: -SPACE[4], paddingLeft: SPACE[16], paddingRight: SPACE[8], paddingBottom: SPACE[16] },
}));
