import { isPlanEditable, MAX_CHECKPOINT_COUNT, type Plan } from '@waypact/core';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { usePlanDraft, useUnseenChanges } from '@/api/plans';
import { useAccountModule } from '@/auth/hooks';
import { ActivityBar } from '@/components/activity-bar';
import { Page } from '@/components/page';
import { Column } from '@/components/stack';
import { showToast, ToastAnchor } from '@/components/toast';
import { PrepSection } from '@/features/group-trip/prep-section';
import { PeopleSection } from '@/features/members/people-section';
import { PlanChangeNotice } from '@/features/plan-sync/plan-change-notice';
import { PlanConflictDialog } from '@/features/plan-sync/plan-conflict-dialog';
import { SyncStatusLine } from '@/features/plan-sync/sync-status-line';
import { checkpointFormModule } from '@/sync/checkpoint-forms/checkpoint-form-module';
import { useBreakpoint } from '@/theme/breakpoints';
import { createThemedStyles } from '@/theme/styles';
import { MAX_BAR_FONT_SCALE, SIZE, SPACE } from '@/theme/tokens';

import { CheckpointDialog } from './checkpoint-dialog';
import { CHECKPOINT_LIMIT_MESSAGE } from './checkpoint-operations';
import { PlanHeader } from './plan-header';
import { PlanMap } from './plan-map';
import { ReadOnlyNotice } from './read-only-notice';
import { RouteSection } from './route-section';
import { SaveBar } from './save-bar';
import type { PlanSection } from './section-tabs';
import { TimelineViewport } from './timeline-viewport';

const SECTIONS: PlanSection[] = ['route', 'map', 'people', 'prep'];

function selectSection(section: PlanSection): void {
  router.setParams({ section });
}

export function PlanView({ plan, requestedSection }: { plan: Plan; requestedSection?: string }): ReactNode {
  const styles = useStyles();
  const { content, draft, hasUnsavedChanges } = usePlanDraft(plan.id);
  const { title, checkpoints } = content ?? plan;
  const { hasUnseenChanges } = useUnseenChanges(plan.id);
  const [viewport] = useState(() => new TimelineViewport(checkpoints.map(({ id }) => id)));
  const [selectedId, setSelectedId] = useState<string>();
  const forms = useAccountModule(checkpointFormModule);
  const [openDialog, setOpenDialog] = useState<{ checkpointId?: string } | undefined>(
    () => forms.getForm(plan.id) && {},
  );
  const isEditable = isPlanEditable(plan);
  const [wasEditable, setWasEditable] = useState(isEditable);
  if (isEditable && !wasEditable) setWasEditable(true);
  // A loss of access is visible at any scroll position, unless large text would leave no room for the rows.
  const isNoticePinned = useWindowDimensions().fontScale <= MAX_BAR_FONT_SCALE && wasEditable;

  const hasSideMap = useBreakpoint('splitView');
  const sections = SECTIONS.filter((candidate) => candidate !== 'map' || !hasSideMap);
  const section = sections.find((candidate) => candidate === requestedSection) ?? 'route';
  const isSplit = hasSideMap && section === 'route';
  const isShowingCheckpoints = section === 'route' || section === 'map';

  function addCheckpoint(): void {
    if (checkpoints.length < MAX_CHECKPOINT_COUNT) setOpenDialog({});
    else showToast(CHECKPOINT_LIMIT_MESSAGE);
  }

  function openCheckpoint(checkpointId: string): void {
    setOpenDialog({ checkpointId });
  }

  function showOnMap(checkpointId: string): void {
    setSelectedId(checkpointId);
    if (!hasSideMap) selectSection('map');
  }

  function selectPin(checkpointId: string | undefined): void {
    setSelectedId(checkpointId);
    if (checkpointId) viewport.scrollToRow(checkpointId);
  }

  const readOnlyNotice = <ReadOnlyNotice plan={plan} wasEditable={wasEditable} />;
  const map = (
    <PlanMap
      plan={plan}
      checkpoints={checkpoints}
      selectedId={selectedId}
      onSelect={selectPin}
      onOpen={openCheckpoint}
    />
  );
  return (
    <Page width="full" isScrollable={false}>
      <PlanHeader
        plan={plan}
        title={title}
        sections={sections}
        selectedSection={section}
        onSelectSection={selectSection}
        onAddCheckpoint={isEditable && isShowingCheckpoints ? addCheckpoint : undefined}
      />
      {plan.status === 'active' && (
        <ActivityBar icon="navigation" label="Trip in progress · Open" href={`/plans/${plan.id}/trip`} />
      )}
      <View style={styles.panes}>
        <Column isFlexible style={isSplit && styles.listPane}>
          {isShowingCheckpoints && (
            <View style={styles.column}>
              <SyncStatusLine plan={plan} />
              {isNoticePinned && readOnlyNotice}
            </View>
          )}
          {section === 'route' && (
            <RouteSection
              plan={plan}
              checkpoints={checkpoints}
              viewport={viewport}
              notice={!isNoticePinned && readOnlyNotice}
              selectedId={isSplit ? selectedId : undefined}
              onAdd={addCheckpoint}
              onOpen={openCheckpoint}
              onShowOnMap={showOnMap}
            />
          )}
          {section === 'map' && map}
          {!isShowingCheckpoints && (
            <ScrollView
              key={section}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.column, styles.sectionContent]}
            >
              <SyncStatusLine plan={plan} />
              {section === 'people' ? <PeopleSection plan={plan} /> : <PrepSection plan={plan} />}
            </ScrollView>
          )}
          <ToastAnchor>
            <Column gap={8} style={[styles.column, (hasUnsavedChanges || hasUnseenChanges) && styles.footer]}>
              <PlanChangeNotice planId={plan.id} />
              {draft && <SaveBar plan={plan} draft={draft} />}
            </Column>
          </ToastAnchor>
        </Column>
        {isSplit && <Column isFlexible>{map}</Column>}
      </View>
      {openDialog && (
        <CheckpointDialog
          plan={plan}
          checkpoints={checkpoints}
          checkpointId={openDialog.checkpointId}
          onAdded={(checkpointId) => {
            if (section !== 'map') selectSection('route');
            viewport.scrollToRow(checkpointId);
          }}
          onClose={() => setOpenDialog(undefined)}
        />
      )}
      {/* iOS presents one modal at a time. */}
      {!openDialog && isEditable && <PlanConflictDialog planId={plan.id} />}
    </Page>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: { maxWidth: SIZE.formWidth, borderRightWidth: 1, borderColor: colors.divider },
  column: { width: '100%', maxWidth: SIZE.listWidth, alignSelf: 'center', paddingHorizontal: SPACE.gutter },
  sectionContent: { paddingBottom: SPACE[32] },
  footer: { paddingTop: SPACE[8], paddingBottom: SPACE[12] },
}));
