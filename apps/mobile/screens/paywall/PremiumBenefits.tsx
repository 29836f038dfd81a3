import type { ReactElement } from 'react';
import { AppLogo } from '@/components/AppLogo';
import { BenefitList } from '@/components/BenefitList';
import { HeroCard } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/domain/format';
import { useLibrary } from '@/hooks/useLibrary';

export function PremiumBenefits(): ReactElement {
  const { topics, questionSummaries, mockExams } = useLibrary();
  return (
    <HeroCard>
      <AppLogo size={44} />
      <Text role="heading" variant="title" color="onHero">
        Revise the whole syllabus
      </Text>
      <BenefitList
        benefits={[
          `All ${topics.length} topics, ${formatCount(questionSummaries.length, 'question')}`,
          `All ${mockExams.length} mock exams`,
          'Full study guide and flashcards',
          'No ads',
        ]}
      />
    </HeroCard>
  );
}
