import type { ComponentType, ReactElement, ReactNode } from 'react';

interface Props {
  icon: ComponentType;
  tone: 'info' | 'success' | 'warning' | 'error';
  title: string;
  children: ReactNode;
}

export function Message({ icon: Icon, tone, title, children }: Props): ReactElement {
  return (
    <div className={`message tone-${tone}`}>
      <Icon />
      <h1>{title}</h1>
      <p>{children}</p>
    </div>
  );
}
