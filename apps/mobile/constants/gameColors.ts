import type { GameId } from '@/domain/gameRun';

/** Fills for both themes. The `onHero` text colour has a contrast of 4.5:1 or more on each. */
export const GAME_COLORS: Record<GameId, string> = {
  signMatch: '#0066D6',
  trueFalseSprint: '#15773A',
  hazardSpot: '#C62828',
  sortThePpe: '#AD5C00',
  ruleFillIn: '#5654D4',
  quickFire: '#0A7599',
};

/** Artwork has the same colours in both themes, so what is drawn behind and over it does too. */
export const ARTWORK_COLORS = {
  backdrop: '#F1F4F8',
  foundHazard: '#15773A',
  missedHazard: '#C62828',
  markerOutline: '#FFFFFF',
  wrongTap: '#11181CCC',
};
