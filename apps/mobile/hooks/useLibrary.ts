import type { ContentLibrary } from '@/domain/contentLibrary';
import { useStoreState } from './useStoreState';

export function useLibrary(): ContentLibrary {
  return useStoreState('content', (state) => state.library);
}
