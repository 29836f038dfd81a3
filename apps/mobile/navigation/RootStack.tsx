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

/** `getComponent` defers the evaluation of a screen's modules until the screen is opened. */
export function RootStack(): ReactElement {
  const isOnboarded = useStoreState('settings', (state) => state.settings.hasCompletedOnboarding);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isOnboarded ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="PracticeSetup" getComponent={() => PracticeSetupScreen} />
          <Stack.Screen name="PracticeQuestion" getComponent={() => PracticeQuestionScreen} />
          <Stack.Screen name="PracticeResult" getComponent={() => PracticeResultScreen} />
          <Stack.Screen name="FlaggedQuestions" getComponent={() => FlaggedQuestionsScreen} />
          <Stack.Screen name="MockRun" getComponent={() => MockRunScreen} />
          <Stack.Screen name="MockResult" getComponent={() => MockResultScreen} />
          <Stack.Screen name="ReviewAnswers" getComponent={() => ReviewAnswersScreen} />
          <Stack.Screen name="Chapter" getComponent={() => ChapterScreen} />
          <Stack.Screen name="Highlights" getComponent={() => HighlightsScreen} />
          <Stack.Screen name="Decks" getComponent={() => DecksScreen} />
          <Stack.Screen
            name="Flashcards"
            getComponent={() => FlashcardsScreen}
            options={SWIPE_SCREEN_OPTIONS}
          />
          <Stack.Screen name="Games" getComponent={() => GamesScreen} />
          <Stack.Screen
            name="Game"
            getComponent={() => GameScreen}
            options={SWIPE_SCREEN_OPTIONS}
          />
          <Stack.Screen name="Search" getComponent={() => SearchScreen} />
          <Stack.Screen name="QuestionAnswer" getComponent={() => QuestionAnswerScreen} />
          <Stack.Screen name="SignLibrary" getComponent={() => SignLibraryScreen} />
          <Stack.Screen name="TestDay" getComponent={() => TestDayScreen} />
          <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
          <Stack.Screen name="Account" getComponent={() => AccountScreen} />
          <Stack.Screen name="About" getComponent={() => AboutScreen} />
          <Stack.Screen name="OfficialSources" getComponent={() => OfficialSourcesScreen} />
          <Stack.Screen name="WebPage" getComponent={() => WebPageScreen} />
          <Stack.Screen
            name="Paywall"
            getComponent={() => PaywallScreen}
            options={{ animation: 'slide_from_bottom' }}
          />
        </>
      ) : (
        <Stack.Screen name="Onboarding" getComponent={() => OnboardingScreen} />
      )}
      <Stack.Screen name="StudyLanguage" getComponent={() => StudyLanguageScreen} />
    </Stack.Navigator>
  );
}
