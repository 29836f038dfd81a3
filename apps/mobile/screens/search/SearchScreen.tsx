import { useDeferredValue, useState, type ReactElement } from 'react';
import { EnglishToggle } from '@/components/EnglishToggle';
import { Header } from '@/components/ui/Header';
import { ScreenFrame } from '@/components/ui/Screen';
import { SearchField } from './SearchField';
import { SearchResultList } from './SearchResultList';

export function SearchScreen(): ReactElement {
  const [query, setQuery] = useState('');
  // A keystroke renders only the field. The search runs afterwards, on the latest query.
  const deferredQuery = useDeferredValue(query.trim());
  const header = (
    <Header actions={<EnglishToggle />}>
      <SearchField query={query} onChange={setQuery} />
    </Header>
  );
  return (
    <ScreenFrame header={header}>
      <SearchResultList query={deferredQuery} onChangeQuery={setQuery} />
    </ScreenFrame>
  );
}
