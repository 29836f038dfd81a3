import { useRef, type ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import MagnifyingGlassIcon from 'react-native-heroicons/outline/MagnifyingGlassIcon';
import XCircleIcon from 'react-native-heroicons/solid/XCircleIcon';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import {
  FIXED_AREA_FONT_SCALE,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
  TEXT_STYLES,
} from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

const MAX_QUERY_LENGTH = 80;

interface SearchFieldProps {
  query: string;
  onChange(query: string): void;
}

export function SearchField({ query, onChange }: SearchFieldProps): ReactElement {
  const { colors, name: themeName } = useTheme();
  const inputRef = useRef<TextInput>(null);

  function clearQuery(): void {
    onChange('');
    inputRef.current?.focus();
  }

  return (
    <Row gap="none" isFlexible style={[styles.field, { backgroundColor: colors.background }]}>
      <Icon icon={MagnifyingGlassIcon} size={20} color="textSecondary" />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label="Search questions, chapters and signs"
        placeholder="Search"
        placeholderTextColor={colors.textSecondary}
        value={query}
        onChangeText={onChange}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={FIXED_AREA_FONT_SCALE}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={themeName}
        style={[styles.input, { color: colors.text }]}
      />
      {query !== '' && (
        <IconButton
          icon={XCircleIcon}
          color="textSecondary"
          label="Clear search"
          onPress={clearQuery}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { marginVertical: SPACING.sm, paddingLeft: SPACING.md, borderRadius: RADIUS.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.sm,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
