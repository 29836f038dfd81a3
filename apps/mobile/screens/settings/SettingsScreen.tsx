import type { ReactElement } from 'react';
import GlobeAltIcon from 'react-native-heroicons/outline/GlobeAltIcon';
import InformationCircleIcon from 'react-native-heroicons/outline/InformationCircleIcon';
import { StudyLanguageRow } from '@/components/StudyLanguageRow';
import { TestDateRow } from '@/components/TestDateRow';
import { ThemeSelector } from '@/components/ThemeSelector';
import { Header } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import type { ScreenProps } from '@/navigation/routes';
import { AccountRows } from './AccountRows';
import { ExportProgressRow } from './ExportProgressRow';
import { ImportProgressRow } from './ImportProgressRow';
import { ReminderCard } from './ReminderCard';
import { ResetProgressRow } from './ResetProgressRow';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  return (
    <Screen header={<Header title="Settings" />}>
      <SectionTitle>Theme</SectionTitle>
      <ThemeSelector />
      <SectionTitle>Revision</SectionTitle>
      <StudyLanguageRow />
      <TestDateRow />
      <ReminderCard />
      <SectionTitle>Account</SectionTitle>
      <AccountRows />
      <SectionTitle>Your progress</SectionTitle>
      <ExportProgressRow />
      <ImportProgressRow />
      <ResetProgressRow />
      <SectionTitle>More</SectionTitle>
      <ListRow
        icon={GlobeAltIcon}
        title="Official sources"
        subtitle="HSE, CITB, CSCS and the law"
        onPress={() => navigation.navigate('OfficialSources')}
      />
      <ListRow
        icon={InformationCircleIcon}
        title="About"
        subtitle="Version, content and licences"
        onPress={() => navigation.navigate('About')}
      />
    </Screen>
  );
}
