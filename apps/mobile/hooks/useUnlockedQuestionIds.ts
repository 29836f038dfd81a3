import { isUnlocked } from '@/domain/entitlement';
import { useIsPremium } from './useIsPremium';
import { useLibrary } from './useLibrary';

/** Returns those of `questionIds` that the user can practise, in the same order. */
export function useUnlockedQuestionIds(questionIds: readonly string[]): string[] {
  const library = useLibrary();
  const isPremium = useIsPremium();
  return questionIds.filter(
    (id) =>
      library.hasQuestion(id) &&
      isUnlocked(library.getTopic(library.getQuestionSummary(id).topicId), isPremium),
  );
}
