import type { Plan } from '@waypact/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { IconButton } from '@/components/button';
import { navigateBack } from '@/components/page';
import { Column, Row } from '@/components/stack';
import { useBreakpoint } from '@/theme/breakpoints';
import { createThemedStyles } from '@/theme/styles';
import { MAX_BAR_FONT_SCALE, MAX_LARGE_TITLE_LENGTH, SPACE } from '@/theme/tokens';

import { PlanMenu } from './plan-menu';
import { type PlanSection, SectionTabs } from './section-tabs';

interface PlanHeaderProps {
  plan: Plan;
  /** The draft's title, which may be unsaved. */
  title: string;
  sections: PlanSection[];
  selectedSection: PlanSection;
  onSelectSection(section: PlanSection): void;
  onAddCheckpoint?(): void;
}

export function PlanHeader({
  plan,
  title,
  sections,
  selectedSection,
  onSelectSection,
  onAddCheckpoint,
}: PlanHeaderProps): ReactNode {
  const styles = useStyles();
  const isWide = useBreakpoint('tablet');
  const hasLargeTitle = useBreakpoint('splitView') || title.length <= MAX_LARGE_TITLE_LENGTH;
  const tabs = (
    <SectionTabs
      sections={sections}
      selectedSection={selectedSection}
      variant={isWide ? 'segmented' : 'underlined'}
      onSelect={onSelectSection}
    />
  );
  return (
    <View style={styles.header}>
      <Row gap={isWide ? 16 : 12} style={[styles.titleRow, isWide && styles.wideTitleRow]}>
        <IconButton icon="chevron-left" label="Back" variant="tonal" onPress={() => navigateBack('/plans')} />
        <Column isFlexible>
          <AppText
            role="heading"
            variant={hasLargeTitle ? 'header' : 'bodyStrong'}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </AppText>
        </Column>
        <Row gap={isWide ? 12 : undefined}>
          {onAddCheckpoint && (
            <IconButton icon="plus" label="New checkpoint" variant="tonal" color="primary" onPress={onAddCheckpoint} />
          )}
          {isWide && tabs}
          <PlanMenu plan={plan} title={title} />
        </Row>
      </Row>
      {!isWide && tabs}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { borderBottomWidth: 1, borderColor: colors.divider },
  titleRow: { paddingLeft: SPACE.gutter, paddingRight: SPACE[8], paddingTop: SPACE[16], paddingBottom: SPACE[4] },
  wideTitleRow: { paddingBottom: SPACE[16] },
}));
