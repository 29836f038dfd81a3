import { useState, type ReactElement } from 'react';
import { ScreenFrame } from '@/components/ui/Screen';
import { useServices } from '@/contexts/AppContext';
import type { BaseRound, RoundOptions } from '@/domain/games/round';
import { useIsPremium } from '@/hooks/useIsPremium';
import { useLibrary } from '@/hooks/useLibrary';
import { useTranslate } from '@/hooks/useTranslate';
import type { GameDefinition } from './gameDefinition';
import { HowToView } from './HowToView';
import { PauseView } from './PauseView';
import { RoundHeader } from './RoundHeader';
import { SummaryView } from './SummaryView';
import { useGameSession } from './useGameSession';

const DEFAULT_OPTIONS: RoundOptions = { isUntimed: false, isDescribed: false };

/** The lifecycle of every game: how-to, round, pause and summary. */
export function GameFlow<GameRound extends BaseRound>({
  game,
}: {
  game: GameDefinition<GameRound>;
}): ReactElement {
  const { content, random } = useServices();
  const library = useLibrary();
  const isPremium = useIsPremium();
  const translate = useTranslate();
  const { session, start, pause, resume, updateRound } = useGameSession(game);
  const [options, setOptions] = useState(DEFAULT_OPTIONS);

  function startRound(): void {
    start(game.createRound({ ...options, content, library, isPremium, random: random.getNumber }));
  }

  switch (session.phase) {
    case 'howTo':
      return (
        <HowToView
          gameId={game.id}
          options={options}
          onChangeOptions={setOptions}
          onStart={startRound}
        />
      );
    case 'playing':
      return (
        <ScreenFrame
          header={<RoundHeader gameId={game.id} tally={session.round.tally} onPause={pause} />}
        >
          <game.Board round={session.round} updateRound={updateRound} />
        </ScreenFrame>
      );
    case 'paused':
      return (
        <PauseView
          gameId={game.id}
          score={session.round.tally.score}
          onResume={resume}
          onRestart={startRound}
        />
      );
    case 'summary':
      return (
        <SummaryView
          result={session.result}
          tally={session.round.tally}
          misses={game.describeMisses(session.round, translate)}
          onPlayAgain={startRound}
        />
      );
  }
}
