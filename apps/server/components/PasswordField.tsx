'use client';

import { EyeIcon, EyeSlashIcon } from '@heroicons/react/24/outline';
import { useState, type ReactElement } from 'react';
import { MIN_PASSWORD_LENGTH } from '@/auth/credentialRules';
import { Field } from './Field';

interface Props {
  label: string;
  isNew?: boolean;
  error?: string;
}

export function PasswordField({ label, isNew = false, error }: Props): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <Field
      name="password"
      label={label}
      type={isVisible ? 'text' : 'password'}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      minLength={isNew ? MIN_PASSWORD_LENGTH : undefined}
      hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters.` : undefined}
      error={error}
      trailingButton={
        <button
          type="button"
          className="link"
          aria-label="Show password"
          aria-pressed={isVisible}
          onClick={() => setIsVisible(!isVisible)}
        >
          {isVisible ? <EyeSlashIcon /> : <EyeIcon />}
        </button>
      }
    />
  );
}
