import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import escapeHtml from 'escape-html';
import { SERVER_DIRECTORY } from './paths';

const STYLES = ['theme', 'layout', 'controls']
  .map((name) => readFileSync(path.join(SERVER_DIRECTORY, `app/${name}.css`), 'utf8'))
  .join('\n');

const FONT_PATH = createRequire(import.meta.url).resolve(
  '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2',
);
const FONT_FACE = `@font-face {
  font-family: 'Inter Variable';
  font-weight: 100 900;
  src: url(data:font/woff2;base64,${readFileSync(FONT_PATH, 'base64')});
}`;

interface DevPage {
  title: string;
  summary: string;
  theme?: string;
  /** The caller escapes the values in `contentHtml` and `actionsHtml`. */
  contentHtml: string;
  actionsHtml?: string;
}

/** Renders a stand-in's page with the server's styles. */
export function renderDevPage({
  title,
  summary,
  theme = '',
  contentHtml,
  actionsHtml,
}: DevPage): string {
  return `<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${escapeHtml(title)}</title>
    <link rel="icon" href="/logo.svg">
    <style>${FONT_FACE}${STYLES}</style>
  </head>
  <body class="page" data-theme="${escapeHtml(theme)}">
    <main>
      <div class="content">
        <div class="hero">
          <p class="eyebrow">Development only</p>
          <h1>${escapeHtml(title)}</h1>
          <p>${escapeHtml(summary)}</p>
        </div>
        ${contentHtml}
      </div>
      ${actionsHtml ?? ''}
    </main>
  </body>
</html>`;
}
