import { StackActions, useNavigation } from '@react-navigation/native';
import { useStores } from '@/contexts/AppContext';
import type { AttemptSetup } from '@/domain/attempt';

/** With `replace`, closing the practice skips the screen that started it. */
export function useStartPractice(): (setup: AttemptSetup, transition?: 'push' | 'replace') => void {
  const navigation = useNavigation();
  const { practice } = useStores();
  return (setup, transition = 'push') => {
    practice.getState().start(setup);
    // An earlier PracticeQuestion in the stack would show the new session too, so it is reused.
    const isInStack = navigation.getState()?.routes.some(({ name }) => name === 'PracticeQuestion');
    navigation.dispatch(StackActions[isInStack ? 'popTo' : transition]('PracticeQuestion'));
  };
}
