import { bundledContent } from '@hardhat-ready/content/bundle';
import * as hazardSpot from '@/domain/games/hazardSpot';
import * as quickFire from '@/domain/games/quickFire';
import * as fillIn from '@/domain/games/ruleFillIn';
import * as signMatch from '@/domain/games/signMatch';
import * as ppe from '@/domain/games/sortThePpe';
import * as sprint from '@/domain/games/trueFalseSprint';
import { createSeededRandom, shuffleItems } from '@/domain/random';
import { filterSigns } from '@/domain/signs';
import { library } from '../support/device';

const games = bundledContent.loadGames();
export const signs = filterSigns(bundledContent.loadImages());

export function createSetup(seed = 'test', options = {}) {
  return { random: createSeededRandom(seed), isUntimed: false, isDescribed: false, ...options };
}

function pickItem(items, random) {
  return items[Math.floor(random() * items.length)];
}

export function getUnmatchedSigns(round) {
  return round.boards[round.boardIndex].signs.filter(
    ({ id }) => !round.matchedSignIds.includes(id),
  );
}

export function getHiddenHazards(round) {
  return hazardSpot.getHiddenHazards(hazardSpot.getCurrentSearch(round));
}

/** Each `playTurn` makes the correct move, or a random one when it is given `random`. */
export const PLAYERS = {
  signMatch: {
    createRound: (setup) => signMatch.createSignMatchRound(signs, setup),
    playTurn(round, random) {
      const unmatchedSigns = getUnmatchedSigns(round);
      const meaning = random ? pickItem(unmatchedSigns, random) : unmatchedSigns[0];
      return signMatch.pairSign(round, unmatchedSigns[0], meaning.id);
    },
  },
  trueFalseSprint: {
    createRound: (setup) => sprint.createSprintRound(games.statements, setup),
    playTurn(round, random) {
      if (round.isRevealed) return sprint.showNextStatement(round);
      const isTrue = random ? random() < 0.5 : round.statements[round.statementIndex].isTrue;
      return sprint.advanceSprintTimer(sprint.answerStatement(round, isTrue), random ? 400 : 3600);
    },
  },
  hazardSpot: {
    createRound: (setup) => hazardSpot.createHazardSpotRound(games, setup),
    playTurn(round, random) {
      const [hazard] = getHiddenHazards(round);
      if (!hazard) return hazardSpot.showNextScene(round);
      return hazardSpot.tapScene(round, random ? { x: random() * 360, y: random() * 420 } : hazard);
    },
  },
  describedHazardSpot: {
    createRound: (setup) => hazardSpot.createHazardSpotRound(games, setup),
    playTurn(round, random) {
      const [hazard] = getHiddenHazards(round);
      if (!hazard) return hazardSpot.showNextScene(round);
      const options = hazardSpot.getCurrentSearch(round).adviceOptions[hazard.id];
      return hazardSpot.chooseAdvice(round, random ? pickItem(options, random) : hazard);
    },
  },
  sortThePpe: {
    createRound: (setup) => ppe.createPpeRound(games, setup),
    playTurn(round, random) {
      const entry = round.kits[round.kitIndex].entries[round.sortedEntries.length];
      if (!entry) return ppe.showNextJob(round);
      return ppe.sortKitEntry(round, entry, random ? random() < 0.5 : entry.placement.isWorn);
    },
  },
  ruleFillIn: {
    createRound: (setup) => fillIn.createFillInRound(games.rules, setup),
    playTurn(round, random) {
      const tiles = random
        ? shuffleItems(round.puzzles[round.puzzleIndex].tileOrder, random)
        : [0, 1];
      return fillIn.showNextRule(checkTiles(round, tiles.slice(0, 2)));
    },
  },
  quickFire: {
    createRound: (setup) =>
      quickFire.createQuickFireRound(
        quickFire.selectShortQuestions(library, false, setup.random),
        setup,
      ),
    playTurn(round, random) {
      if (round.mistake) return quickFire.showNextQuestion(round);
      const { options, correctIndex } = round.questions[round.questionIndex];
      return quickFire.answerQuestion(
        round,
        random ? pickItem([...options.keys()], random) : correctIndex,
      );
    },
  },
};

export function checkTiles(round, tiles) {
  return fillIn.checkRule(
    tiles.reduce((next, tile, index) => fillIn.setBlank(next, index, tile), round),
  );
}

export function playTurns(name, turnCount, setup = createSetup(), random = undefined) {
  let round = PLAYERS[name].createRound(setup);
  for (let turn = 0; turn < turnCount && !round.isOver; turn++) {
    round = PLAYERS[name].playTurn(round, random);
  }
  return round;
}
