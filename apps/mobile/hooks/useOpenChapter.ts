import type { ChapterSummary } from '@hardhat-ready/content';
import { useNavigation } from '@react-navigation/native';
import { isUnlocked } from '@/domain/entitlement';
import { useIsPremium } from './useIsPremium';
import { useOpenPaywall } from './useOpenPaywall';

/** The returned function opens `chapter` in the reader, through the Paywall when it is locked. */
export function useOpenChapter(): (chapter: ChapterSummary, highlightId?: string) => void {
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const openPaywall = useOpenPaywall();
  return (chapter, highlightId) => {
    const params = { chapterId: chapter.id, highlightId };
    if (isUnlocked(chapter, isPremium)) navigation.navigate('Chapter', params);
    else openPaywall({ name: 'Chapter', params });
  };
}
