import type { Hazard } from '@hardhat-ready/content';
import type { ReactElement } from 'react';
import { AnswerOption } from '@/components/question/AnswerOption';
import { OPTION_LETTERS } from '@/components/question/QuestionCard';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { getHiddenHazards, type SceneSearch } from '@/domain/games/hazardSpot';
import { useTranslate } from '@/hooks/useTranslate';

export function getHazardPrompt({ label }: Hazard): string {
  return `You notice: ${label}. Which advice fits?`;
}

interface DescribedSceneProps {
  search: SceneSearch;
  onChoose(hazard: Hazard): void;
}

/** Hazard Spot with no picture. It names one hazard at a time. */
export function DescribedScene({ search, onChoose }: DescribedSceneProps): ReactElement {
  const translate = useTranslate();
  const [hazard] = getHiddenHazards(search);
  return (
    <Column>
      <Text color="textSecondary">{translate(search.scene).description}</Text>
      {hazard && (
        <>
          <Text role="heading" variant="question">
            {getHazardPrompt(translate(hazard))}
          </Text>
          <Column role="radiogroup" aria-label="Advice" gap="sm">
            {search.adviceOptions[hazard.id]?.map((option, index) => (
              <AnswerOption
                key={option.id}
                letter={OPTION_LETTERS.charAt(index)}
                text={translate(option).explanation}
                state="idle"
                isChosen={false}
                isDisabled={false}
                onPress={() => onChoose(option)}
              />
            ))}
          </Column>
        </>
      )}
    </Column>
  );
}
