import { useEffect } from 'react';
import { announceText } from '@/services/feedback';

/** Announces `text` to screen readers on mount and when it changes, unless it is null. */
export function useAnnouncement(text: string | null): void {
  useEffect(() => {
    if (text !== null) announceText(text);
  }, [text]);
}
