import { eq, or } from 'drizzle-orm';
import type { User } from '../features/accounts/fragments';
import { users } from '../features/accounts/schema';
import type { Scope } from '../platform/context';
import { OperatorError } from '../platform/operator-error';

export const PERSON = ['<person>', 'their email address or id'] as const;

/** The row of the person whom the operator named. A deleted one is still found by id. */
export async function findPerson({ db }: Scope, person: string): Promise<User> {
  const name = person.trim().toLowerCase();
  const [user] = await db
    .select()
    .from(users)
    .where(or(eq(users.email, name), eq(users.id, name)));
  if (!user) throw new OperatorError(`Nobody has signed in as ${name}.`);
  return user;
}

export async function findAccount(scope: Scope, person: string): Promise<User> {
  const user = await findPerson(scope, person);
  if (user.deletedAt) throw new OperatorError(`${user.id} has deleted their account.`);
  return user;
}
