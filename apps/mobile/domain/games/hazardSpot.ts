import type { GameContent, Hazard, Scene } from '@hardhat-ready/content';
import type { Point } from '../point';
import { shuffleItems, type RandomFunction } from '../random';
import {
  addCorrectAnswer,
  addWrongAnswer,
  NEW_ROUND,
  type BaseRound,
  type RoundSetup,
} from './round';
import { getItemAt } from '../collections';

const SCENES_PER_ROUND = 2;
const ADVICE_OPTION_COUNT = 3;
/** A tap this close to an earlier wrong tap is a repeat of it, in viewBox units. */
const REPEAT_TAP_DISTANCE = 16;
/** A tap this far outside a hazard's circle still counts, in viewBox units. */
const TAP_TOLERANCE = 8;

export const HAZARD_POINTS = 45;
export const WRONG_TAP_PENALTY = 25;
export const MAX_MISTAKES_PER_SCENE = 4;

/** The state of one scene in a round. */
export interface SceneSearch {
  scene: Scene;
  hazards: Hazard[];
  /** For a described round: by hazard id, the hazards whose explanations are the options. */
  adviceOptions: Record<string, Hazard[]>;
  foundHazards: Hazard[];
  missedHazards: Hazard[];
  /** In the scene's viewBox units. */
  wrongTaps: Point[];
  mistakeCount: number;
  /** The hazard whose explanation is displayed. */
  explainedHazard: Hazard | null;
}

export interface HazardSpotRound extends BaseRound {
  isDescribed: boolean;
  searches: SceneSearch[];
  searchIndex: number;
}

function createSearch(scene: Scene, allHazards: Hazard[], random: RandomFunction): SceneSearch {
  const hazards = allHazards.filter(({ sceneId }) => sceneId === scene.id);
  const optionEntries = hazards.map((hazard) => {
    const others = shuffleItems(hazards, random).filter((other) => other !== hazard);
    const options = [hazard, ...others].slice(0, ADVICE_OPTION_COUNT);
    return [hazard.id, shuffleItems(options, random)];
  });
  return {
    scene,
    hazards,
    adviceOptions: Object.fromEntries(optionEntries),
    foundHazards: [],
    missedHazards: [],
    wrongTaps: [],
    mistakeCount: 0,
    explainedHazard: null,
  };
}

export function createHazardSpotRound(
  { scenes, hazards }: Pick<GameContent, 'scenes' | 'hazards'>,
  { random, isDescribed }: RoundSetup,
): HazardSpotRound {
  const searches = shuffleItems(scenes, random)
    .slice(0, SCENES_PER_ROUND)
    .map((scene) => createSearch(scene, hazards, random));
  return { ...NEW_ROUND, isDescribed, searches, searchIndex: 0 };
}

export function getCurrentSearch(round: HazardSpotRound): SceneSearch {
  return getItemAt(round.searches, round.searchIndex);
}

export function getHiddenHazards({ hazards, foundHazards, missedHazards }: SceneSearch): Hazard[] {
  return hazards.filter((hazard) => ![...foundHazards, ...missedHazards].includes(hazard));
}

function updateSearch(round: HazardSpotRound, changes: Partial<SceneSearch>): HazardSpotRound {
  const searches = round.searches.map((search, index) =>
    index === round.searchIndex ? { ...search, ...changes } : search,
  );
  return { ...round, searches };
}

/** Ends the scene: its hidden hazards count as missed. */
export function revealHazards(round: HazardSpotRound): HazardSpotRound {
  const search = getCurrentSearch(round);
  const missedHazards = [...search.missedHazards, ...getHiddenHazards(search)];
  return updateSearch(round, { missedHazards, explainedHazard: null });
}

function addFoundHazard(round: HazardSpotRound, hazard: Hazard): HazardSpotRound {
  const foundHazards = [...getCurrentSearch(round).foundHazards, hazard];
  return {
    ...updateSearch(round, { foundHazards, explainedHazard: hazard }),
    tally: addCorrectAnswer(round.tally, HAZARD_POINTS),
  };
}

function addMistake(round: HazardSpotRound, changes: Partial<SceneSearch>): HazardSpotRound {
  const mistakeCount = getCurrentSearch(round).mistakeCount + 1;
  const nextRound = {
    ...updateSearch(round, { ...changes, mistakeCount }),
    tally: addWrongAnswer(round.tally, WRONG_TAP_PENALTY),
  };
  return mistakeCount === MAX_MISTAKES_PER_SCENE ? revealHazards(nextRound) : nextRound;
}

export function countSceneLives({ mistakeCount }: SceneSearch): number {
  return MAX_MISTAKES_PER_SCENE - mistakeCount;
}

function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** Negative inside the hazard's circle. */
function getEdgeDistance(hazard: Hazard, point: Point): number {
  return getDistance(hazard, point) - hazard.radius;
}

/** A tap on a found or revealed hazard shows its explanation again and costs nothing. */
export function tapScene(round: HazardSpotRound, point: Point): HazardSpotRound {
  const search = getCurrentSearch(round);
  const hiddenHazards = getHiddenHazards(search);
  const [hazard] = search.hazards
    .filter((candidate) => getEdgeDistance(candidate, point) <= TAP_TOLERANCE)
    .sort((first, second) => getEdgeDistance(first, point) - getEdgeDistance(second, point));
  if (hazard && hiddenHazards.includes(hazard)) return addFoundHazard(round, hazard);
  if (hazard) return updateSearch(round, { explainedHazard: hazard });
  const isRepeat = search.wrongTaps.some((tap) => getDistance(tap, point) < REPEAT_TAP_DISTANCE);
  if (isRepeat || hiddenHazards.length === 0) return round;
  return addMistake(round, { wrongTaps: [...search.wrongTaps, point], explainedHazard: null });
}

/** Answers the first hidden hazard of a described round with the explanation of `chosenHazard`. */
export function chooseAdvice(round: HazardSpotRound, chosenHazard: Hazard): HazardSpotRound {
  const search = getCurrentSearch(round);
  const [hazard] = getHiddenHazards(search);
  if (!hazard) return round;
  if (hazard === chosenHazard) return addFoundHazard(round, hazard);
  const missedHazards = [...search.missedHazards, hazard];
  return addMistake(round, { missedHazards, explainedHazard: hazard });
}

export function showNextScene(round: HazardSpotRound): HazardSpotRound {
  if (round.searchIndex === round.searches.length - 1) return { ...round, isOver: true };
  return { ...round, searchIndex: round.searchIndex + 1 };
}
