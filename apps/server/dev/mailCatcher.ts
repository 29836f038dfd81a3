import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import escapeHtml from 'escape-html';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { renderDevPage } from './devPage';

export interface CaughtMail {
  to: string;
  subject: string;
  text: string;
  /** The first URL in `text`. */
  link: string | undefined;
}

export interface MailCatcher {
  smtpUrl: string;
  /** Newest first. */
  messages: CaughtMail[];
  stop(): Promise<void>;
}

/** Starts a loopback SMTP server that keeps each message in memory and delivers none. */
export async function startMailCatcher(): Promise<MailCatcher> {
  const messages: CaughtMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback): void {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const to = session.envelope.rcptTo.map(({ address }) => address).join(', ');
        messages.unshift({ to, subject, text, link: /https?:\/\/\S+/.exec(text)?.[0] });
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}

function renderMail({ to, subject, text, link }: CaughtMail): string {
  return `<dl class="details">
      <div><dt>To</dt><dd>${escapeHtml(to)}</dd></div>
      <div><dt>Subject</dt><dd>${escapeHtml(subject)}</dd></div>
      <div><dd class="caption" style="white-space: pre-line; font-weight: 400">${escapeHtml(text)}</dd></div>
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
