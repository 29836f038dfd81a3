import type { GuideChapter } from '@hardhat-ready/content';
import type { ReactElement } from 'react';
import { ContentPicture } from '@/components/ContentPicture';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { getReadingMinutes } from '@/domain/guide';
import { useLibrary } from '@/hooks/useLibrary';

export function ChapterIntro({ chapter }: { chapter: GuideChapter }): ReactElement {
  const chapters = useLibrary().getChapters(chapter.topicId);
  const chapterNumber = chapters.findIndex(({ id }) => id === chapter.id) + 1;
  return (
    <Column gap="lg">
      <Column gap="sm">
        <Text variant="captionStrong" color="textSecondary">
          {`Chapter ${chapterNumber} of ${chapters.length} · ${getReadingMinutes(chapter)}\u00A0min`}
        </Text>
        <Text role="heading" variant="title">
          {chapter.title}
        </Text>
        <Text variant="caption" color="textSecondary">
          Press and hold a sentence to highlight it.
        </Text>
      </Column>
      {chapter.imageRef && <ContentPicture imageRef={chapter.imageRef} />}
    </Column>
  );
}
