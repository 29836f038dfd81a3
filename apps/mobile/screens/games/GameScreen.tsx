import type { ReactElement } from 'react';
import type { GameId } from '@/domain/gameRun';
import type { ScreenProps } from '@/navigation/routes';
import {
  HAZARD_SPOT,
  QUICK_FIRE,
  RULE_FILL_IN,
  SIGN_MATCH,
  SORT_THE_PPE,
  TRUE_FALSE_SPRINT,
} from './gameDefinitions';
import { GameFlow } from './round/GameFlow';

/** Each has a key, so that a change of `gameId` never reuses another game's session. */
const GAME_FLOWS: Record<GameId, ReactElement> = {
  signMatch: <GameFlow key={SIGN_MATCH.id} game={SIGN_MATCH} />,
  trueFalseSprint: <GameFlow key={TRUE_FALSE_SPRINT.id} game={TRUE_FALSE_SPRINT} />,
  hazardSpot: <GameFlow key={HAZARD_SPOT.id} game={HAZARD_SPOT} />,
  sortThePpe: <GameFlow key={SORT_THE_PPE.id} game={SORT_THE_PPE} />,
  ruleFillIn: <GameFlow key={RULE_FILL_IN.id} game={RULE_FILL_IN} />,
  quickFire: <GameFlow key={QUICK_FIRE.id} game={QUICK_FIRE} />,
};

export function GameScreen({ route }: ScreenProps<'Game'>): ReactElement {
  return GAME_FLOWS[route.params.gameId];
}
