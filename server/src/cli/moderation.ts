import type { Command } from 'commander';
import { and, isNotNull, isNull } from 'drizzle-orm';
import { users } from '../features/accounts/schema';
import { refusedWords } from '../features/moderation/fragments';
import { ruleOnWords } from '../features/moderation/words';
import { hideListing, hideMessage, hideName, hideRatingComment } from '../flows/hide-content';
import { reinstate, suspend } from '../flows/suspend';
import { printOutcome, type Cli } from './cli';
import { findAccount, PERSON } from './person';
import { quote } from './quote';
import { personLine } from './report-text';
import { addReportCommands } from './reports';

const CONTENT = {
  message: { hide: hideMessage, does: "replace a message's text and photo with a notice" },
  listing: { hide: hideListing, does: 'remove a listing, its photo and its cards in chats' },
  rating: { hide: hideRatingComment, does: "remove a rating's comment, and keep its stars" },
};

function addHideCommands(program: Command, cli: Cli): void {
  const command = program.command('hide').description('take content down, for good');
  for (const [kind, { hide, does }] of Object.entries(CONTENT)) {
    command
      .command(kind)
      .description(does)
      .argument('<id>', `the ${kind}'s id, as "reports show" prints it`)
      .action((id: string) =>
        printOutcome(cli, async (scope) => {
          await hide(scope, id);
          return `Hidden: ${kind} ${id}.`;
        }),
      );
  }
  command
    .command('name')
    .description("replace someone's name with a neutral one")
    .argument(...PERSON)
    .action((person: string) =>
      printOutcome(cli, async (scope) => {
        const user = await findAccount(scope, person);
        return `${quote(user.displayName)} is now ${quote(await hideName(scope, user))}.`;
      }),
    );
}

const STANDING = {
  suspend: {
    change: suspend,
    does: 'sign someone out everywhere, hide them, close their chats and cancel their offers',
    done: 'is suspended',
  },
  reinstate: {
    change: reinstate,
    does: 'let someone sign in and be seen again',
    done: 'can sign in again',
  },
};

function addPeopleCommands(program: Command, cli: Cli): void {
  const command = program.command('people').description('suspend and reinstate people');
  for (const [name, { change, does, done }] of Object.entries(STANDING)) {
    command
      .command(name)
      .description(does)
      .argument(...PERSON)
      .action((person: string) =>
        printOutcome(cli, async (scope) => {
          const { id, displayName } = await findAccount(scope, person);
          await change(scope, id);
          return `${quote(displayName)} (${id}) ${done}.`;
        }),
      );
  }
  command
    .command('suspended')
    .description('list who is suspended')
    .action(() =>
      printOutcome(cli, async ({ db }) => {
        const people = await db
          .select()
          .from(users)
          .where(and(isNotNull(users.suspendedAt), isNull(users.deletedAt)))
          .orderBy(users.suspendedAt);
        return people.map(personLine).join('\n') || 'Nobody is suspended.';
      }),
    );
}

function addWordCommands(program: Command, cli: Cli): void {
  const command = program
    .command('words')
    .description('keep the list of words refused in names, prices and comments');
  command
    .command('list')
    .description('print the list')
    .action(() =>
      printOutcome(cli, async (scope) => (await refusedWords(scope)).sort().join('\n')),
    );
  for (const refused of [true, false]) {
    command
      .command(refused ? 'add' : 'remove')
      .description(`${refused ? 'refuse' : 'allow'} these from now on`)
      .argument(
        '<words...>',
        'words or "whole phrases"; a * at either end also matches longer words',
      )
      .action((typed: string[]) =>
        printOutcome(cli, async (scope) => {
          const words = await ruleOnWords(scope, typed, refused);
          return `${refused ? 'Refused' : 'Allowed'} from now on: ${words.join(', ')}.`;
        }),
      );
  }
}

export function addModerationCommands(program: Command, cli: Cli): void {
  addReportCommands(program, cli);
  addHideCommands(program, cli);
  addPeopleCommands(program, cli);
  addWordCommands(program, cli);
}
