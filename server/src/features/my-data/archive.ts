import { makeZip } from 'client-zip';
import { eq } from 'drizzle-orm';
import type { Caller } from '../../platform/context';
import { media } from '../photos/schema';
import { messagesIn, offersIn, ownChats } from './chat-records';
import { photoFile } from './columns';
import { RECORDS } from './records';

type Entry = { name: string; lastModified?: Date } & (
  { input: string | Buffer } | { input: AsyncIterable<string> }
);

function jsonFile(name: string, content: object): Entry {
  return { name, input: `${JSON.stringify(content, null, 2)}\n` };
}

async function* jsonArray(items: AsyncIterable<object>): AsyncGenerator<string> {
  let separator = '';
  yield '[';
  for await (const item of items) {
    yield `${separator}\n  ${JSON.stringify(item)}`;
    separator = ',';
  }
  yield '\n]\n';
}

async function* entriesOf(caller: Caller): AsyncGenerator<Entry> {
  for (const [name, read] of Object.entries(RECORDS)) yield jsonFile(name, await read(caller));

  const chats = await ownChats(caller);
  yield jsonFile('chats.json', chats);
  for (const chat of chats) {
    yield { name: `chats/${chat.id}/messages.json`, input: jsonArray(messagesIn(caller, chat)) };
    yield jsonFile(`chats/${chat.id}/offers.json`, await offersIn(caller, chat));
  }

  const photos = await caller.db
    .select({ name: photoFile(media.id).mapWith(String), path: media.path, at: media.createdAt })
    .from(media)
    .where(eq(media.ownerId, caller.userId));
  for (const { name, path, at } of photos) {
    // One that was removed during a long download is no longer part of the person's data.
    const input = await caller.files.get(path);
    if (input) yield { name, input, lastModified: at };
  }
}

/**
 * A ZIP file of everything that is the caller's. Each part is read when the download reaches it, so
 * a slow one holds no connection to the database and only one photo in memory.
 */
export function archiveOf(caller: Caller): ReadableStream<Uint8Array> {
  return makeZip(entriesOf(caller));
}
