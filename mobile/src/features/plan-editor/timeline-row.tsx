import type { Checkpoint } from '@waypact/core';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/app-text';
import { FadeIn } from '@/components/fade-in';
import { Column } from '@/components/stack';
import { createThemedStyles } from '@/theme/styles';
import { FONTS, RADIUS, SPACE } from '@/theme/tokens';

import { RouteLeg } from './route-leg';
import type { TimelineViewport } from './timeline-viewport';

const DISC_SIZE = 28;
/** Centres the disc on the first line of its card. */
const DISC_OFFSET = 14;
const LEG_HEIGHT = 40;
/** The distance from the edge of the timeline to its cards. */
export const CARD_INDENT = DISC_SIZE + SPACE[8];

interface TimelineRowProps {
  viewport: TimelineViewport;
  index: number;
  checkpoint: Checkpoint;
  nextCheckpoint?: Checkpoint;
  /** The checkpoint's card. */
  children: ReactNode;
}

/** A numbered disc, a card and the leg after it. Until it first becomes visible, only its space is reserved. */
export function TimelineRow({ viewport, index, checkpoint, nextCheckpoint, children }: TimelineRowProps): ReactNode {
  const styles = useStyles();
  const visibility = useStore(viewport.store, ({ firstIndex, lastIndex, isDragging }) => {
    if (index < firstIndex || index > lastIndex) return 'offscreen';
    return isDragging ? 'reordering' : 'visible';
  });
  // A row stays mounted, so that it keeps the focus, an open menu and a drag in progress.
  const [isMounted, setIsMounted] = useState(visibility !== 'offscreen');
  if (visibility !== 'offscreen' && !isMounted) setIsMounted(true);

  return (
    <View
      style={!isMounted && { height: viewport.getRowHeight(checkpoint.id) }}
      onLayout={({ nativeEvent }) => viewport.setRowHeight(checkpoint.id, nativeEvent.layout.height)}
    >
      {isMounted && (
        <FadeIn style={styles.row}>
          {nextCheckpoint && visibility !== 'reordering' && <View style={styles.connector} />}
          <View aria-hidden style={styles.disc}>
            <AppText variant="caption" color="onPrimary" allowFontScaling={false} style={styles.discText}>
              {index + 1}
            </AppText>
          </View>
          <Column isFlexible>
            {children}
            <View style={styles.leg}>
              {nextCheckpoint && visibility === 'visible' && <RouteLeg from={checkpoint} to={nextCheckpoint} />}
            </View>
          </Column>
        </FadeIn>
      )}
    </View>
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
