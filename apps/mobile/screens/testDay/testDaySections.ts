import CalendarDaysIcon from 'react-native-heroicons/outline/CalendarDaysIcon';
import CheckBadgeIcon from 'react-native-heroicons/outline/CheckBadgeIcon';
import ComputerDesktopIcon from 'react-native-heroicons/outline/ComputerDesktopIcon';
import IdentificationIcon from 'react-native-heroicons/outline/IdentificationIcon';
import ChatBubbleLeftRightIcon from 'react-native-heroicons/outline/ChatBubbleLeftRightIcon';
import type { IconComponent } from '@/components/ui/Icon';

export interface TestDaySection {
  title: string;
  icon: IconComponent;
  points: { title: string; text: string }[];
}

/** docs/content.md gives the source of each fact. Fees and phone numbers change, so none is given. */
export const TEST_DAY_SECTIONS: TestDaySection[] = [
  {
    title: 'On the day',
    icon: IdentificationIcon,
    points: [
      {
        title: 'Bring photo ID',
        text: 'Take a signed passport or a UK photocard driving licence. It must be the original, in date, and in the name on your booking. If you have neither, check CITB’s ID list before the day. With no ID, you can’t sit the test.',
      },
      { title: 'Bring your booking', text: 'Take the email or letter that confirms it.' },
      { title: 'Be early', text: 'Get there at least 15 minutes before your test starts.' },
    ],
  },
  {
    title: 'The questions',
    icon: ComputerDesktopIcon,
    points: [
      {
        title: 'More than one style',
        text: 'This app asks you to pick one answer. The real test also has picture answers, and questions where you drag words or pictures into place. CITB’s online demo test lets you try them, and isn’t scored.',
      },
      {
        title: 'No separate case studies',
        text: 'CITB dropped that section in 2019. Safe behaviour is still tested in the other questions, so the case studies here are good practice.',
      },
    ],
  },
  {
    title: 'Help with reading or English',
    icon: ChatBubbleLeftRightIcon,
    points: [
      {
        title: 'A voice-over',
        text: 'Choose it when you book online. You hear the questions and answers in your language. The screen stays in English.',
      },
      {
        title: 'Operatives test languages',
        text: 'Bulgarian, Czech, English, French, German, Hungarian, Lithuanian, Polish, Portuguese, Punjabi, Romanian, Russian, Spanish and Welsh. There is also a British Sign Language video.',
      },
      {
        title: 'A reader or translator',
        text: 'Book through CITB’s Adjustments team, for a Pearson Professional Centre. You get your own room and extra time. A translator is for languages with no voice-over. The wait can be longer, so ask early.',
      },
    ],
  },
  {
    title: 'Booking',
    icon: CalendarDaysIcon,
    points: [
      {
        title: 'Pick the right test',
        text: 'There are three: Operatives, Specialist, and Managers and Professionals. The CSCS card finder says which you need.',
      },
      { title: 'Book with CITB', text: 'You can book and pay online or by phone.' },
    ],
  },
  {
    title: 'After you pass',
    icon: CheckBadgeIcon,
    points: [
      {
        title: 'Apply for your card',
        text: 'A pass is not a card. Apply to CSCS within two years. Most cards need a qualification too.',
      },
    ],
  },
];
