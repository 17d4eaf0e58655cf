import { type ReactNode, use, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/app-text';
import { FadeIn } from '@/components/fade-in';
import { Column } from '@/components/stack';
import { createThemedStyles } from '@/theme/styles';
import { FONTS, RADIUS, SPACE } from '@/theme/tokens';

import { CheckpointCard } from './checkpoint-card';
import { RouteLeg } from './route-leg';
import { TimelineContext } from './timeline-context';
import type { TimelineViewport } from './timeline-viewport';

const DISC_SIZE = 28;
/** Centres the disc on the first line of its card. */
const DISC_OFFSET = 14;
const LEG_HEIGHT = 40;
/** The distance from the edge of the timeline to its cards. */
export const CARD_INDENT = DISC_SIZE + SPACE[8];

interface TimelineRowProps {
  viewport: TimelineViewport;
  checkpointId: string;
  index: number;
  dragHandle?: ReactNode;
}

/** Until it first becomes visible, a row only reserves its space. */
export function TimelineRow({ viewport, checkpointId, index, dragHandle }: TimelineRowProps): ReactNode {
  const visibility = useStore(viewport.store, ({ firstIndex, lastIndex, isDragging }) => {
    if (index < firstIndex || index > lastIndex) return 'offscreen';
    return isDragging ? 'reordering' : 'visible';
  });
  // A row stays mounted, so that it keeps the focus, an open menu and a drag in progress.
  const [isMounted, setIsMounted] = useState(visibility !== 'offscreen');
  if (visibility !== 'offscreen' && !isMounted) setIsMounted(true);

  return (
    <View
      style={!isMounted && { height: viewport.getRowHeight(checkpointId) }}
      onLayout={({ nativeEvent }) => viewport.setRowHeight(checkpointId, nativeEvent.layout.height)}
    >
      {isMounted && <RowContent checkpointId={checkpointId} visibility={visibility} dragHandle={dragHandle} />}
    </View>
  );
}

interface RowContentProps extends Pick<TimelineRowProps, 'checkpointId' | 'dragHandle'> {
  visibility: 'offscreen' | 'reordering' | 'visible';
}

/** A numbered disc, a card and the leg after it. */
function RowContent({ checkpointId, visibility, dragHandle }: RowContentProps): ReactNode {
  const styles = useStyles();
  const { checkpoints } = use(TimelineContext)!;
  // The sortable list updates its rows one render after the context.
  const index = checkpoints.findIndex(({ id }) => id === checkpointId);
  const checkpoint = checkpoints[index];
  const nextCheckpoint = checkpoints[index + 1];
  if (!checkpoint) return null;
  return (
    <FadeIn style={styles.row}>
      {nextCheckpoint && visibility !== 'reordering' && <View style={styles.connector} />}
      <View aria-hidden style={styles.disc}>
        <AppText variant="caption" color="onPrimary" allowFontScaling={false} style={styles.discText}>
          {index + 1}
        </AppText>
      </View>
      <Column isFlexible>
        <CheckpointCard checkpoint={checkpoint} index={index} dragHandle={checkpoints.length > 1 && dragHandle} />
        <View style={styles.leg}>
          {nextCheckpoint && visibility === 'visible' && <RouteLeg from={checkpoint} to={nextCheckpoint} />}
        </View>
      </Column>
    </FadeIn>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: SPACE[8] },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    marginTop: DISC_OFFSET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.primary,
  },
  discText: { fontFamily: FONTS.bold },
  connector: {
    position: 'absolute',
    left: DISC_SIZE / 2 - 1,
    top: DISC_OFFSET + DISC_SIZE + SPACE[4],
    bottom: SPACE[4] - DISC_OFFSET,
    width: 2,
    borderRadius: RADIUS.round,
    backgroundColor: colors.primary,
    opacity: 0.25,
  },
  leg: { minHeight: LEG_HEIGHT, justifyContent: 'center', paddingLeft: SPACE[12] },
}));
