export const GAME_IDS = [
  'signMatch',
  'trueFalseSprint',
  'hazardSpot',
  'sortThePpe',
  'ruleFillIn',
  'quickFire',
] as const;

export type GameId = (typeof GAME_IDS)[number];

export interface GameRun {
  id: string;
  gameId: GameId;
  score: number;
  xpEarned: number;
  playedAt: number;
}
