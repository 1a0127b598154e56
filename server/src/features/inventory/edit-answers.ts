import { and, eq, lte, sql } from 'drizzle-orm';
import type { EditResult } from '@sticker-trade/core/inventory/wire';
import { after, DAY, HOUR } from '@sticker-trade/core/limits/durations';
import type { Scope } from '../../platform/context';
import { arrayOf } from '../../platform/db/database';
import { every, type Handler } from '../../platform/jobs/outbox';
import { editAnswers } from './schema';

/** A repeat that comes later still changes nothing, unless its stamp lies in the future. */
const REMEMBERED_MS = 90 * DAY;

export async function earlierAnswers(
  scope: Scope,
  albumId: string,
  editIds: readonly string[],
): Promise<Map<string, EditResult>> {
  if (editIds.length === 0) return new Map();
  const { id, stickerId, outcome } = editAnswers;
  const rows = await scope.db
    .select({ id, stickerId, outcome })
    .from(editAnswers)
    .where(and(eq(editAnswers.albumId, albumId), sql`${id} = any(${arrayOf('text', editIds)})`));
  return new Map(rows.map((row) => [row.id, row]));
}

export async function rememberAnswers(
  scope: Scope,
  albumId: string,
  answers: ReadonlyMap<string, EditResult>,
): Promise<void> {
  if (answers.size === 0) return;
  const column = (name: keyof EditResult) =>
    arrayOf(
      'text',
      [...answers.values()].map((answer) => answer[name]),
    );
  await scope.db.execute(sql`
    insert into ${editAnswers} (album_id, created_at, id, sticker_id, outcome)
    select ${albumId}, ${scope.now.toISOString()}::timestamptz, answer.*
    from unnest(${column('id')}, ${column('stickerId')}, ${column('outcome')}) answer`);
}

export const sweepEditAnswers: Handler = every('sweep-edit-answers', HOUR, async ({ db, now }) => {
  await db.delete(editAnswers).where(lte(editAnswers.createdAt, after(now, -REMEMBERED_MS)));
});
