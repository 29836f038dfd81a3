import { useNavigation } from '@react-navigation/native';
import { Fragment, useCallback, useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import BookmarkIcon from 'react-native-heroicons/outline/BookmarkIcon';
import { EnglishToggle } from '@/components/EnglishToggle';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenFrame, useContentStyle } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SPACING } from '@/constants/theme';
import { useStores } from '@/contexts/AppContext';
import { useTheme } from '@/contexts/ThemeContext';
import { getSentences, type ParagraphRange } from '@/domain/guide';
import { getHighlightRanges, getOpeningRange } from '@/domain/highlights';
import { useLibrary } from '@/hooks/useLibrary';
import { useStoreState } from '@/hooks/useStoreState';
import { announceText, showToast } from '@/services/feedback';
import { ChapterEnd } from './ChapterEnd';
import { ChapterIntro } from './ChapterIntro';
import { ListenBar } from './ListenBar';
import { ReaderParagraph } from './ReaderParagraph';
import type { DisplayedChapter } from './useDisplayedChapter';
import { useListening } from './useListening';
import { useReaderScroll } from './useReaderScroll';

interface ChapterReaderProps extends DisplayedChapter {
  /** Opens the chapter at this highlight instead of at the saved position. */
  highlightId?: string;
}

export function ChapterReader({
  chapter,
  chapterText,
  highlightId,
}: ChapterReaderProps): ReactElement {
  const navigation = useNavigation();
  const { guide } = useStores();
  const { colors } = useTheme();
  const contentStyle = useContentStyle(true);
  const topic = useLibrary().getTopic(chapter.topicId);
  const highlights = useStoreState('highlights', (state) => state.highlights);
  const addHighlight = useStoreState('highlights', (state) => state.add);
  const { paragraphs, languageCode } = chapterText;

  const sentences = useMemo(
    () => getSentences(paragraphs, languageCode),
    [paragraphs, languageCode],
  );
  const highlightRanges = useMemo(
    () => getHighlightRanges(highlights, chapterText),
    [highlights, chapterText],
  );
  const listening = useListening(chapterText, sentences);
  const currentSentence = sentences[listening.sentenceIndex ?? -1];
  const [initialRange] = useState(() =>
    getOpeningRange(
      chapterText,
      highlights.find(({ id }) => id === highlightId),
      guide.getState().progress.paragraphIndexes[chapter.id] ?? 0,
    ),
  );
  const { layout, scrollRef, scrollProps, restorePosition } = useReaderScroll({
    chapterId: chapter.id,
    initialRange,
    currentRange: currentSentence,
  });

  const saveHighlight = useCallback(
    (range: ParagraphRange) => {
      if (addHighlight(chapterText, range)) announceText('Highlight saved');
      else showToast('error', 'Your highlights are full. Delete some to save more.');
    },
    [addHighlight, chapterText],
  );

  const actions = (
    <>
      <EnglishToggle />
      <IconButton
        icon={BookmarkIcon}
        label="Highlights"
        onPress={() => navigation.navigate('Highlights', undefined, { pop: true })}
      />
    </>
  );
  const footer = (
    <ListenBar
      listening={listening}
      languageCode={languageCode}
      sentenceCount={sentences.length}
      onHighlightSentence={() => currentSentence && saveHighlight(currentSentence)}
    />
  );
  return (
    <ScreenFrame header={<Header title={topic.name} actions={actions} />} footer={footer}>
      <ScrollView
        {...scrollProps}
        ref={scrollRef}
        testID="chapter-scroll"
        style={{ backgroundColor: colors.surface }}
        contentContainerStyle={[contentStyle, styles.content]}
      >
        <ChapterIntro chapter={chapter} />
        {paragraphs.map((text, paragraphIndex) => (
          <Fragment key={paragraphIndex}>
            {paragraphIndex === chapter.body.length && <SectionTitle>Key points</SectionTitle>}
            <ReaderParagraph
              paragraphIndex={paragraphIndex}
              text={text}
              languageCode={languageCode}
              isKeyPoint={paragraphIndex >= chapter.body.length}
              sentences={sentences}
              highlightRanges={highlightRanges[paragraphIndex] ?? []}
              spokenRange={
                currentSentence?.paragraphIndex === paragraphIndex ? currentSentence : null
              }
              layout={layout}
              onMeasure={restorePosition}
              onTapSentence={listening.selectSentence}
              onHighlight={saveHighlight}
            />
          </Fragment>
        ))}
        <ChapterEnd chapter={chapter} />
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
});
