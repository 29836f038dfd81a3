import { memo, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import CheckCircleIcon from 'react-native-heroicons/solid/CheckCircleIcon';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACING, TEXT_STYLES, type Colors } from '@/constants/theme';
import { useServices } from '@/contexts/AppContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { ParagraphRange, Sentence } from '@/domain/guide';
import { splitSpans, type TextSpan } from '@/domain/textSpans';
import type { TextRange } from '@/domain/textRange';
import { useWindowMetrics } from '@/hooks/useWindowMetrics';
import { createParagraphGesture } from './paragraphGesture';
import type { ReaderLayout } from './ReaderLayout';

const MAX_FONT_SCALE = 2;
/** Set on a View, because on iOS a Text does not expose its accessibility actions. */
const ACCESSIBILITY_ACTIONS = [{ name: 'highlight', label: 'Highlight paragraph' }];

function getSpanStyle({ isHighlighted, isSpoken }: TextSpan, colors: Colors): TextStyle {
  return {
    ...(isSpoken && {
      backgroundColor: colors.primarySurface,
      textDecorationLine: 'underline',
      textDecorationColor: colors.primary,
    }),
    ...(isHighlighted && { backgroundColor: colors.highlight, color: colors.onHighlight }),
  };
}

interface ReaderParagraphProps {
  paragraphIndex: number;
  text: string;
  languageCode: string;
  isKeyPoint: boolean;
  /** All the chapter's sentences. */
  sentences: readonly Sentence[];
  highlightRanges: readonly TextRange[];
  spokenRange: TextRange | null;
  layout: ReaderLayout;
  onMeasure(): void;
  onTapSentence(sentence: Sentence): void;
  onHighlight(range: ParagraphRange): void;
}

/** One native text view, however many words it has. Touches are mapped to words by its lines. */
export const ReaderParagraph = memo(function ReaderParagraph({
  paragraphIndex,
  text,
  languageCode,
  isKeyPoint,
  sentences,
  highlightRanges,
  spokenRange,
  layout,
  onMeasure,
  onTapSentence,
  onHighlight,
}: ReaderParagraphProps): ReactElement {
  const { MeasuredText } = useServices();
  const { fontScale } = useWindowMetrics();
  const { colors } = useTheme();
  const [selection, setSelection] = useState<TextRange | null>(null);
  const gesture = useMemo(
    () =>
      createParagraphGesture({
        paragraphIndex,
        text,
        sentences,
        layout,
        onTapSentence,
        onChangeSelection: setSelection,
        onSelect: ({ start, end }) => onHighlight({ paragraphIndex, start, end }),
      }),
    [paragraphIndex, text, sentences, layout, onTapSentence, onHighlight],
  );
  const lineHeight = TEXT_STYLES.reader.lineHeight * Math.min(fontScale, MAX_FONT_SCALE);
  const shownHighlightRanges = selection ? [...highlightRanges, selection] : highlightRanges;

  return (
    <View
      style={styles.row}
      onLayout={({ nativeEvent }) => {
        layout.setParagraphTop(paragraphIndex, nativeEvent.layout.y);
        onMeasure();
      }}
    >
      {isKeyPoint && (
        <View style={[styles.bullet, { height: lineHeight }]}>
          <Icon icon={CheckCircleIcon} size={22} color="success" />
        </View>
      )}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          collapsable={false}
          accessible
          accessibilityLanguage={languageCode}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={() => onHighlight({ paragraphIndex, start: 0, end: text.length })}
          style={styles.text}
        >
          <MeasuredText
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[TEXT_STYLES.reader, { color: colors.text }]}
            onTextLayout={({ nativeEvent }) => {
              layout.setLines(paragraphIndex, nativeEvent.lines);
              onMeasure();
            }}
          >
            {splitSpans(text.length, shownHighlightRanges, spokenRange).map((span) => (
              <Text key={span.start} variant="reader" style={getSpanStyle(span, colors)}>
                {text.slice(span.start, span.end)}
              </Text>
            ))}
          </MeasuredText>
        </View>
      </GestureDetector>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  bullet: { justifyContent: 'center' },
  text: { flex: 1 },
});
