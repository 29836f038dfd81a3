import { expect, it } from 'vitest';
import { createContent, createGames } from '../testFactories';
import { checkHazardCircle, checkHazardOverlaps, checkHazardSpot } from './hazardSpot';
import { checkJobPlacements } from './sortThePpe';
import { checkFillInRule, checkStatements } from './wordGames';

const ruleCitation = 'HSE guidance';
const rule = {
  id: 'rf-1',
  topicId: 1,
  text: 'Keep {1} points of {2}.',
  answers: ['three', 'contact'],
  distractors: ['two', 'view'],
  ruleCitation,
};
const scene = { id: 'scene-1', title: 'Roof', description: 'A roof.', width: 360, height: 420 };
const hazard = {
  id: 'hz-1',
  sceneId: 'scene-1',
  x: 100,
  y: 100,
  radius: 30,
  label: 'Open edge',
  explanation: 'No rail.',
  ruleCitation,
};

function createPlacements(itemIds: string[], wornCount: number) {
  return itemIds.map((itemId, index) => ({
    id: `pp-${index}`,
    jobId: 'job-1',
    itemId,
    isWorn: index < wornCount,
    reason: 'Needed.',
  }));
}

it('reports statements that are not half true', () => {
  const statements = Array(200).fill({ isTrue: true });
  expect(checkStatements(createContent({ games: createGames({ statements }) }))).toMatchObject([
    { field: 'isTrue count' },
  ]);
});

it('accepts blanks in any order', () => {
  expect(checkFillInRule({ ...rule, text: '{2}: keep {1} points.' })).toEqual([]);
});

it('reports an answer without a blank', () => {
  expect(checkFillInRule({ ...rule, text: 'Keep {1} points.' })).toMatchObject([
    { itemId: 'rf-1', field: 'text' },
  ]);
});

it('reports a distractor that equals an answer', () => {
  expect(checkFillInRule({ ...rule, distractors: ['Three', 'view'] })).toMatchObject([
    { field: 'distractors' },
  ]);
});

it('reports a hit circle that crosses the edge of its scene', () => {
  expect(checkHazardCircle({ ...hazard, x: 340 }, scene)).toMatchObject([
    { itemId: 'hz-1', field: 'x' },
  ]);
});

it('reports a radius under 26', () => {
  expect(checkHazardCircle({ ...hazard, radius: 25 }, scene)).toMatchObject([{ field: 'radius' }]);
});

it('reports overlapping hit circles', () => {
  expect(checkHazardOverlaps([hazard, { ...hazard, id: 'hz-2', x: 159 }])).toMatchObject([
    { itemId: 'hz-2' },
  ]);
});

it('reports a hazard in an unknown scene', () => {
  const games = createGames({ hazards: [hazard] });
  expect(checkHazardSpot(createContent({ games }))).toContainEqual({
    itemId: 'hz-1',
    field: 'sceneId',
    message: 'Unknown sceneId "scene-1"',
  });
});

it('reports a job where every item is worn', () => {
  expect(checkJobPlacements('job-1', createPlacements([...'abcdef'], 6))).toMatchObject([
    { field: 'isWorn count' },
  ]);
});

it('reports an item placed twice in a job', () => {
  expect(checkJobPlacements('job-1', createPlacements([...'abcdea'], 3))).toMatchObject([
    { field: 'distinct itemId count' },
  ]);
});
