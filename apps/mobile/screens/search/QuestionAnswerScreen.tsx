import type { Question } from '@hardhat-ready/content';
import type { ReactElement } from 'react';
import BookOpenIcon from 'react-native-heroicons/outline/BookOpenIcon';
import { EnglishToggle } from '@/components/EnglishToggle';
import { FlagButton } from '@/components/question/FlagButton';
import { LockedAnswer } from '@/components/question/LockedAnswer';
import { QuestionCard } from '@/components/question/QuestionCard';
import { ReadAloudButton } from '@/components/ReadAloudButton';
import { RuleCitation } from '@/components/RuleCitation';
import { TopicBadge } from '@/components/TopicBadge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { isUnlocked } from '@/domain/entitlement';
import { getAnswerText } from '@/domain/questionText';
import { useIsPremium } from '@/hooks/useIsPremium';
import { useLibrary } from '@/hooks/useLibrary';
import { useOpenChapter } from '@/hooks/useOpenChapter';
import { useOpenTopic } from '@/hooks/useOpenTopic';
import { useTranslate } from '@/hooks/useTranslate';
import { useTranslatedItem } from '@/hooks/useTranslatedItem';
import type { ScreenProps } from '@/navigation/routes';

function UnlockedQuestion({ englishQuestion }: { englishQuestion: Question }): ReactElement {
  const library = useLibrary();
  const isPremium = useIsPremium();
  const openChapter = useOpenChapter();
  const openTopic = useOpenTopic();
  const { item: question, languageCode } = useTranslatedItem(englishQuestion);
  const chapter = useTranslate()(library.getChapter(question.chapterId));
  const spokenTexts = [question.stem, getAnswerText(question), question.explanation];
  const actions = (
    <>
      <EnglishToggle />
      <ReadAloudButton parts={spokenTexts.map((text) => ({ text, languageCode }))} />
      <FlagButton questionId={question.id} />
    </>
  );
  const footer = (
    <Button
      title="Practise this topic"
      onPress={() => openTopic(library.getTopic(question.topicId))}
    />
  );
  return (
    <Screen header={<Header title="Answer" actions={actions} />} footer={footer}>
      <TopicBadge topicId={question.topicId} />
      <QuestionCard question={question} shuffleSeed={question.id} chosenIndex={null} isRevealed />
      <Card>
        <Text>{question.explanation}</Text>
        <RuleCitation citation={question.ruleCitation} />
      </Card>
      <ListRow
        icon={BookOpenIcon}
        title="Read more"
        subtitle={chapter.title}
        isLocked={!isUnlocked(chapter, isPremium)}
        onPress={() => openChapter(chapter)}
      />
    </Screen>
  );
}

/** Premium can lapse while this screen is open, so it checks access itself. */
export function QuestionAnswerScreen({ route }: ScreenProps<'QuestionAnswer'>): ReactElement {
  const library = useLibrary();
  const isPremium = useIsPremium();
  const question = library.getQuestion(route.params.questionId);
  const topic = library.getTopic(question.topicId);
  if (isUnlocked(topic, isPremium)) return <UnlockedQuestion englishQuestion={question} />;
  return (
    <Screen header={<Header title="Answer" />}>
      <LockedAnswer topicId={topic.id} />
    </Screen>
  );
}
