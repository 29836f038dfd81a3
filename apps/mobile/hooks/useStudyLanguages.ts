import { useServices } from '@/contexts/AppContext';
import { listStudyLanguages, type StudyLanguage } from '@/domain/studyLanguages';
import { useStoreState } from './useStoreState';

/** Every study language except English, with its download state. */
export function useStudyLanguages(): StudyLanguage[] {
  const { content } = useServices();
  const inventory = useStoreState('packs', (state) => state);
  return listStudyLanguages(content.languages, inventory);
}
