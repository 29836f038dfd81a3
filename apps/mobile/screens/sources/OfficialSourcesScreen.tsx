import type { ReactElement } from 'react';
import GlobeAltIcon from 'react-native-heroicons/outline/GlobeAltIcon';
import ScaleIcon from 'react-native-heroicons/outline/ScaleIcon';
import { Header } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { ListScreen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Column } from '@/components/ui/Stack';
import { OFFICIAL_LINKS } from '@/constants/officialLinks';
import { useServices } from '@/contexts/AppContext';
import type { ScreenProps } from '@/navigation/routes';

export function OfficialSourcesScreen({
  navigation,
}: ScreenProps<'OfficialSources'>): ReactElement {
  const laws = useServices()
    .content.loadSources()
    .filter(({ kind }) => kind === 'law');
  const listHeader = (
    <Column>
      <SectionTitle>The test and your card</SectionTitle>
      {OFFICIAL_LINKS.map(({ title, publisher, url }) => (
        <ListRow
          key={url}
          icon={GlobeAltIcon}
          title={title}
          subtitle={publisher}
          onPress={() => navigation.navigate('WebPage', { title: publisher, url })}
        />
      ))}
      <SectionTitle>The law behind the answers</SectionTitle>
    </Column>
  );
  return (
    <ListScreen
      header={<Header title="Official sources" />}
      ListHeaderComponent={listHeader}
      data={laws}
      initialNumToRender={5}
      keyExtractor={({ title }) => title}
      renderItem={({ item: { title, url } }) => (
        <ListRow
          icon={ScaleIcon}
          title={title}
          onPress={() => navigation.navigate('WebPage', { title: 'Legislation', url })}
        />
      )}
    />
  );
}
