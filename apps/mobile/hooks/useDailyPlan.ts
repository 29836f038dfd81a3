import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useServices, useStores } from '@/contexts/AppContext';
import { countAnswered } from '@/domain/attempt';
import { getDailyGoal, getPlanScope, PLAN_TITLE, type DailyGoal } from '@/domain/dailyPlan';
import { selectPlanQuestions } from '@/domain/planSelection';
import { useIsPremium } from './useIsPremium';
import { useLibrary } from './useLibrary';
import { useProgress } from './useProgress';
import { useStartPractice } from './useStartPractice';
import { useStudyDay } from './useStudyDay';

export interface DailyPlan {
  goal: DailyGoal;
  /** Opens the rest of today's goal, or an extra set once the goal is met. */
  openPlan(): void;
}

/** The questions are selected by `openPlan`, so rendering never ranks the bank. */
export function useDailyPlan(): DailyPlan {
  const navigation = useNavigation();
  const { clock, random } = useServices();
  const { practice } = useStores();
  const library = useLibrary();
  const isPremium = useIsPremium();
  const startPractice = useStartPractice();
  const day = useStudyDay();
  const { questionStats } = useProgress();
  const goal = useMemo(() => getDailyGoal(day, questionStats), [day, questionStats]);

  function isPlanInProgress(): boolean {
    const attempt = practice.getState().session?.attempt;
    if (attempt?.title !== PLAN_TITLE || goal.remainingCount === 0) return false;
    return attempt.total - countAnswered(attempt) === goal.remainingCount;
  }

  function startPlan(): void {
    const questionIds = selectPlanQuestions({
      ...getPlanScope(goal, library.getUnlockedQuestions(isPremium)),
      questions: library.questionSummaries,
      stats: questionStats,
      now: clock.now(),
      random: random.getNumber,
    });
    startPractice({ title: PLAN_TITLE, questionIds });
  }

  function openPlan(): void {
    if (isPlanInProgress()) navigation.navigate('PracticeQuestion');
    else startPlan();
  }

  return { goal, openPlan };
}
