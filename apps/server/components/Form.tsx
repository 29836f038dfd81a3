'use client';

import { useEffect, useState, type ReactElement, type ReactNode, type SyntheticEvent } from 'react';

const RESUBMIT_DELAY_MS = 5_000;

/** A native form post, so it works before scripts load. Once they have, a double tap posts once. */
export function Form({ action, children }: { action: string; children: ReactNode }): ReactElement {
  const [isSubmitting, setIsSubmitting] = useState(false);

  // The page stays open if the user stops the request or the reply redirects to the app.
  useEffect(() => {
    if (!isSubmitting) return undefined;
    const timer = setTimeout(() => setIsSubmitting(false), RESUBMIT_DELAY_MS);
    return (): void => clearTimeout(timer);
  }, [isSubmitting]);

  function handleSubmit(event: SyntheticEvent): void {
    if (isSubmitting) event.preventDefault();
    setIsSubmitting(true);
  }

  return (
    <form method="post" action={action} onSubmit={handleSubmit} aria-busy={isSubmitting}>
      {children}
    </form>
  );
}
