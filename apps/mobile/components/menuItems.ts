import BookmarkIcon from 'react-native-heroicons/outline/BookmarkIcon';
import Cog6ToothIcon from 'react-native-heroicons/outline/Cog6ToothIcon';
import ExclamationTriangleIcon from 'react-native-heroicons/outline/ExclamationTriangleIcon';
import FlagIcon from 'react-native-heroicons/outline/FlagIcon';
import GlobeAltIcon from 'react-native-heroicons/outline/GlobeAltIcon';
import HomeIcon from 'react-native-heroicons/outline/HomeIcon';
import IdentificationIcon from 'react-native-heroicons/outline/IdentificationIcon';
import PuzzlePieceIcon from 'react-native-heroicons/outline/PuzzlePieceIcon';
import RectangleStackIcon from 'react-native-heroicons/outline/RectangleStackIcon';

export const MENU_ITEMS = [
  { title: 'Home', icon: HomeIcon, routeName: 'Home' },
  { title: 'Flashcards', icon: RectangleStackIcon, routeName: 'Decks' },
  { title: 'Games', icon: PuzzlePieceIcon, routeName: 'Games' },
  { title: 'Highlights', icon: BookmarkIcon, routeName: 'Highlights' },
  { title: 'Flagged questions', icon: FlagIcon, routeName: 'FlaggedQuestions' },
  { title: 'Safety signs', icon: ExclamationTriangleIcon, routeName: 'SignLibrary' },
  { title: 'Test day', icon: IdentificationIcon, routeName: 'TestDay' },
  { title: 'Official sources', icon: GlobeAltIcon, routeName: 'OfficialSources' },
  { title: 'Settings', icon: Cog6ToothIcon, routeName: 'Settings' },
] as const;
