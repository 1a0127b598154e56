import type { FiledReport, NewReport } from '@sticker-trade/core/moderation/report';
import { fileReport } from '../features/moderation/file-report';
import type { Caller } from '../platform/context';
import { block } from './block';

/** The evidence is copied first, since the block hides it. */
export async function report(caller: Caller, wanted: NewReport): Promise<FiledReport> {
  const { id, reported } = await fileReport(caller, wanted);
  if (wanted.block && !reported.deleted) await block(caller, reported.userId);
  return { id };
}
