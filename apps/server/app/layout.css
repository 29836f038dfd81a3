* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    400 1rem/1.5 'Inter Variable',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1 {
  /* The limit keeps a long word on one line with enlarged text. */
  font-size: min(1.625rem, 13vw);
  font-weight: 700;
  line-height: 1.2;
  letter-spacing: -0.02em;
}

svg {
  flex: none;
  width: 1.25rem;
  height: 1.25rem;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.page {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
}

.page main,
.page main > form {
  display: flex;
  flex: 1;
  flex-direction: column;
}

.header,
.content,
.actions {
  padding-inline: max(20px, 50% - 210px);
}

.header {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 56px;
  border-bottom: 1px solid var(--border);
  background: var(--surface);
  font-size: min(1.125rem, 9vw);
  font-weight: 600;
}

.header img {
  border-radius: 8px;
}

.content {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 16px;
  padding-block: 16px;
}

.actions {
  display: grid;
  gap: 4px;
  padding-block: 12px max(12px, env(safe-area-inset-bottom));
  border-top: 1px solid var(--border);
  background: var(--surface);
}

.hero {
  display: grid;
  gap: 4px;
  padding: 16px 20px;
  border-radius: 12px;
  background: var(--hero-surface);
  color: var(--on-hero);
}
.hero p {
  text-wrap: balance;
  color: var(--on-hero-secondary);
  font-size: 0.875rem;
  line-height: 1.25rem;
}
.hero .eyebrow {
  color: var(--accent);
  font-weight: 600;
}

.message {
  display: grid;
  justify-items: center;
  gap: 12px;
  margin-block: auto;
  text-align: center;
}
.message p {
  text-wrap: balance;
  color: var(--text-secondary);
}
.message strong {
  color: var(--text);
  font-weight: 600;
}
.message .recipient {
  display: block;
  margin-bottom: 8px;
}
.message > svg {
  width: 96px;
  height: 96px;
  margin-bottom: 8px;
  padding: 24px;
  border-radius: 50%;
  background: var(--tone-surface);
  color: var(--tone);
}

.details {
  padding-inline: 16px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
}
.details > div {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0 12px;
  padding-block: 12px;
}
.details > div + div {
  border-top: 1px solid var(--border);
}
.details dt {
  color: var(--text-secondary);
}
.details dd {
  font-weight: 600;
}

.badge {
  padding: 2px 10px;
  border-radius: 999px;
  background: var(--tone-surface);
  color: var(--tone);
  font-size: 0.875rem;
}

.notice {
  display: flex;
  gap: 8px;
  padding: 12px;
  border-radius: 10px;
  background: var(--tone-surface);
  color: var(--tone);
  font-size: 0.875rem;
  font-weight: 600;
  line-height: 1.25rem;
}

.caption {
  color: var(--text-secondary);
  font-size: 0.875rem;
  line-height: 1.25rem;
}
