import { useState, type ReactElement, type ReactNode } from 'react';
import Bars3Icon from 'react-native-heroicons/outline/Bars3Icon';
import { MenuPanel } from './MenuPanel';
import { Header } from './ui/Header';
import { IconButton } from './ui/IconButton';

interface TabHeaderProps {
  title: string;
  /** Shown before the title. */
  children?: ReactNode;
}

export function TabHeader({ title, children }: TabHeaderProps): ReactElement {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const actions = (
    <>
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
