import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Row } from '@/components/stack';
import { TouchTarget } from '@/components/touch-target';
import { createThemedStyles } from '@/theme/styles';
import { RADIUS, SIZE, SPACE } from '@/theme/tokens';

const LABEL_BY_SECTION = { route: 'Route', map: 'Map', people: 'People', prep: 'Prep' };

export type PlanSection = keyof typeof LABEL_BY_SECTION;

interface SectionTabsProps {
  sections: PlanSection[];
  selectedSection: PlanSection;
  variant: 'underlined' | 'segmented';
  onSelect(section: PlanSection): void;
}

export function SectionTabs({ sections, selectedSection, variant, onSelect }: SectionTabsProps): ReactNode {
  const styles = useStyles();
  return (
    <Row role="tablist" aria-label="Plan sections" style={styles[`${variant}List`]}>
      {sections.map((section) => {
        const isSelected = section === selectedSection;
        return (
          <TouchTarget
            key={section}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(section)}
            style={[styles.tab, styles[`${variant}Tab`], isSelected && styles[`${variant}SelectedTab`]]}
          >
            <AppText variant="label" color={isSelected ? 'primary' : 'textSecondary'} maxFontSizeMultiplier={1.6}>
              {LABEL_BY_SECTION[section]}
            </AppText>
          </TouchTarget>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tab: { alignItems: 'center', justifyContent: 'center', minHeight: SIZE.touchTarget },
  underlinedList: { paddingHorizontal: SPACE.gutter },
  underlinedTab: { flexGrow: 1, marginBottom: -1, borderBottomWidth: 2, borderColor: 'transparent' },
  underlinedSelectedTab: { borderColor: colors.primary },
  segmentedList: { borderRadius: RADIUS.control, backgroundColor: colors.surfaceVariant },
  segmentedTab: {
    paddingHorizontal: SPACE[16],
    borderWidth: 3,
    borderColor: colors.surfaceVariant,
    borderRadius: RADIUS.control,
  },
  segmentedSelectedTab: { backgroundColor: colors.surfaceRaised },
}));
