import type { Tally } from '@/domain/games/round';
import { useAnnouncement } from '@/hooks/useAnnouncement';

/**
 * Announces `prompt` to screen readers, unless it is null. A right answer shows the next prompt
 * with no `Feedback`, so its verdict is announced here.
 */
export function usePromptAnnouncement(prompt: string | null, tally: Tally): void {
  const verdict = tally.comboLength > 0 ? 'Right. ' : '';
  useAnnouncement(prompt === null ? null : verdict + prompt);
}
