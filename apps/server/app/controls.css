.button,
.link {
  display: flex;
  align-items: center;
  justify-content: center;
  min-height: 48px;
  border: 0;
  background: none;
  color: var(--primary);
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button {
  min-height: 52px;
  padding: 8px 16px;
  border-radius: 10px;
  background: var(--primary);
  color: var(--on-primary);
}
.button.destructive {
  background: var(--error-surface);
  color: var(--error);
}
.button:active,
.link:active,
[aria-busy='true'] button.button {
  opacity: 0.7;
}

[aria-busy='true'] button.button::after {
  content: '';
  width: 1rem;
  height: 1rem;
  margin-left: 10px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
}

@media (prefers-reduced-motion: no-preference) {
  [aria-busy='true'] button.button::after {
    animation: spin 0.8s linear infinite;
  }
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}

.content > .link {
  align-self: start;
  margin-block: -12px;
  padding-block: 12px;
  text-align: start;
  font-size: 0.875rem;
}

.field {
  display: grid;
  gap: 6px;
}
.field label {
  font-size: 0.875rem;
  font-weight: 600;
  line-height: 1.25rem;
}
.field-control {
  position: relative;
}

.field input {
  width: 100%;
  min-height: 48px;
  padding: 8px 14px;
  border: 1px solid var(--input-border);
  border-radius: 10px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}

.field input:not(:last-child) {
  padding-right: 48px;
}
.field input:read-only {
  border-color: var(--border);
  background: none;
  color: var(--text-secondary);
  text-overflow: ellipsis;
}
.field input:focus-visible {
  outline-offset: -1px;
}
.field input[aria-invalid='true'] {
  border-color: var(--error);
  outline-color: var(--error);
}
.field .link {
  position: absolute;
  inset: 0 0 0 auto;
  width: 48px;
  padding: 0;
}

.field-error {
  display: flex;
  gap: 6px;
  color: var(--error);
  font-size: 0.875rem;
  line-height: 1.25rem;
}
