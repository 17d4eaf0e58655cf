import { SIGN_IN_CODE_LENGTH } from '@waypact/core';
import { type ReactNode, useState } from 'react';
import { TextInput, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { FieldError } from '@/components/form-field';
import { Column, Row } from '@/components/stack';
import { createThemedStyles } from '@/theme/styles';
import { RADIUS, SIZE, SPACE, TYPOGRAPHY } from '@/theme/tokens';

interface DigitBoxesProps {
  value: string;
  errorMessage?: string;
  onChange(value: string): void;
}

/** One transparent input over six boxes, so that pasting and autofill work as in any field. */
export function DigitBoxes({ value, errorMessage, onChange }: DigitBoxesProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, SIGN_IN_CODE_LENGTH - 1) : -1;

  function handleTextChange(text: string): void {
    const digits = text.normalize('NFKC').replace(/\D/g, '');
    // Digits typed or pasted after a complete code start a new one.
    const isReplacement =
      value.length === SIGN_IN_CODE_LENGTH && digits.length > value.length && digits.startsWith(value);
    onChange(digits.slice(isReplacement ? value.length : 0).slice(0, SIGN_IN_CODE_LENGTH));
  }

  return (
    <Column gap={8}>
      <AppText variant="label">Code</AppText>
      <View>
        <Row aria-hidden gap={8}>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                index === activeIndex && styles.activeBox,
                Boolean(errorMessage) && styles.invalidBox,
              ]}
            >
              <AppText variant="header">{value[index]}</AppText>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label="Code"
          aria-invalid={Boolean(errorMessage)}
          value={value}
          onChangeText={handleTextChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          style={styles.input}
        />
      </View>
      <FieldError message={errorMessage} />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flex: 1,
    minHeight: SIZE.control + SPACE[8],
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surface,
  },
  activeBox: { borderWidth: 2, borderColor: colors.primary },
  invalidBox: { borderColor: colors.error },
  // iOS ignores touches on a view with an opacity of 0.01 or less.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: 'transparent', fontSize: TYPOGRAPHY.body.fontSize },
}));
