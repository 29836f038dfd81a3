import { useState, type ReactElement } from 'react';
import ArrowDownTrayIcon from 'react-native-heroicons/outline/ArrowDownTrayIcon';
import BoltIcon from 'react-native-heroicons/solid/BoltIcon';
import CheckCircleIcon from 'react-native-heroicons/solid/CheckCircleIcon';
import TrophyIcon from 'react-native-heroicons/solid/TrophyIcon';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { StatTiles, type Stat } from '@/components/ui/StatTiles';
import { useServices } from '@/contexts/AppContext';
import { formatLongDate, formatNumber } from '@/domain/format';
import type { HistorySummary } from '@/domain/history';
import {
  MAX_PROGRESS_FILE_MEGABYTES,
  type ImportFailure,
  type ImportPreview,
} from '@/storage/progressFile';
import { previewImport } from '@/stores/progressTransfer';
import { ReplaceProgressSheet } from './ReplaceProgressSheet';

const FAILURE_MESSAGES: Record<ImportFailure | 'unreadable', string> = {
  tooLarge: `That file is over ${MAX_PROGRESS_FILE_MEGABYTES} MB, so it’s too large to import.`,
  wrongType:
    'That isn’t a Hardhat Ready progress file. Choose the file from Export progress, unchanged.',
  newerVersion: 'That file is from a newer version. Update the app and try again.',
  damaged: 'That file is damaged. Export it again from your old phone.',
  unreadable: 'We couldn’t open that file. Save it to this phone and try again.',
};

function getPreviewStats({ questionStats, mockCount, totalXp }: HistorySummary): Stat[] {
  const answerCount = Object.values(questionStats).reduce((sum, stat) => sum + stat.seen, 0);
  return [
    { icon: CheckCircleIcon, color: 'success', value: formatNumber(answerCount), title: 'Answers' },
    { icon: TrophyIcon, color: 'warningFill', value: formatNumber(mockCount), title: 'Mocks' },
    { icon: BoltIcon, color: 'primary', value: formatNumber(totalXp), title: 'XP' },
  ];
}

export function ImportProgressRow(): ReactElement {
  const { fileTransfer } = useServices();
  const [isBusy, setIsBusy] = useState(false);
  const [preview, setPreview] = useState<ImportPreview | null>(null);
  const [errorText, setErrorText] = useState<string | null>(null);

  async function chooseFile(): Promise<void> {
    if (isBusy) return;
    setIsBusy(true);
    setErrorText(null);
    const result = await fileTransfer
      .pickFile()
      .then((file) => file && previewImport(file))
      .catch(() => 'unreadable' as const);
    setIsBusy(false);
    if (typeof result !== 'string') return setPreview(result);
    setErrorText(`${FAILURE_MESSAGES[result]} Nothing was changed.`);
  }

  return (
    <>
      <ListRow
        icon={ArrowDownTrayIcon}
        title="Import progress"
        subtitle={isBusy ? 'Checking the file…' : 'Open a file from your old phone'}
        onPress={() => void chooseFile()}
      />
      {errorText && <Notice tone="error" text={errorText} />}
      {preview && (
        <ReplaceProgressSheet
          title="Import this progress?"
          message={`It was saved on ${formatLongDate(preview.exportedAt)}, and replaces all the progress on this phone. Premium isn’t in the file: use Restore purchases for that.`}
          confirmTitle="Replace my progress"
          successText="Progress imported"
          entries={preview.entries}
          onClose={() => setPreview(null)}
        >
          <StatTiles stats={getPreviewStats(preview.summary)} />
        </ReplaceProgressSheet>
      )}
    </>
  );
}
