import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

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
