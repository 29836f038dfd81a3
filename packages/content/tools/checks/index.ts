import type { Content } from '../content';
import type { Fault } from '../faults';
import { checkFreeItems } from './access';
import { checkCueBias, checkLengthBias, checkPositionBias } from './answerBias';
import { checkCitationSources, checkNumberedProvisions } from './citations';
import { checkImageCounts, checkTopicCounts } from './counts';
import { checkNearDuplicates, checkRepeatedExplanations, checkRepeatedOptions } from './duplicates';
import { checkHazardSpot } from './hazardSpot';
import { checkLengths } from './lengths';
import { checkMockDifficulty, checkMockExamCount } from './mockExams';
import { checkArtwork, checkImageAndGameIds, checkPacks } from './references';
import { checkSortThePpe } from './sortThePpe';
import { checkTranslations } from './translations';
import { checkWhitespace } from './whitespace';
import { checkFillInRules, checkStatements } from './wordGames';

const RULE_CHECKS = [
  checkTopicCounts,
  checkImageCounts,
  checkPacks,
  checkImageAndGameIds,
  checkArtwork,
  checkFreeItems,
  checkMockExamCount,
  checkMockDifficulty,
  checkLengths,
  checkWhitespace,
  checkNearDuplicates,
  checkRepeatedExplanations,
  checkRepeatedOptions,
  checkPositionBias,
  checkLengthBias,
  checkCueBias,
  checkCitationSources,
  checkNumberedProvisions,
  checkStatements,
  checkFillInRules,
  checkHazardSpot,
  checkSortThePpe,
  checkTranslations,
];

/** `content` must have passed `checkSchemas`. */
export function checkRules(content: Content): Fault[] {
  return RULE_CHECKS.flatMap((check) => check(content));
}
