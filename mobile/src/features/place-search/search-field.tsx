import { type ReactNode, useState } from 'react';
import { TextInput, View } from 'react-native';

import { IconButton } from '@/components/button';
import { FloatingCard } from '@/components/card';
import { Icon } from '@/components/icon';
import { Spinner } from '@/components/states';
import { createThemedStyles, useColors, useSchemeName } from '@/theme/styles';
import { RADIUS, SIZE, SPACE, TYPOGRAPHY } from '@/theme/tokens';

const FIELD_HEIGHT = 48;
const MAX_TEXT_LENGTH = 200;

interface SearchFieldProps {
  text: string;
  isLoading: boolean;
  /** Replaces the search icon. */
  leading?: ReactNode;
  onChangeText(text: string): void;
  onSubmit(): void;
}

export function SearchField({ text, isLoading, leading, onChangeText, onSubmit }: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const schemeName = useSchemeName();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FloatingCard style={[styles.pill, isFocused && styles.focused]}>
      {leading ?? (
        <View style={styles.icon}>
          <Icon name="search" color="textSecondary" />
        </View>
      )}
      <TextInput
        role="searchbox"
        aria-label="Search places"
        placeholder="Search places"
        placeholderTextColor={colors.textSecondary}
        keyboardAppearance={schemeName}
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        maxLength={MAX_TEXT_LENGTH}
        maxFontSizeMultiplier={1.6}
        value={text}
        onChangeText={onChangeText}
        onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && onChangeText('')}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        onSubmitEditing={onSubmit}
        style={styles.input}
      />
      {isLoading && <Spinner label="Searching" />}
      {text !== '' && (
        <IconButton icon="x" label="Clear search" color="textSecondary" onPress={() => onChangeText('')} />
      )}
    </FloatingCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: 0,
    paddingHorizontal: SPACE[4],
    borderRadius: RADIUS.sheet,
  },
  focused: { outlineColor: colors.primary, outlineStyle: 'solid', outlineWidth: 2 },
  icon: { width: SIZE.touchTarget, alignItems: 'center' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: FIELD_HEIGHT,
    color: colors.textPrimary,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
    // The pill shows the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
