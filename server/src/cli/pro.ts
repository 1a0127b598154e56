import type { Command } from 'commander';
import { after, DAY } from '@sticker-trade/core/limits/durations';
import { lockUsers } from '../features/accounts/fragments';
import { entitlementOf, setProUntil } from '../features/billing/periods';
import type { Scope } from '../platform/context';
import { OperatorError } from '../platform/operator-error';
import { printOutcome, type Cli } from './cli';
import { findAccount, PERSON } from './person';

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
  const user = await findAccount(scope, name);
  await lockUsers(scope, [user.id]);
  await setProUntil(scope, { userId: user.id, source: 'operator', until });
  const { plan, proUntil } = await entitlementOf(scope, user.id);
  if (plan === 'free') return `${name} is on the free plan.`;
  return `${name} is PRO ${proUntil === null ? 'with no end' : `until ${proUntil}`}.`;
}

export function addProCommands(program: Command, cli: Cli): void {
  const run = (person: string, until: (now: Date) => Date): Promise<void> =>
    printOutcome(cli, (scope) => setGrant(scope, person, until(scope.now)));
  const pro = program.command('pro').description('give or take PRO without a store');
  pro
    .command('grant')
    .description('make someone PRO until the end of a day, replacing an earlier grant')
    .argument(...PERSON)
    .requiredOption('--until <day>', 'the last day, as YYYY-MM-DD in UTC')
    .action((person: string, { until }: { until: string }) =>
      run(person, (now) => endOfDay(until, now)),
    );
  pro
    .command('revoke')
    .description('end a grant now; what the person bought stays')
    .argument(...PERSON)
    .action((person: string) => run(person, (now) => now));
}
