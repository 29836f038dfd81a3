import { useServices, useStores } from '@/contexts/AppContext';
import type { AttemptSetup } from '@/domain/attempt';
import { assembleFreshMock } from '@/domain/freshMock';
import { useLibrary } from './useLibrary';

/** The returned function assembles a new mock on each call. */
export function useAssembleFreshMock(): () => AttemptSetup {
  const { random } = useServices();
  const { progress } = useStores();
  const { questionSummaries } = useLibrary();
  return () =>
    assembleFreshMock(questionSummaries, progress.getState().questionStats, random.getNumber);
}
