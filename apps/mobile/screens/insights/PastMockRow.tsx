import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { getPassText, PassBadge } from '@/components/PassBadge';
import { ListRow } from '@/components/ui/ListRow';
import { formatDateWithYear } from '@/domain/format';
import type { MockResult } from '@/domain/history';
import { isPassingScore } from '@/domain/mockExam';

export function PastMockRow({
  result: { sequenceNumber, title, score, total, finishedAt },
}: {
  result: MockResult;
}): ReactElement {
  const navigation = useNavigation();
  const isPassed = isPassingScore(score);
  return (
    <ListRow
      title={`${score} out of ${total}`}
      subtitle={`${title} · ${formatDateWithYear(finishedAt)}`}
      status={getPassText(isPassed)}
      accessory={<PassBadge isPassed={isPassed} />}
      onPress={() => navigation.navigate('MockResult', { sequenceNumber })}
    />
  );
}
