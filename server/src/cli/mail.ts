import type { Command } from 'commander';
import * as v from 'valibot';
import { emailSchema } from '@sticker-trade/core/accounts/sign-in';
import { createMailer } from '../platform/mail';
import { OperatorError } from '../platform/operator-error';
import { readSettings } from '../platform/settings';
import type { Cli } from './cli';

export function addMailCommand(program: Command, cli: Cli): void {
  program
    .command('mail')
    .description('check the mail settings')
    .command('test')
    .description('send one mail with SMTP_URL and MAIL_FROM')
    .argument('<address>', 'where to send it')
    .action(async (address: string) => {
      const to = v.safeParse(emailSchema, address);
      if (!to.success) throw new OperatorError(`${address} is not an email address.`);
      const mailer = createMailer(readSettings(process.env));
      if (mailer.delivery !== 'mail') {
        throw new OperatorError(
          'SMTP_URL is not set. It looks like smtps://user:password@host:465',
        );
      }
      const text = 'The mail settings work: sign-in codes will arrive like this.\n';
      await mailer
        .send({ to: to.output, subject: 'Sticker Trade test mail', text })
        .catch((error: Error) => {
          throw new OperatorError(`The mail was not sent: ${error.message.replace(/\s+/g, ' ')}`);
        });
      cli.write(`The mail server accepted a mail to ${to.output}. Check that it arrives.\n`);
    });
}
