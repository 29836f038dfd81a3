import { LinkSlashIcon } from '@heroicons/react/24/outline';
import type { ReactElement } from 'react';
import { AppLink } from './AppLink';
import { Message } from './Message';
import { Page } from './Page';

interface Props {
  theme?: string;
  /** The label of the app's button that opens a new link. */
  appButtonLabel: string;
}

export function InvalidLinkPage({ theme, appButtonLabel }: Props): ReactElement {
  return (
    <Page theme={theme} actions={<AppLink />}>
      <Message icon={LinkSlashIcon} tone="warning" title="This link won’t open">
        Go back to the app and tap <strong>{appButtonLabel}</strong> to get a new one.
      </Message>
    </Page>
  );
}
