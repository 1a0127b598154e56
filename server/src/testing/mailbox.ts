import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export interface Mailbox {
  url: string;
  /** Every mail to the address, oldest first. */
  to: (address: string) => Email[];
  /** The sign-in code in the latest mail to the address. */
  codeFor: (address: string) => string;
  /** While true, the server answers every mail with a temporary failure. */
  refusing: boolean;
  close: () => Promise<void>;
}

/** A real SMTP server on loopback. With `tls` it offers STARTTLS on a self-signed certificate. */
export async function openMailbox({ tls = false } = {}): Promise<Mailbox> {
  const received: Email[] = [];
  const smtp = new SMTPServer({
    disabledCommands: tls ? ['AUTH'] : ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, _session, done) {
      void buffer(stream).then(async (raw) => {
        if (mailbox.refusing)
          return done(Object.assign(new Error('Try later'), { responseCode: 451 }));
        received.push(await PostalMime.parse(raw));
        done();
      });
    },
  });
  smtp.on('error', () => undefined);
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const mailbox: Mailbox = {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    to: (address) => received.filter((mail) => mail.to?.some((to) => to.address === address)),
    codeFor: (address) => /\d{6}/.exec(mailbox.to(address).at(-1)?.subject ?? '')?.[0] ?? '',
    refusing: false,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
  return mailbox;
}
