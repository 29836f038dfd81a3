import { createHazardSpotRound, type HazardSpotRound } from '@/domain/games/hazardSpot';
import {
  advanceQuickFireTimer,
  createQuickFireRound,
  selectShortQuestions,
  type QuickFireRound,
} from '@/domain/games/quickFire';
import { createFillInRound, fillRuleText, type FillInRound } from '@/domain/games/ruleFillIn';
import { createSignMatchRound, type SignMatchRound } from '@/domain/games/signMatch';
import { createPpeRound, type PpeRound } from '@/domain/games/sortThePpe';
import {
  advanceSprintTimer,
  createSprintRound,
  type SprintRound,
} from '@/domain/games/trueFalseSprint';
import { getAnswerText } from '@/domain/questionText';
import { filterSigns } from '@/domain/signs';
import { HazardSpotBoard } from './hazardSpot/HazardSpotBoard';
import { QuickFireBoard } from './quickFire/QuickFireBoard';
import type { GameDefinition } from './round/gameDefinition';
import { FillInBoard } from './ruleFillIn/FillInBoard';
import { SignMatchBoard } from './signMatch/SignMatchBoard';
import { getBoxTitle } from './sortThePpe/KitBox';
import { PpeBoard } from './sortThePpe/PpeBoard';
import { SprintBoard } from './trueFalseSprint/SprintBoard';

export const SIGN_MATCH: GameDefinition<SignMatchRound> = {
  id: 'signMatch',
  Board: SignMatchBoard,
  createRound(setup) {
    const signs = filterSigns(setup.content.loadImages());
    return createSignMatchRound(signs, setup);
  },
  describeMisses: (round, translate) =>
    round.missedSigns.map(translate).map(({ id, meaning, guidance }) => ({
      id,
      imageId: id,
      title: meaning,
      reason: guidance,
    })),
};

export const TRUE_FALSE_SPRINT: GameDefinition<SprintRound> = {
  id: 'trueFalseSprint',
  Board: SprintBoard,
  createRound: (setup) => createSprintRound(setup.content.loadGames().statements, setup),
  advanceTimer: advanceSprintTimer,
  describeMisses: (round, translate) =>
    round.missedStatements
      .map(translate)
      .map(({ id, statement, isTrue, reason, ruleCitation }) => ({
        id,
        title: statement,
        answer: isTrue ? 'True' : 'False',
        reason,
        ruleCitation,
      })),
};

export const HAZARD_SPOT: GameDefinition<HazardSpotRound> = {
  id: 'hazardSpot',
  Board: HazardSpotBoard,
  createRound: (setup) => createHazardSpotRound(setup.content.loadGames(), setup),
  describeMisses: (round, translate) =>
    round.searches.flatMap(({ scene, missedHazards }) =>
      missedHazards.map(translate).map(({ id, label, explanation, ruleCitation }) => ({
        id,
        title: `${translate(scene).title}: ${label}`,
        reason: explanation,
        ruleCitation,
      })),
    ),
};

export const SORT_THE_PPE: GameDefinition<PpeRound> = {
  id: 'sortThePpe',
  Board: PpeBoard,
  createRound: (setup) => createPpeRound(setup.content.loadGames(), setup),
  describeMisses: (round, translate) =>
    round.missedEntries.map(({ job, item, placement }) => ({
      id: placement.id,
      imageId: item.id,
      title: `${translate(job).title}: ${translate(item).name}`,
      answer: getBoxTitle(placement.isWorn),
      reason: translate(placement).reason,
      ruleCitation: job.ruleCitation,
    })),
};

export const RULE_FILL_IN: GameDefinition<FillInRound> = {
  id: 'ruleFillIn',
  Board: FillInBoard,
  createRound: (setup) => createFillInRound(setup.content.loadGames().rules, setup),
  describeMisses: (round, translate) =>
    round.missedRules.map(translate).map((rule) => ({
      id: rule.id,
      title: fillRuleText(rule, rule.answers),
      answer: rule.answers.join(', '),
      ruleCitation: rule.ruleCitation,
    })),
};

export const QUICK_FIRE: GameDefinition<QuickFireRound> = {
  id: 'quickFire',
  Board: QuickFireBoard,
  createRound: (setup) =>
    createQuickFireRound(selectShortQuestions(setup.library, setup.isPremium, setup.random), setup),
  advanceTimer: advanceQuickFireTimer,
  describeMisses: (round, translate) =>
    round.missedQuestions.map(translate).map((question) => ({
      id: question.id,
      title: question.stem,
      answer: getAnswerText(question),
      reason: question.explanation,
      ruleCitation: question.ruleCitation,
    })),
};
