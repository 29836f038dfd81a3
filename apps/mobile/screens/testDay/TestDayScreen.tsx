import type { ReactElement } from 'react';
import GlobeAltIcon from 'react-native-heroicons/outline/GlobeAltIcon';
import { TestDateRow } from '@/components/TestDateRow';
import { TestRulesCard } from '@/components/TestRulesCard';
import { Header } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { ScreenProps } from '@/navigation/routes';
import { TestDayCard } from './TestDayCard';
import { TEST_DAY_SECTIONS } from './testDaySections';

export function TestDayScreen({ navigation }: ScreenProps<'TestDay'>): ReactElement {
  return (
    <Screen header={<Header title="Test day" />}>
      <TestRulesCard title="The CITB operatives test" />
      <TestDateRow />
      {TEST_DAY_SECTIONS.map((section) => (
        <TestDayCard key={section.title} {...section} />
      ))}
      <ListRow
        icon={GlobeAltIcon}
        title="Official sources"
        subtitle="Booking and the demo test"
        onPress={() => navigation.navigate('OfficialSources')}
      />
      <Text variant="caption" color="textSecondary">
        These facts come from CITB, CSCS and test centres, and can change. Check them when you book.
        Hardhat Ready is independent of CITB and CSCS.
      </Text>
    </Screen>
  );
}
