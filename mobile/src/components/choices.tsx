import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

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

interface RadioOptionsProps<Value> extends Omit<ChoiceGroupProps<Value>, 'label'> {
  style: ViewStyle;
  selectedStyle: ViewStyle;
  renderContent(choice: Choice<Value>, isSelected: boolean): ReactNode;
}

function RadioOptions<Value>({
  choices,
  value,
  onChange,
  disabled,
  style,
  selectedStyle,
  renderContent,
}: RadioOptionsProps<Value>): ReactNode {
  return choices.map((choice) => {
    const isSelected = choice.value === value;
    return (
      <TouchTarget
        key={choice.label}
        role="radio"
        aria-checked={isSelected}
        disabled={disabled}
        onPress={() => onChange(choice.value)}
        style={[style, isSelected && selectedStyle]}
      >
        {renderContent(choice, isSelected)}
      </TouchTarget>
    );
  });
}

export function SegmentedControl<Value>({ label, ...optionProps }: ChoiceGroupProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={label} canWrap style={styles.track}>
      <RadioOptions
        {...optionProps}
        style={styles.segment}
        selectedStyle={styles.selectedSegment}
        renderContent={(choice, isSelected) => {
          const color = isSelected ? 'primary' : 'textSecondary';
          return (
            <>
              {choice.icon && <Icon name={choice.icon} size={16} color={color} />}
              <AppText variant="label" color={color}>
                {choice.label}
              </AppText>
            </>
          );
        }}
      />
    </Row>
  );
}

export function RadioCards<Value>({ label, ...optionProps }: ChoiceGroupProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <Column role="radiogroup" aria-label={label} gap={8}>
      <RadioOptions
        {...optionProps}
        style={styles.radioCard}
        selectedStyle={styles.selectedRadioCard}
        renderContent={(choice, isSelected) => (
          <>
            <Icon name={isSelected ? 'check-circle' : 'circle'} color={isSelected ? 'primary' : 'outline'} />
            <Column isFlexible>
              <AppText variant="label">{choice.label}</AppText>
              {choice.description ? <AppText variant="secondary">{choice.description}</AppText> : null}
            </Column>
          </>
        )}
      />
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
