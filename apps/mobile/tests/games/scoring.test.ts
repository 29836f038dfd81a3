import * as hazardSpot from '@/domain/games/hazardSpot';
import * as quickFire from '@/domain/games/quickFire';
import * as fillIn from '@/domain/games/ruleFillIn';
import * as signMatch from '@/domain/games/signMatch';
import * as ppe from '@/domain/games/sortThePpe';
import * as sprint from '@/domain/games/trueFalseSprint';
import {
  checkTiles,
  createSetup,
  getHiddenHazards,
  getUnmatchedSigns,
  PLAYERS,
  playTurns,
  signs,
} from './players';

/** No scene has a hazard this close to its top edge. */
const WRONG_TAP_POINTS = [20, 60, 100, 140].map((x) => ({ x, y: 2 }));

function getRandomScores(name) {
  return Array.from({ length: 200 }, (_, index) => {
    const setup = createSetup(`seed-${index}`);
    return playTurns(name, Infinity, setup, setup.random).tally.score;
  });
}

test.each([
  ['signMatch', 540],
  ['trueFalseSprint', 500],
  // The default seed selects two scenes with 11 hazards in total.
  ['hazardSpot', 495],
  ['describedHazardSpot', 495],
  ['sortThePpe', 540],
  ['ruleFillIn', 540],
  ['quickFire', 540],
])('%s scores %i for a round with no mistake', (name, expectedScore) => {
  expect(playTurns(name, Infinity).tally.score).toBe(expectedScore);
});

describe.each(Object.keys(PLAYERS))('%s', (name) => {
  test('averages under 100 over 200 random rounds', () => {
    expect(getRandomScores(name).reduce((sum, score) => sum + score) / 200).toBeLessThan(100);
  });

  test('never scores below 0 over 200 random rounds', () => {
    expect(Math.min(...getRandomScores(name))).toBeGreaterThanOrEqual(0);
  });
});

describe('Sign Match', () => {
  function missFirstSign(round) {
    const [sign, otherSign] = getUnmatchedSigns(round);
    return signMatch.pairSign(round, sign, otherSign.id);
  }

  function getBoardSignIds(roundCount) {
    return Array.from({ length: roundCount }, (_, index) =>
      playTurns('signMatch', 0, createSetup(`seed-${index}`)).boards.map((board) =>
        board.signs.map(({ id }) => id),
      ),
    ).flat();
  }

  test('scores 10, 20, 30, 40 and 40 for five pairs in a row', () => {
    expect(playTurns('signMatch', 5).tally.score).toBe(140);
  });

  test('takes 10 points and the combo for a miss', () => {
    expect(missFirstSign(playTurns('signMatch', 2)).tally).toMatchObject({
      score: 20,
      comboLength: 0,
    });
  });

  test('scores nothing for a sign paired after a miss', () => {
    const round = PLAYERS.signMatch.playTurn(missFirstSign(playTurns('signMatch', 2)));
    expect(round.tally.score).toBe(20);
  });

  test.each([
    ['sign-w002', 'pictogram-ghs01'],
    ['sign-w021', 'pictogram-ghs02'],
    ['sign-w023', 'pictogram-ghs05'],
    ['sign-w016', 'pictogram-ghs06'],
    ['sign-m016', 'sign-m017'],
  ])('never puts %s and %s on one board', (firstId, secondId) => {
    const boards = getBoardSignIds(500);
    expect(boards.filter((ids) => ids.includes(firstId) && ids.includes(secondId))).toEqual([]);
  });

  test('uses every sign over 100 rounds', () => {
    expect(new Set(getBoardSignIds(100).flat()).size).toBe(signs.length);
  });
});

describe('True/False Sprint', () => {
  function answerWrongly(round) {
    return sprint.answerStatement(round, !round.statements[round.statementIndex].isTrue);
  }

  test('doubles the points after 3 right answers', () => {
    expect(playTurns('trueFalseSprint', 4).tally.score).toBe(50);
  });

  test('takes 20 points for a wrong answer', () => {
    expect(answerWrongly(playTurns('trueFalseSprint', 4)).tally.score).toBe(30);
  });

  test('stops the timer while a wrong answer is explained', () => {
    const round = answerWrongly(playTurns('trueFalseSprint', 0));
    expect(sprint.advanceSprintTimer(round, 5000).remainingMs).toBe(60_000);
  });

  test('ends an untimed round after 18 statements', () => {
    const round = playTurns('trueFalseSprint', Infinity, createSetup('test', { isUntimed: true }));
    expect(round.tally.correctCount).toBe(18);
  });
});

describe('Hazard Spot', () => {
  test('scores 45 once for a hazard tapped twice', () => {
    const round = playTurns('hazardSpot', 1);
    expect(hazardSpot.tapScene(round, round.searches[0].hazards[0]).tally.score).toBe(45);
  });

  test('counts a tap 6 units outside a hazard', () => {
    const scene = { id: 'scene' };
    const hazard = { id: 'hazard', sceneId: 'scene', x: 100, y: 100, radius: 30 };
    const round = hazardSpot.createHazardSpotRound(
      { scenes: [scene], hazards: [hazard] },
      createSetup(),
    );
    expect(hazardSpot.tapScene(round, { x: 136, y: 100 }).tally.score).toBe(45);
  });

  test('takes 25 points once for a wrong spot tapped twice', () => {
    const round = [WRONG_TAP_POINTS[0], WRONG_TAP_POINTS[0]].reduce(
      hazardSpot.tapScene,
      playTurns('hazardSpot', 2),
    );
    expect(round.tally.score).toBe(65);
  });

  test('reveals the hidden hazards after 4 wrong taps', () => {
    const round = WRONG_TAP_POINTS.reduce(hazardSpot.tapScene, playTurns('hazardSpot', 0));
    expect(getHiddenHazards(round)).toEqual([]);
  });

  test('scores nothing for a tap on a revealed hazard', () => {
    const round = hazardSpot.revealHazards(playTurns('hazardSpot', 0));
    expect(hazardSpot.tapScene(round, round.searches[0].hazards[0]).tally.score).toBe(0);
  });
});

describe('Sort the PPE', () => {
  test('takes 20 points for the wrong box', () => {
    const round = playTurns('sortThePpe', 4);
    const entry = round.kits[0].entries[4];
    expect(ppe.sortKitEntry(round, entry, !entry.placement.isWorn).tally.score).toBe(30);
  });

  test('scores an item once', () => {
    const round = playTurns('sortThePpe', 1);
    const [entry] = round.sortedEntries;
    expect(ppe.sortKitEntry(round, entry, entry.placement.isWorn).tally.score).toBe(10);
  });
});

describe('Rule Fill-in', () => {
  test('scores 30 and 60 for two rules in a row', () => {
    expect(playTurns('ruleFillIn', 2).tally.score).toBe(90);
  });

  test('takes 20 points for the right words in the wrong order', () => {
    expect(checkTiles(playTurns('ruleFillIn', 1), [1, 0]).tally.score).toBe(10);
  });

  test('fills blank 2 first when the text puts it first', () => {
    expect(fillIn.findNextBlank(playTurns('ruleFillIn', 0), '{2} before {1}')).toBe(1);
  });

  test('groups a blank with its punctuation', () => {
    expect(fillIn.splitRuleText('Use {1}.')).toEqual([
      [{ word: 'Use' }],
      [{ blankIndex: 0 }, { word: '.' }],
    ]);
  });
});

describe('Quick Fire', () => {
  test('scores 15, 18 and 21 for the first three questions', () => {
    expect(playTurns('quickFire', 3).tally.score).toBe(54);
  });

  test('allows 19 seconds for the fourth question', () => {
    expect(playTurns('quickFire', 3).remainingMs).toBe(19_000);
  });

  test('takes a life when the timer reaches 0', () => {
    const round = quickFire.advanceQuickFireTimer(playTurns('quickFire', 0), 22_000);
    expect(quickFire.countLives(round)).toBe(2);
  });

  test('asks a free user only about topics 1 to 3', () => {
    expect(playTurns('quickFire', 0).questions.filter(({ topicId }) => topicId > 3)).toEqual([]);
  });
});
