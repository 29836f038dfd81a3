import { getCurrentStreakDays } from '@/domain/streak';
import { useProgress } from './useProgress';
import { useToday } from './useToday';

export function useStreakDays(): number {
  return getCurrentStreakDays(useProgress().streak, useToday());
}
