import { formatCount } from '@waypact/core';
import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { usePlanSyncStatus, useUnseenChanges } from '@/api/plans';
import { useAccountModule } from '@/auth/hooks';
import { AppText } from '@/components/app-text';
import { IconButton } from '@/components/button';
import { Dialog } from '@/components/dialog';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/stack';
import { TouchTarget } from '@/components/touch-target';
import { planModule } from '@/sync/plans/plan-module';
import { createThemedStyles } from '@/theme/styles';
import { MAX_BAR_FONT_SCALE, RADIUS, SIZE, SPACE } from '@/theme/tokens';

import { ChangeList } from './change-list';
import { useChangeDescriber } from './use-change-describer';

/** Marks the changes up to `shownVersion` as seen when the user leaves the screen. */
function useMarkSeenOnBlur(planId: string, shownVersion: number): void {
  const { markChangesSeen } = useAccountModule(planModule);
  const shownVersionRef = useRef(0);
  useEffect(() => {
    shownVersionRef.current = shownVersion;
  }, [shownVersion]);
  useFocusEffect(
    useCallback(() => () => void markChangesSeen(planId, shownVersionRef.current), [markChangesSeen, planId]),
  );
}

/** Says who changed what since the user last looked. It never takes the focus. */
export function PlanChangeNotice({ planId }: { planId: string }): ReactNode {
  const styles = useStyles();
  const { describeVersions } = useChangeDescriber();
  const { markChangesSeen } = useAccountModule(planModule);
  const { versions } = useUnseenChanges(planId);
  const needsReview = usePlanSyncStatus(planId) === 'needs-review';
  const [isListOpen, setIsListOpen] = useState(false);
  const changes = describeVersions([...versions].reverse());
  const newestText = changes[0]?.text;
  const shownVersion = versions.at(-1)?.version ?? 0;

  // The rows show the draft while it needs review, so the user has not seen the changes in them.
  useMarkSeenOnBlur(planId, needsReview ? 0 : shownVersion);
  useEffect(() => {
    if (newestText) AccessibilityInfo.announceForAccessibility(newestText);
  }, [newestText]);
  if (!newestText) return null;

  return (
    <Row role="status" style={styles.notice}>
      <TouchTarget style={styles.summary} onPress={() => setIsListOpen(true)}>
        <Icon name="refresh-cw" size={18} color="primary" />
        <Column isFlexible>
          <AppText variant="label" color="primary" numberOfLines={3} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {newestText}
          </AppText>
          {changes.length > 1 && (
            <AppText variant="secondary" color="primary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {`See ${formatCount(changes.length - 1, 'more change')}`}
            </AppText>
          )}
        </Column>
      </TouchTarget>
      <IconButton
        icon="x"
        label="Dismiss update"
        color="primary"
        onPress={() => markChangesSeen(planId, shownVersion)}
      />
      {isListOpen && (
        <Dialog title="What changed" onClose={() => setIsListOpen(false)}>
          <ChangeList changes={changes} />
        </Dialog>
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: { paddingRight: SPACE[4], borderRadius: RADIUS.control, backgroundColor: colors.primaryContainer },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE[12],
    minHeight: SIZE.control,
    paddingLeft: SPACE[16],
    paddingVertical: SPACE[8],
  },
}));
