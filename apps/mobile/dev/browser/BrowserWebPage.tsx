import { useEffect, type ReactElement } from 'react';
import { Linking } from 'react-native';
import GlobeAltIcon from 'react-native-heroicons/outline/GlobeAltIcon';
import { EmptyState } from '@/components/ui/EmptyState';
import type { WebPageProps } from '@/services/DeviceWebPage';

/** The official sites refuse to load in a frame, so the preview offers a new tab. */
export function BrowserWebPage({ url, onLoad }: WebPageProps): ReactElement {
  useEffect(onLoad, [onLoad]);
  return (
    <EmptyState
      icon={GlobeAltIcon}
      title="A phone shows the page here"
      message={new URL(url).hostname}
      action={{ title: 'Open in a new tab', onPress: () => void Linking.openURL(url) }}
    />
  );
}
