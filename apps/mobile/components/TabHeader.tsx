import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import Bars3Icon from 'react-native-heroicons/outline/Bars3Icon';
import MagnifyingGlassIcon from 'react-native-heroicons/outline/MagnifyingGlassIcon';
import { MenuPanel } from './MenuPanel';
import { Header } from './ui/Header';
import { IconButton } from './ui/IconButton';

interface TabHeaderProps {
  title: string;
  /** Shown before the title. */
  children?: ReactNode;
  /** Shown before the search button. */
  action?: ReactNode;
}

export function TabHeader({ title, children, action }: TabHeaderProps): ReactElement {
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const actions = (
    <>
      {action}
      <IconButton
        icon={MagnifyingGlassIcon}
        label="Search"
        onPress={() => navigation.navigate('Search')}
      />
      <IconButton icon={Bars3Icon} label="Menu" onPress={() => setIsMenuOpen(true)} />
    </>
  );
  return (
    <>
      <Header title={title} exit="none" actions={actions}>
        {children}
      </Header>
      {isMenuOpen && <MenuPanel onClose={() => setIsMenuOpen(false)} />}
    </>
  );
}
