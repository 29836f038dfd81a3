import { useEffect, useMemo, useState } from 'react';
import { useServices } from '@/contexts/AppContext';
import type { ContentLibrary } from '@/domain/contentLibrary';
import { generateSearchDocuments, type SearchSources } from '@/domain/searchDocuments';
import { SearchIndex } from '@/domain/searchIndex';
import { filterSigns } from '@/domain/signs';
import { useIsPremium } from '@/hooks/useIsPremium';
import { useLibrary } from '@/hooks/useLibrary';
import { useStoreState } from '@/hooks/useStoreState';

/** Keeps a library's latest index, complete or not, between visits to the screen. */
const indexCache = new WeakMap<ContentLibrary, { sources: SearchSources; index: SearchIndex }>();

function getSearchIndex(sources: SearchSources): SearchIndex {
  const cached = indexCache.get(sources.library);
  if (
    cached?.sources.getTranslations === sources.getTranslations &&
    cached.sources.isPremium === sources.isPremium
  ) {
    return cached.index;
  }
  const index = new SearchIndex(generateSearchDocuments(sources));
  indexCache.set(sources.library, { sources, index });
  return index;
}

/** Adds one slice for each timer callback. The returned function cancels the build. */
function buildInSlices(index: SearchIndex, onComplete: () => void): () => void {
  let timeoutId = setTimeout(function addSlice() {
    index.addNextSlice();
    if (index.isComplete) onComplete();
    else timeoutId = setTimeout(addSlice);
  });
  return () => clearTimeout(timeoutId);
}

/** Returns null while the index is being built. */
export function useSearchIndex(): SearchIndex | null {
  const { content } = useServices();
  const library = useLibrary();
  const isPremium = useIsPremium();
  const getTranslations = useStoreState('content', (state) => state.getTranslations);
  const index = useMemo(
    () =>
      getSearchIndex({
        library,
        isPremium,
        getTranslations,
        loadSigns: () => filterSigns(content.loadImages()),
      }),
    [content, library, isPremium, getTranslations],
  );
  const [completeIndex, setCompleteIndex] = useState<SearchIndex | null>(null);

  useEffect(() => buildInSlices(index, () => setCompleteIndex(index)), [index]);

  return completeIndex === index ? index : null;
}
