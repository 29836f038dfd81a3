import { getGameXp } from '@/domain/xp';

test.each([
  [9, 0],
  [499, 49],
  [500, 50],
  [540, 50],
])('a game score of %i gives %i XP', (score, expectedXp) => {
  expect(getGameXp(score)).toBe(expectedXp);
});
