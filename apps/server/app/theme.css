/* The app's colour tokens. A page's `data-theme` overrides the system theme. */
:root {
  color-scheme: light dark;
  --background: light-dark(#f5f7fa, #151718);
  --surface: light-dark(#ffffff, #202427);
  --border: light-dark(#e0e3e8, #33393e);
  --input-border: light-dark(#828b95, #747d85);
  --text: light-dark(#11181c, #ecedee);
  --text-secondary: light-dark(#5b6570, #a3abb2);
  --primary: light-dark(#0066d6, #62acff);
  --on-primary: light-dark(#ffffff, #06182e);
  --primary-surface: light-dark(#e3f0ff, #152c47);
  --success: light-dark(#15773a, #5bd584);
  --success-surface: light-dark(#e4f6ea, #14301e);
  --error: light-dark(#c62828, #ff8a80);
  --error-surface: light-dark(#ffebee, #3b1b1b);
  --warning: light-dark(#8f5200, #ffc24d);
  --warning-surface: light-dark(#fff3d6, #382b0e);
  --hero-surface: light-dark(#0b2545, #12305a);
  --on-hero: #ffffff;
  --on-hero-secondary: #d3e1f3;
  --accent: #ffd21f;
}

:root:has([data-theme='light']) {
  color-scheme: light;
}
:root:has([data-theme='dark']) {
  color-scheme: dark;
}

.tone-info {
  --tone: var(--primary);
  --tone-surface: var(--primary-surface);
}
.tone-success {
  --tone: var(--success);
  --tone-surface: var(--success-surface);
}
.tone-warning {
  --tone: var(--warning);
  --tone-surface: var(--warning-surface);
}
.tone-error {
  --tone: var(--error);
  --tone-surface: var(--error-surface);
}
