import escapeHtml from 'escape-html';
import { renderDevPage } from './devPage';
import type { CaughtMail } from './mailCatcher';

function renderMail({ to, subject, text, link }: CaughtMail): string {
  return `<dl class="details">
      <div><dt>To</dt><dd>${escapeHtml(to)}</dd></div>
      <div><dt>Subject</dt><dd>${escapeHtml(subject)}</dd></div>
      <div><dt>Message</dt><dd class="caption" style="white-space: pre-line; font-weight: 400">${escapeHtml(text)}</dd></div>
    </dl>
    ${link ? `<a class="button" href="${escapeHtml(link)}">Open link</a>` : ''}`;
}

export function renderInbox(messages: CaughtMail[]): string {
  return renderDevPage({
    title: 'Mail',
    summary:
      messages.length > 0
        ? 'Newest first. None of it was delivered.'
        : 'No mail yet. Ask for a password reset, then reload.',
    contentHtml: messages.map(renderMail).join(''),
  });
}
