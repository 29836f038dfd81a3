import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { DeckId } from '@/domain/flashcards';
import type { GameId } from '@/domain/gameRun';

export type TabParamList = {
  Home: undefined;
  Practice: undefined;
  Mocks: undefined;
  Guide: undefined;
  Insights: undefined;
};

/** Routes that can be locked. The Paywall opens one of them after a purchase. */
type LockableParamList = {
  PracticeSetup: { topicId: number };
  QuestionAnswer: { questionId: string };
  Chapter: { chapterId: string; highlightId?: string };
};

export type LockableRoute = {
  [Name in keyof LockableParamList]: { name: Name; params: LockableParamList[Name] };
}[keyof LockableParamList];

export type RootStackParamList = LockableParamList & {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  PracticeQuestion: undefined;
  PracticeResult: { sequenceNumber: number };
  FlaggedQuestions: undefined;
  MockRun: undefined;
  MockResult: { sequenceNumber: number };
  ReviewAnswers: { sequenceNumber: number };
  Highlights: undefined;
  Decks: undefined;
  Flashcards: { deckId: DeckId; isLearningOnly: boolean };
  Games: undefined;
  Game: { gameId: GameId };
  Search: undefined;
  SignLibrary: undefined;
  TestDay: undefined;
  Settings: undefined;
  StudyLanguage: undefined;
  Account: undefined;
  About: undefined;
  OfficialSources: undefined;
  WebPage: { title: string; url: string };
  Paywall: { next?: LockableRoute } | undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation types `useNavigation` by declaration merging.
    interface RootParamList extends RootStackParamList {}
  }
}
