import { createTransport } from 'nodemailer';
import { encodeWord } from 'nodemailer/lib/mime-funcs';
import { SECOND } from '@sticker-trade/core/limits/durations';
import { isLoopbackName } from './http/addresses';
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

/** Mail programs decode `=?utf-8?q?...?=` in a subject, and nodemailer sends it on as it was typed. */
function asWritten(subject: string): string {
  return subject.includes('=?') ? encodeWord(subject, 'B', 52) : subject;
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
  const { hostname, password } = new URL(settings.SMTP_URL);
  const onThisMachine = isLoopbackName(hostname);
  const transport = createTransport({
    url: settings.SMTP_URL,
    // A relay on this machine signs its own certificate. A password never leaves it in the clear.
    tls: { rejectUnauthorized: !onThisMachine },
    requireTLS: password !== '' && !onThisMachine,
    connectionTimeout: 10 * SECOND,
    greetingTimeout: 10 * SECOND,
    socketTimeout: 20 * SECOND,
  });
  const from =
    settings.MAIL_FROM ?? `Sticker Trade <no-reply@${new URL(siteUrl(settings)).hostname}>`;
  return {
    delivery: 'mail',
    send: async ({ to, subject, ...mail }) => {
      await transport.sendMail({
        ...mail,
        subject: asWritten(subject),
        from,
        to: { name: '', address: to },
      });
    },
  };
}
