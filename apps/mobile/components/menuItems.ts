import FlagIcon from 'react-native-heroicons/outline/FlagIcon';
import HomeIcon from 'react-native-heroicons/outline/HomeIcon';
import type { IconComponent } from './ui/Icon';

export interface MenuItem {
  title: string;
  icon: IconComponent;
  routeName: string;
}

export const MENU_ITEMS = [
  { title: 'Home', icon: HomeIcon, routeName: 'Home' },
  { title: 'Flagged questions', icon: FlagIcon, routeName: 'FlaggedQuestions' },
] as const satisfies readonly MenuItem[];
