import type { ReactElement, ReactNode } from 'react';

interface Props {
  eyebrow?: string;
  title: string;
  children: ReactNode;
}

export function Hero({ eyebrow, title, children }: Props): ReactElement {
  return (
    <div className="hero">
      {eyebrow && <p className="eyebrow">{eyebrow}</p>}
      <h1>{title}</h1>
      <p>{children}</p>
    </div>
  );
}
