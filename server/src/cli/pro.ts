import type { Command } from 'commander';
import { eq, or } from 'drizzle-orm';
import { after, DAY } from '@sticker-trade/core/limits/durations';
import { lockUsers } from '../features/accounts/fragments';
import { users } from '../features/accounts/schema';
import { entitlementOf, setProUntil } from '../features/billing/periods';
import type { Scope } from '../platform/context';
import { transact } from '../platform/db/transact';
import { OperatorError } from '../platform/operator-error';
import type { Cli } from './cli';

function endOfDay(day: string, now: Date): Date {
  const start = new Date(`${day}T00:00:00Z`);
  if (Number.isNaN(start.getTime()) || start.toISOString().slice(0, 10) !== day) {
    throw new OperatorError(`"${day}" is not a day. Write it as YYYY-MM-DD, such as 2030-12-31.`);
  }
  const end = after(start, DAY - 1);
  if (end <= now) throw new OperatorError(`${day} has passed. To end PRO now, use "pro revoke".`);
  return end;
}

async function setGrant(scope: Scope, person: string, until: Date): Promise<string> {
  const name = person.trim().toLowerCase();
  const [user] = await scope.db
    .select()
    .from(users)
    .where(or(eq(users.email, name), eq(users.id, name)));
  if (!user || user.deletedAt) throw new OperatorError(`Nobody has signed in as ${name}.`);
  await lockUsers(scope, [user.id]);
  await setProUntil(scope, { userId: user.id, source: 'operator', until });
  const { plan, proUntil } = await entitlementOf(scope, user.id);
  if (plan === 'free') return `${name} is on the free plan.\n`;
  return `${name} is PRO ${proUntil === null ? 'with no end' : `until ${proUntil}`}.\n`;
}

export function addProCommands(program: Command, cli: Cli): void {
  const run = (person: string, until: (now: Date) => Date): Promise<void> =>
    cli.withContext(async (context) => {
      cli.write(await transact(context, (scope) => setGrant(scope, person, until(scope.now))));
    });
  const pro = program.command('pro').description('Give or take PRO without a store');
  pro
    .command('grant')
    .description('Make someone PRO until the end of a day, replacing an earlier grant')
    .argument('<person>', 'their email address or id')
    .requiredOption('--until <day>', 'the last day, as YYYY-MM-DD in UTC')
    .action((person: string, { until }: { until: string }) =>
      run(person, (now) => endOfDay(until, now)),
    );
  pro
    .command('revoke')
    .description('End a grant now. What the person bought stays')
    .argument('<person>', 'their email address or id')
    .action((person: string) => run(person, (now) => now));
}
