import { useEffect } from 'react';
import type { Tally } from '@/domain/games/round';
import { announceText } from '@/services/feedback';

/**
 * Announces `prompt` to screen readers, unless it is null. A right answer shows the next prompt
 * with no `Feedback`, so its verdict is announced here.
 */
export function usePromptAnnouncement(prompt: string | null, tally: Tally): void {
  const verdict = tally.comboLength > 0 ? 'Right. ' : '';
  useEffect(() => {
    if (prompt !== null) announceText(verdict + prompt);
  }, [verdict, prompt]);
}
