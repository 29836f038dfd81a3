import { ExclamationCircleIcon } from '@heroicons/react/20/solid';
import type { InputHTMLAttributes, ReactElement, ReactNode } from 'react';

interface Props extends InputHTMLAttributes<HTMLInputElement> {
  name: string;
  label: string;
  hint?: string;
  error?: string;
  trailingButton?: ReactNode;
}

export function Field({
  name,
  label,
  hint,
  error,
  trailingButton,
  ...inputProps
}: Props): ReactElement {
  const descriptionId = `${name}-description`;
  return (
    <div className="field">
      <label htmlFor={name}>{label}</label>
      <div className="field-control">
        <input
          id={name}
          name={name}
          required
          autoCapitalize="none"
          autoCorrect="off"
          spellCheck={false}
          autoFocus={Boolean(error)}
          aria-invalid={Boolean(error)}
          aria-describedby={error || hint ? descriptionId : undefined}
          {...inputProps}
        />
        {trailingButton}
      </div>
      {error ? (
        <p id={descriptionId} className="field-error" role="alert">
          <ExclamationCircleIcon />
          {error}
        </p>
      ) : (
        hint && (
          <p id={descriptionId} className="caption">
            {hint}
          </p>
        )
      )}
    </div>
  );
}
