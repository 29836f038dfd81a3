import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/Card';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { selectNextChapter, type GuideProgress } from '@/domain/guide';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useIsPremium } from '@/hooks/useIsPremium';
import { useLibrary } from '@/hooks/useLibrary';
import { useOpenChapter } from '@/hooks/useOpenChapter';
import { useOpenPaywall } from '@/hooks/useOpenPaywall';
import { useTranslate } from '@/hooks/useTranslate';

/** Shows how much of the guide has been read, and opens the chapter to read next. */
export function ReadingCard({ progress }: { progress: GuideProgress }): ReactElement {
  const library = useLibrary();
  const translate = useTranslate();
  const isPremium = useIsPremium();
  const isCompact = useIsCompact();
  const openChapter = useOpenChapter();
  const openPaywall = useOpenPaywall();
  const chapters = library.chapterSummaries;
  const readCount = chapters.filter(({ id }) => progress.readChapterIds.includes(id)).length;
  const nextChapter = selectNextChapter(chapters, progress, isPremium);
  const isAllRead = readCount === chapters.length;
  const countText = `${readCount} of ${chapters.length} chapters read`;
  const finishedTitle = isAllRead
    ? 'You’ve read the whole guide'
    : 'You’ve read every free chapter';

  return (
    <HeroCard>
      <Row gap="lg">
        <Column gap="xs" isFlexible>
          <Text variant="caption" color="onHeroSecondary">
            {nextChapter && !isCompact ? library.getTopic(nextChapter.topicId).name : countText}
          </Text>
          <Text role="heading" variant="question" color="onHero">
            {nextChapter ? translate(library.getChapter(nextChapter.id)).title : finishedTitle}
          </Text>
        </Column>
        {!isCompact && (
          <ProgressRing
            label={countText}
            fraction={readCount / chapters.length}
            size={76}
            color="accent"
            trackColor="heroTrack"
          >
            <Text variant="heading" color="onHero" maxFontSizeMultiplier={1.2}>
              {readCount}
            </Text>
            <Text variant="small" color="onHeroSecondary" maxFontSizeMultiplier={1.2}>
              {`of ${chapters.length}`}
            </Text>
          </ProgressRing>
        )}
      </Row>
      {nextChapter && (
        <Button
          title={progress.lastChapterId ? 'Continue reading' : 'Start reading'}
          variant="accent"
          onPress={() => openChapter(nextChapter)}
        />
      )}
      {!nextChapter && !isAllRead && (
        <Button title="Unlock the full guide" variant="accent" onPress={() => openPaywall()} />
      )}
    </HeroCard>
  );
}
