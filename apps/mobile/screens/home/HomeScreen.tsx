import type { ReactElement } from 'react';
import BoltIcon from 'react-native-heroicons/solid/BoltIcon';
import FireIcon from 'react-native-heroicons/solid/FireIcon';
import TrophyIcon from 'react-native-heroicons/solid/TrophyIcon';
import { AppLogo } from '@/components/AppLogo';
import { ResumeMockRow } from '@/components/ResumeMockRow';
import { ResumePracticeRow } from '@/components/ResumePracticeRow';
import { TabHeader } from '@/components/TabHeader';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { StatTiles } from '@/components/ui/StatTiles';
import { APP_NAME } from '@/constants/messages';
import { formatNumber } from '@/domain/format';
import { useProgress } from '@/hooks/useProgress';
import { useStreakDays } from '@/hooks/useStreakDays';
import { AdBanner } from './AdBanner';
import { CountdownCard } from './CountdownCard';
import { EntitlementNotice } from './EntitlementNotice';
import { HomeTiles } from './HomeTiles';

export function HomeScreen(): ReactElement {
  const { totalXp, recentMockResults } = useProgress();
  const streakDays = useStreakDays();
  const latestMock = recentMockResults.at(-1);
  const latestScore = latestMock ? `${latestMock.score}/${latestMock.total}` : 'None';
  const header = (
    <TabHeader title={APP_NAME}>
      <AppLogo size={30} />
    </TabHeader>
  );
  return (
    <Screen header={header}>
      <EntitlementNotice />
      <ResumeMockRow />
      <CountdownCard />
      <StatTiles
        stats={[
          { icon: FireIcon, color: 'warningFill', value: String(streakDays), title: 'Day streak' },
          { icon: BoltIcon, color: 'primary', value: formatNumber(totalXp), title: 'Total XP' },
          { icon: TrophyIcon, color: 'success', value: latestScore, title: 'Latest mock' },
        ]}
      />
      <ResumePracticeRow />
      <SectionTitle>Revise</SectionTitle>
      <HomeTiles />
      <AdBanner />
    </Screen>
  );
}
