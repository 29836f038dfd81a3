import type { ReactElement } from 'react';
import EyeIcon from 'react-native-heroicons/outline/EyeIcon';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { formatCount } from '@/domain/format';
import {
  chooseAdvice,
  countSceneLives,
  getCurrentSearch,
  getHiddenHazards,
  MAX_MISTAKES_PER_SCENE,
  revealHazards,
  showNextScene,
  tapScene,
  type HazardSpotRound,
} from '@/domain/games/hazardSpot';
import { useTranslate, type TranslateFunction } from '@/hooks/useTranslate';
import { Feedback, type FeedbackProps } from '../round/Feedback';
import type { BoardProps } from '../round/gameDefinition';
import { LifeRow } from '../round/LifeRow';
import { StatusStrip } from '../round/StatusStrip';
import { DescribedScene, getHazardPrompt } from './DescribedScene';
import { HazardChecklist } from './HazardChecklist';
import { ScenePicture } from './ScenePicture';

function getFeedback(round: HazardSpotRound, translate: TranslateFunction): FeedbackProps {
  const search = getCurrentSearch(round);
  const { explainedHazard, foundHazards, missedHazards, wrongTaps } = search;
  const hiddenCount = getHiddenHazards(search).length;
  if (explainedHazard) {
    const { label, explanation } = translate(explainedHazard);
    return foundHazards.includes(explainedHazard)
      ? { tone: 'success', title: `Found: ${label}`, text: explanation }
      : { tone: 'error', title: `Missed: ${label}`, text: explanation };
  }
  if (hiddenCount === 0) {
    return {
      tone: 'error',
      title: `You missed ${formatCount(missedHazards.length, 'hazard')}`,
      text: round.isDescribed ? undefined : 'Tap a red ring to see why it is unsafe.',
    };
  }
  if (wrongTaps.length > 0) {
    const lifeCount = countSceneLives(search);
    const text = `${lifeCount} ${lifeCount === 1 ? 'life' : 'lives'} left`;
    return { tone: 'error', title: 'No hazard there', text };
  }
  const action = round.isDescribed ? 'Work through' : 'Tap the';
  return { tone: 'primary', title: `${action} ${formatCount(hiddenCount, 'hazard')}` };
}

export function HazardSpotBoard({ round, updateRound }: BoardProps<HazardSpotRound>): ReactElement {
  const translate = useTranslate();
  const search = getCurrentSearch(round);
  const { scene, hazards, foundHazards } = search;
  const [nextHazard] = getHiddenHazards(search);
  const isSceneOver = !nextHazard;
  const prompt =
    round.isDescribed && nextHazard ? getHazardPrompt(translate(nextHazard)) : undefined;
  const isLastScene = round.searchIndex === round.searches.length - 1;

  const strip = (
    <StatusStrip
      gameId="hazardSpot"
      text={`${translate(scene).title} · ${foundHazards.length}/${hazards.length}`}
    >
      <LifeRow lifeCount={countSceneLives(search)} maxCount={MAX_MISTAKES_PER_SCENE} />
    </StatusStrip>
  );
  const footer = (
    <>
      <Feedback {...getFeedback(round, translate)} prompt={prompt} />
      {isSceneOver && (
        <Button
          title={isLastScene ? 'See results' : 'Next scene'}
          onPress={() => updateRound(showNextScene)}
        />
      )}
    </>
  );
  return (
    <Screen header={strip} footer={footer} contentKey={scene.id}>
      {round.isDescribed ? (
        <DescribedScene
          search={search}
          onChoose={(hazard) => updateRound((current) => chooseAdvice(current, hazard))}
        />
      ) : (
        <ScenePicture
          search={search}
          onTap={(point) => updateRound((current) => tapScene(current, point))}
        />
      )}
      {!isSceneOver && (
        <Button
          title="Give up and show the rest"
          icon={EyeIcon}
          variant="secondary"
          size="small"
          onPress={() => updateRound(revealHazards)}
        />
      )}
      <HazardChecklist search={search} />
    </Screen>
  );
}
