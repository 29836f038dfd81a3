import type { ReactElement } from 'react';
import { BenefitList } from '@/components/BenefitList';
import { formatCount } from '@/domain/format';
import { useLibrary } from '@/hooks/useLibrary';

export function PremiumBenefits(): ReactElement {
  const { topics, questionSummaries, mockExams } = useLibrary();
  return (
    <BenefitList
      benefits={[
        `All ${topics.length} topics, ${formatCount(questionSummaries.length, 'question')}`,
        `All ${mockExams.length} mock exams`,
        'Full study guide and flashcards',
        'No ads',
      ]}
    />
  );
}
