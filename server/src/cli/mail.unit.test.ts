import { expect, test } from 'vitest';
import { openMailbox } from '../testing/mailbox';
import { FROM_BUNDLE, runProcess } from '../testing/process';

test('mail test sends through a local relay with its own certificate, and quotes a refusal', async () => {
  const mailbox = await openMailbox({ tls: true });
  const send = () =>
    runProcess(
      ['mail', 'test', 'operator@example.test'],
      { SMTP_URL: mailbox.url, MAIL_FROM: 'club@example.test' },
      FROM_BUNDLE,
    );
  expect((await send()).status).toBe(0);
  expect(mailbox.to('operator@example.test')).toMatchObject([
    { from: { address: 'club@example.test' } },
  ]);
  mailbox.refusing = true;
  expect(await send()).toMatchObject({
    status: 1,
    error: expect.stringMatching(/^error: .*451 Try later\n$/),
  });
  await mailbox.close();
});
