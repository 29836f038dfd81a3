import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';
import CheckCircleIcon from 'react-native-heroicons/solid/CheckCircleIcon';
import ExclamationCircleIcon from 'react-native-heroicons/solid/ExclamationCircleIcon';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useStores } from '@/contexts/AppContext';
import { ENGLISH_LANGUAGE_CODE } from '@/domain/settings';
import type { StudyLanguage } from '@/domain/studyLanguages';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useLibrary } from '@/hooks/useLibrary';
import { announceText } from '@/services/feedback';
import {
  FAILURE_MESSAGES,
  getActionTitle,
  getDownloadDetail,
  getDownloadTitle,
} from './downloadText';

const PROGRESS_COLORS = {
  downloading: 'primary',
  interrupted: 'textSecondary',
  failed: 'error',
} as const;

interface DownloadPanelProps {
  language: StudyLanguage;
  onDelete(): void;
}

export function DownloadPanel({ language, onDelete }: DownloadPanelProps): ReactElement {
  const { packs, settings } = useStores();
  const isCompact = useIsCompact();
  const bundledTopicCount = useLibrary().topics.filter((topic) => topic.isFree).length;
  const { code, name, download, isInstalled } = language;
  const actionTitle = getActionTitle(language);

  async function startDownload(): Promise<void> {
    const isEnglishSelected = settings.getState().settings.languageCode === ENGLISH_LANGUAGE_CODE;
    const completion = packs.getState().downloadLanguage(code);
    if (isEnglishSelected && !isInstalled) packs.getState().selectLanguage(code);
    await completion;
    const { downloads, installedVersions } = packs.getState();
    if (!downloads[code] && code in installedVersions)
      announceText(`${name} is ready to use offline`);
  }

  const actionButton = actionTitle && (
    <Button
      title={actionTitle}
      label={`${actionTitle} ${name}`}
      variant="secondary"
      size="small"
      onPress={() => void startDownload()}
    />
  );
  return (
    <Column gap="sm" style={styles.panel}>
      <Row gap="sm">
        {isInstalled && !download && !actionTitle && !isCompact && (
          <Icon icon={CheckCircleIcon} size={24} color="success" />
        )}
        <Column gap="none" isFlexible accessible>
          <Text variant="captionStrong">{getDownloadTitle(language, bundledTopicCount)}</Text>
          <Text variant="caption" color="textSecondary">
            {getDownloadDetail(language)}
          </Text>
        </Column>
        {!isCompact && actionButton}
        {download && (
          <IconButton
            icon={XMarkIcon}
            color="textSecondary"
            label={`Cancel ${name} download`}
            onPress={() => packs.getState().cancelDownload(code)}
          />
        )}
        {isInstalled && !download && (
          <IconButton
            icon={TrashIcon}
            color="textSecondary"
            label={`Delete ${name}`}
            onPress={onDelete}
          />
        )}
      </Row>
      {download && (download.percent > 0 || download.status === 'downloading') && (
        <ProgressBar fraction={download.percent / 100} color={PROGRESS_COLORS[download.status]} />
      )}
      {download?.status === 'failed' && (
        <Notice
          tone="error"
          icon={ExclamationCircleIcon}
          text={FAILURE_MESSAGES[download.failure]}
        />
      )}
      {isCompact && actionButton}
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: SPACING.md, paddingHorizontal: 14 },
});
