import { useCallback, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useTheme } from '@/contexts/ThemeContext';
import {
  answerQuestion,
  countLives,
  getQuestionPoints,
  getTimeLimitMs,
  hasNextQuestion,
  LIFE_COUNT,
  showNextQuestion,
  type QuickFireRound,
} from '@/domain/games/quickFire';
import { getItemAt } from '@/domain/collections';
import { getAnswerText } from '@/domain/questionText';
import { useTranslate } from '@/hooks/useTranslate';
import { Feedback } from '../round/Feedback';
import type { BoardProps } from '../round/gameDefinition';
import { LifeRow } from '../round/LifeRow';
import { StatusStrip } from '../round/StatusStrip';
import { TimerBar } from '../round/TimerBar';
import { usePromptAnnouncement } from '../round/usePromptAnnouncement';
import { QuickFireQuestion } from './QuickFireQuestion';

export function QuickFireBoard({ round, updateRound }: BoardProps<QuickFireRound>): ReactElement {
  const { colors } = useTheme();
  const translate = useTranslate();
  const { questions, questionIndex, remainingMs, mistake, shuffleSeed } = round;
  const question = getItemAt(questions, questionIndex);
  const translatedQuestion = translate(question);
  const { stem, explanation } = translatedQuestion;
  const chooseOption = useCallback(
    (optionIndex: number) => updateRound((current) => answerQuestion(current, optionIndex)),
    [updateRound],
  );
  usePromptAnnouncement(mistake ? null : stem, round.tally);

  const strip = (
    <StatusStrip gameId="quickFire" text={`Question ${questionIndex + 1} of ${questions.length}`}>
      <LifeRow lifeCount={countLives(round)} maxCount={LIFE_COUNT} />
    </StatusStrip>
  );
  const verdict = mistake?.chosenIndex === null ? 'Out of time' : 'Not quite';
  const footer = mistake && (
    <>
      <Feedback
        tone="error"
        title={`${verdict}. The answer is:`}
        answer={getAnswerText(translatedQuestion)}
        text={explanation}
      />
      <Button
        title={hasNextQuestion(round) ? 'Next question' : 'See results'}
        onPress={() => updateRound(showNextQuestion)}
      />
    </>
  );
  return (
    <Screen header={strip} footer={footer} contentKey={question.id}>
      {remainingMs !== null && !mistake && (
        <TimerBar
          remainingMs={remainingMs}
          durationMs={getTimeLimitMs(questionIndex)}
          color={colors.warningFill}
        />
      )}
      <QuickFireQuestion
        question={question}
        points={getQuestionPoints(questionIndex)}
        shuffleSeed={shuffleSeed}
        mistake={mistake}
        onChoose={chooseOption}
      />
    </Screen>
  );
}
