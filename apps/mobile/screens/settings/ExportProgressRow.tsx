import { useState, type ReactElement } from 'react';
import ArrowUpTrayIcon from 'react-native-heroicons/outline/ArrowUpTrayIcon';
import { ListRow } from '@/components/ui/ListRow';
import { useServices, useStores } from '@/contexts/AppContext';
import { useToday } from '@/hooks/useToday';
import { showToast } from '@/services/feedback';
import { exportProgress } from '@/stores/progressTransfer';

export function ExportProgressRow(): ReactElement {
  const { fileTransfer, clock } = useServices();
  const stores = useStores();
  const today = useToday();
  const [isBusy, setIsBusy] = useState(false);

  async function shareProgress(): Promise<void> {
    if (isBusy) return;
    setIsBusy(true);
    try {
      const text = await exportProgress(stores, clock.now());
      await fileTransfer.shareFile(`hardhat-ready-progress-${today}.json`, text);
    } catch {
      showToast('error', 'We couldn’t make the file. Free up space and try again.');
    }
    setIsBusy(false);
  }

  return (
    <ListRow
      icon={ArrowUpTrayIcon}
      title="Export progress"
      subtitle={isBusy ? 'Making your file…' : 'Save a file for a new phone'}
      onPress={() => void shareProgress()}
    />
  );
}
