import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useStoreState } from '@/hooks/useStoreState';
import { MockResultScreen } from '@/screens/mock/MockResultScreen';
import { MockRunScreen } from '@/screens/mock/MockRunScreen';
import { OnboardingScreen } from '@/screens/onboarding/OnboardingScreen';
import { PaywallScreen } from '@/screens/paywall/PaywallScreen';
import { FlaggedQuestionsScreen } from '@/screens/practice/FlaggedQuestionsScreen';
import { PracticeQuestionScreen } from '@/screens/practice/PracticeQuestionScreen';
import { PracticeResultScreen } from '@/screens/practice/PracticeResultScreen';
import { PracticeSetupScreen } from '@/screens/practice/PracticeSetupScreen';
import { ReviewAnswersScreen } from '@/screens/review/ReviewAnswersScreen';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootStack(): ReactElement {
  const isOnboarded = useStoreState('settings', (state) => state.settings.hasCompletedOnboarding);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isOnboarded ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="PracticeSetup" component={PracticeSetupScreen} />
          <Stack.Screen name="PracticeQuestion" component={PracticeQuestionScreen} />
          <Stack.Screen name="PracticeResult" component={PracticeResultScreen} />
          <Stack.Screen name="FlaggedQuestions" component={FlaggedQuestionsScreen} />
          <Stack.Screen name="MockRun" component={MockRunScreen} />
          <Stack.Screen name="MockResult" component={MockResultScreen} />
          <Stack.Screen name="ReviewAnswers" component={ReviewAnswersScreen} />
          <Stack.Screen
            name="Paywall"
            component={PaywallScreen}
            options={{ animation: 'slide_from_bottom' }}
          />
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
    </Stack.Navigator>
  );
}
