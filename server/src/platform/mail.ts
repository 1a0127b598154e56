import { createTransport } from 'nodemailer';
import { SECOND } from '@sticker-trade/core/limits/durations';
import { siteUrl, type Settings } from './settings';

/** Mail is plain text, so that nothing a person typed can become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
  headers?: Record<string, string>;
}

export interface Mailer {
  delivery: 'mail' | 'terminal';
  send: (mail: Mail) => Promise<void>;
}

export function createMailer(settings: Settings): Mailer {
  if (settings.SMTP_URL === undefined) {
    return {
      delivery: 'terminal',
      send: ({ to, subject }) => {
        process.stdout.write(`For ${to}: ${subject.replace(/\p{Cc}/gu, ' ')}\n`);
        return Promise.resolve();
      },
    };
  }
  const transport = createTransport({
    url: settings.SMTP_URL,
    connectionTimeout: 10 * SECOND,
    greetingTimeout: 10 * SECOND,
    socketTimeout: 20 * SECOND,
  });
  const from =
    settings.MAIL_FROM ?? `Sticker Trade <no-reply@${new URL(siteUrl(settings)).hostname}>`;
  return {
    delivery: 'mail',
    send: async ({ to, ...mail }) => {
      await transport.sendMail({ ...mail, from, to: { name: '', address: to } });
    },
  };
}
