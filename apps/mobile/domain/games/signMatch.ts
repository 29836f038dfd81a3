import type { Sign } from '@hardhat-ready/content';
import { shuffleItems, type RandomFunction } from '../random';
import {
  addComboAnswer,
  NEW_ROUND,
  type ComboScoring,
  type BaseRound,
  type RoundSetup,
} from './round';
import { getItemAt } from '../collections';

const BOARD_COUNT = 3;
const PAIRS_PER_BOARD = 5;

export const SIGN_MATCH_SCORING: ComboScoring = { basePoints: 10, comboStep: 1, penalty: 10 };

/** A meaning in one group could fairly be paired with another sign in that group. */
const SIMILAR_SIGN_GROUPS = [
  ['sign-w002', 'pictogram-ghs01'], // explosive
  ['sign-w021', 'pictogram-ghs02', 'pictogram-ghs03'], // flammable, oxidising
  ['sign-w023', 'pictogram-ghs05'], // corrosive
  ['sign-w016', 'pictogram-ghs06', 'pictogram-ghs07', 'pictogram-ghs08'], // toxic, harmful
  ['sign-w001', 'pictogram-ghs07'], // exclamation mark
  ['sign-m016', 'sign-m017'], // mask, respirator
  ['sign-m013', 'sign-m019'], // face shield, welding mask
  ['sign-p004', 'sign-p024'], // no pedestrians, do not walk here
  ['sign-w015', 'sign-w020', 'sign-w035'], // overhead dangers
];

export interface SignBoard {
  signs: Sign[];
  /** The same signs, in the order of their meanings. */
  meanings: Sign[];
}

export interface SignMatchRound extends BaseRound {
  boards: SignBoard[];
  boardIndex: number;
  matchedSignIds: string[];
  missedSigns: Sign[];
  lastPair: { sign: Sign; meaningId: string } | null;
}

function areSignsSimilar(first: Sign, second: Sign): boolean {
  return SIMILAR_SIGN_GROUPS.some((ids) => ids.includes(first.id) && ids.includes(second.id));
}

function createBoard(candidates: readonly Sign[], random: RandomFunction): SignBoard {
  const signs: Sign[] = [];
  for (const candidate of shuffleItems(candidates, random)) {
    if (!signs.some((sign) => areSignsSimilar(sign, candidate))) signs.push(candidate);
    if (signs.length === PAIRS_PER_BOARD) break;
  }
  return { signs, meanings: shuffleItems(signs, random) };
}

export function createSignMatchRound(signs: Sign[], { random }: RoundSetup): SignMatchRound {
  const boards: SignBoard[] = [];
  while (boards.length < BOARD_COUNT) {
    const unusedSigns = signs.filter((sign) => !boards.some((board) => board.signs.includes(sign)));
    boards.push(createBoard(unusedSigns, random));
  }
  return {
    ...NEW_ROUND,
    boards,
    boardIndex: 0,
    matchedSignIds: [],
    missedSigns: [],
    lastPair: null,
  };
}

/** A sign in `missedSigns` is still matched but scores 0, so guessing gains no points. */
export function pairSign(round: SignMatchRound, sign: Sign, meaningId: string): SignMatchRound {
  if (round.matchedSignIds.includes(sign.id)) return round;
  const lastPair = { sign, meaningId };
  const wasMissed = round.missedSigns.includes(sign);
  if (sign.id !== meaningId) {
    return {
      ...round,
      lastPair,
      tally: addComboAnswer(round.tally, false, SIGN_MATCH_SCORING),
      missedSigns: wasMissed ? round.missedSigns : [...round.missedSigns, sign],
    };
  }
  const matchedSignIds = [...round.matchedSignIds, sign.id];
  const { signs } = getItemAt(round.boards, round.boardIndex);
  const isBoardClear = signs.every(({ id }) => matchedSignIds.includes(id));
  const isOver = isBoardClear && round.boardIndex === round.boards.length - 1;
  return {
    ...round,
    lastPair,
    matchedSignIds,
    isOver,
    boardIndex: isBoardClear && !isOver ? round.boardIndex + 1 : round.boardIndex,
    tally: wasMissed ? round.tally : addComboAnswer(round.tally, true, SIGN_MATCH_SCORING),
  };
}
