import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useStoreState } from '@/hooks/useStoreState';
import { AccountScreen } from '@/screens/account/AccountScreen';
import { DecksScreen } from '@/screens/flashcards/DecksScreen';
import { FlashcardsScreen } from '@/screens/flashcards/FlashcardsScreen';
import { GameScreen } from '@/screens/games/GameScreen';
import { GamesScreen } from '@/screens/games/GamesScreen';
import { ChapterScreen } from '@/screens/guide/ChapterScreen';
import { HighlightsScreen } from '@/screens/guide/HighlightsScreen';
import { StudyLanguageScreen } from '@/screens/language/StudyLanguageScreen';
import { MockResultScreen } from '@/screens/mock/MockResultScreen';
import { MockRunScreen } from '@/screens/mock/MockRunScreen';
import { OnboardingScreen } from '@/screens/onboarding/OnboardingScreen';
import { PaywallScreen } from '@/screens/paywall/PaywallScreen';
import { FlaggedQuestionsScreen } from '@/screens/practice/FlaggedQuestionsScreen';
import { PracticeQuestionScreen } from '@/screens/practice/PracticeQuestionScreen';
import { PracticeResultScreen } from '@/screens/practice/PracticeResultScreen';
import { PracticeSetupScreen } from '@/screens/practice/PracticeSetupScreen';
import { ReviewAnswersScreen } from '@/screens/review/ReviewAnswersScreen';
import { QuestionAnswerScreen } from '@/screens/search/QuestionAnswerScreen';
import { SearchScreen } from '@/screens/search/SearchScreen';
import { AboutScreen } from '@/screens/settings/AboutScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { SignLibraryScreen } from '@/screens/signs/SignLibraryScreen';
import { OfficialSourcesScreen } from '@/screens/sources/OfficialSourcesScreen';
import { WebPageScreen } from '@/screens/sources/WebPageScreen';
import { TestDayScreen } from '@/screens/testDay/TestDayScreen';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** The iOS back swipe would compete with these screens' own swipes. */
const SWIPE_SCREEN_OPTIONS = { gestureEnabled: false };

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
          <Stack.Screen name="Chapter" component={ChapterScreen} />
          <Stack.Screen name="Highlights" component={HighlightsScreen} />
          <Stack.Screen name="Decks" component={DecksScreen} />
          <Stack.Screen
            name="Flashcards"
            component={FlashcardsScreen}
            options={SWIPE_SCREEN_OPTIONS}
          />
          <Stack.Screen name="Games" component={GamesScreen} />
          <Stack.Screen name="Game" component={GameScreen} options={SWIPE_SCREEN_OPTIONS} />
          <Stack.Screen name="Search" component={SearchScreen} />
          <Stack.Screen name="QuestionAnswer" component={QuestionAnswerScreen} />
          <Stack.Screen name="SignLibrary" component={SignLibraryScreen} />
          <Stack.Screen name="TestDay" component={TestDayScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Account" component={AccountScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="OfficialSources" component={OfficialSourcesScreen} />
          <Stack.Screen name="WebPage" component={WebPageScreen} />
          <Stack.Screen
            name="Paywall"
            component={PaywallScreen}
            options={{ animation: 'slide_from_bottom' }}
          />
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
      <Stack.Screen name="StudyLanguage" component={StudyLanguageScreen} />
    </Stack.Navigator>
  );
}
