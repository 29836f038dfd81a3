import type { BundledContent } from '@hardhat-ready/content';
import type { ComponentType } from 'react';
import type { ContentLibrary } from '@/domain/contentLibrary';
import type { GameId } from '@/domain/gameRun';
import type { RoundSetup } from '@/domain/games/round';
import type { TranslateFunction } from '@/hooks/useTranslate';

export interface GameSetup extends RoundSetup {
  content: BundledContent;
  library: ContentLibrary;
  isPremium: boolean;
}

export interface BoardProps<GameRound> {
  round: GameRound;
  updateRound(applyRule: (round: GameRound) => GameRound): void;
}

/** An entry in the summary's list of what was missed. */
export interface Miss {
  id: string;
  imageId?: string;
  title: string;
  answer?: string;
  reason?: string;
  ruleCitation?: string;
}

/** What a game supplies to the shared round lifecycle. */
export interface GameDefinition<GameRound> {
  id: GameId;
  Board: ComponentType<BoardProps<GameRound>>;
  createRound(setup: GameSetup): GameRound;
  /** Absent in a game with no timer. */
  advanceTimer?(round: GameRound, elapsedMs: number): GameRound;
  describeMisses(round: GameRound, translate: TranslateFunction): Miss[];
}
