import type { ReactNode } from 'react';

import { createThemedStyles } from '@/theme/styles';
import { RADIUS, SIZE, SPACE } from '@/theme/tokens';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Column, Row } from './stack';
import { TouchTarget } from './touch-target';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  description?: string;
}

interface ChoiceGroupProps<Value> {
  /** The group's accessible name. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
  disabled?: boolean;
}

export function SegmentedControl<Value>({
  label,
  choices,
  value,
  onChange,
  disabled,
}: ChoiceGroupProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={label} canWrap style={styles.track}>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <TouchTarget
            key={choice.label}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onChange(choice.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            {choice.icon && <Icon name={choice.icon} size={16} color={color} />}
            <AppText variant="label" color={color}>
              {choice.label}
            </AppText>
          </TouchTarget>
        );
      })}
    </Row>
  );
}

export function RadioCards<Value>({ label, choices, value, onChange, disabled }: ChoiceGroupProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <Column role="radiogroup" aria-label={label} gap={8}>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <TouchTarget
            key={choice.label}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onChange(choice.value)}
            style={[styles.radioCard, isSelected && styles.selectedRadioCard]}
          >
            <Icon name={isSelected ? 'check-circle' : 'circle'} color={isSelected ? 'primary' : 'outline'} />
            <Column isFlexible>
              <AppText variant="label">{choice.label}</AppText>
              {choice.description ? <AppText variant="secondary">{choice.description}</AppText> : null}
            </Column>
          </TouchTarget>
        );
      })}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { borderRadius: RADIUS.control, backgroundColor: colors.surfaceVariant },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE[8],
    minHeight: SIZE.touchTarget,
    paddingHorizontal: SPACE[12],
    // The border insets the selected segment while the whole height stays pressable.
    borderWidth: 3,
    borderColor: colors.surfaceVariant,
    borderRadius: RADIUS.control,
  },
  selectedSegment: { backgroundColor: colors.surfaceRaised },
  radioCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE[12],
    padding: SPACE[12],
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.control,
  },
  selectedRadioCard: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
