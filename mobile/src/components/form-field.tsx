import { type ReactNode, type Ref, useState } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';

import { createThemedStyles, useColors, useSchemeName } from '@/theme/styles';
import { RADIUS, SIZE, SPACE, TYPOGRAPHY } from '@/theme/tokens';

import { AppText } from './app-text';
import { Column } from './stack';

interface FormFieldProps extends TextInputProps {
  label: string;
  errorMessage?: string;
  hint?: string;
  ref?: Ref<TextInput>;
}

export function FieldError({ message }: { message?: string }): ReactNode {
  return message ? (
    <AppText role="alert" variant="secondary" color="error">
      {message}
    </AppText>
  ) : null;
}

export function FormField({
  label,
  errorMessage,
  hint,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: FormFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const schemeName = useSchemeName();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column gap={8}>
      <AppText variant="label">{label}</AppText>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(errorMessage)}
        placeholderTextColor={colors.textSecondary}
        keyboardAppearance={schemeName}
        maxFontSizeMultiplier={2}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          inputProps.readOnly && styles.readOnly,
          isFocused && styles.focused,
          Boolean(errorMessage) && styles.invalid,
          style,
        ]}
        {...inputProps}
      />
      <FieldError message={errorMessage} />
      {hint && !errorMessage ? <AppText variant="secondary">{hint}</AppText> : null}
    </Column>
  );
}

interface ControlledFieldProps<Values extends FieldValues, Output> extends FormFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Shown while the form's schema rejects the value. */
  invalidMessage: string;
}

/** A `FormField` bound to react-hook-form. */
export function ControlledField<Values extends FieldValues, Output>({
  control,
  name,
  invalidMessage,
  errorMessage,
  ...fieldProps
}: ControlledFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <FormField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={fieldState.invalid ? invalidMessage : errorMessage}
      {...fieldProps}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    minHeight: SIZE.control,
    paddingHorizontal: SPACE[16],
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surface,
    color: colors.textPrimary,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
  multiline: { minHeight: 2 * SIZE.control, paddingVertical: SPACE[12], textAlignVertical: 'top' },
  readOnly: { borderColor: colors.surfaceVariant, backgroundColor: colors.surfaceVariant },
  focused: { borderColor: colors.primary, outlineColor: colors.primary, outlineStyle: 'solid', outlineWidth: 1 },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
}));
