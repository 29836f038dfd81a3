import { MOCK_QUESTION_COUNT } from '@hardhat-ready/content';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import GlobeAltIcon from 'react-native-heroicons/outline/GlobeAltIcon';
import { TestDateRow } from '@/components/TestDateRow';
import { HeroCard } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { MOCK_DURATION_SEC, MOCK_PASS_MARK } from '@/domain/mockExam';
import type { ScreenProps } from '@/navigation/routes';
import { TestDayCard } from './TestDayCard';
import { TEST_DAY_SECTIONS } from './testDaySections';

const TEST_FIGURES = [
  { value: MOCK_QUESTION_COUNT, unit: 'questions' },
  { value: MOCK_DURATION_SEC / 60, unit: 'minutes' },
  { value: MOCK_PASS_MARK, unit: 'right to pass' },
];

export function TestDayScreen({ navigation }: ScreenProps<'TestDay'>): ReactElement {
  return (
    <Screen header={<Header title="Test day" />}>
      <HeroCard>
        <Text role="heading" variant="question" color="onHero">
          The CITB operatives test
        </Text>
        <Row style={styles.figures}>
          {TEST_FIGURES.map(({ value, unit }) => (
            <Column key={unit} accessible role="group" aria-label={`${value} ${unit}`} gap="none">
              <Text variant="title" color="accent">
                {value}
              </Text>
              <Text variant="caption" color="onHeroSecondary">
                {unit}
              </Text>
            </Column>
          ))}
        </Row>
      </HeroCard>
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
        These facts come from the CITB and CSCS websites, and can change. Hardhat Ready is
        independent of both.
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  figures: { flexWrap: 'wrap', justifyContent: 'space-between' },
});
