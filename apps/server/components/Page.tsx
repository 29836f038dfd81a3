import Image from 'next/image';
import type { ReactElement, ReactNode } from 'react';
import { Form } from './Form';

interface Props {
  /** `light` or `dark`. Any other value follows the system theme. */
  theme?: string;
  /** Wraps the content and the actions in a form that posts to this URL. */
  formAction?: string;
  actions: ReactNode;
  children: ReactNode;
}

export function Page({ theme, formAction, actions, children }: Props): ReactElement {
  const body = (
    <>
      <div className="content">{children}</div>
      <div className="actions">{actions}</div>
    </>
  );
  return (
    <div className="page" data-theme={theme}>
      <header className="header">
        <Image src="/logo.svg" alt="" width={32} height={32} loading="eager" />
        Hardhat Ready
      </header>
      <main>{formAction ? <Form action={formAction}>{body}</Form> : body}</main>
    </div>
  );
}
