import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { buffer } from 'node:stream/consumers';
import { CsvError, parse, type Info } from 'csv-parse';
import { sql } from 'drizzle-orm';
import { SIZE_LIMITS } from '@sticker-trade/core/limits/limits';
import { entryOf, type Place, type ZoneEntry } from '@sticker-trade/core/zones/entry';
import { zoneIdOf } from '@sticker-trade/core/zones/names';
import { MAX_LABEL_LENGTH } from '@sticker-trade/core/zones/zone';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import { faultCode } from '../../platform/log';
import { OperatorError } from '../../platform/operator-error';
import { checkFile, refuseEncoding, refuseFaults } from '../../platform/operator-file';
import { zoneNames, zones } from './schema';
import { BATCH_SIZE, storeZones } from './store';
import { formatOf, type ZoneFormat } from './zone-rows';

export interface ZoneCounts {
  stored: number;
  known: number;
  skipped: number;
}
type Rows = AsyncIterable<{ record: string[]; info: Info }>;

const HEAD_BYTES = 64 * 1024;
const MAX_FAULTS = 50;

async function readFormat(file: string): Promise<ZoneFormat> {
  const head = await buffer(createReadStream(file, { end: HEAD_BYTES }));
  if (head.toString('latin1', 0, 4) === 'PK\x03\x04') {
    throw new OperatorError(
      'The file is a zip or a workbook. Unpack it, or save it as "CSV UTF-8".',
    );
  }
  if (head.includes(0)) refuseEncoding();
  const format = await formatOf(new TextDecoder().decode(head).split(/\r\n?|\n/, 30));
  if (format) return format;
  throw new OperatorError(
    'The file is neither a GeoNames country or postal-code file, nor a CSV with the header label,lat,lng.',
  );
}

async function* decode(chunks: AsyncIterable<Buffer>): AsyncGenerator<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  for await (const chunk of chunks) yield decoder.decode(chunk, { stream: true });
  yield decoder.decode();
}

function faultOf({ label, lat, lng }: Place): string | undefined {
  if (zoneIdOf(label) === '') return 'the label is empty';
  if (label.length > MAX_LABEL_LENGTH) return `the label is over ${MAX_LABEL_LENGTH} characters`;
  if (/[\p{Cc}\uFFFD]|Ã[\u0080-\u00BF]/u.test(label)) return 'the label is garbled';
  if (!(Math.abs(lat) <= 90)) return 'lat must be a number from -90 to 90';
  return Math.abs(lng) <= 180 ? undefined : 'lng must be a number from -180 to 180';
}

/** Memory holds one batch, whatever the size of the file. */
async function storeRows(db: Db, format: ZoneFormat, rows: Rows): Promise<ZoneCounts> {
  const faults: string[] = [];
  const batch = new Map<string, ZoneEntry>();
  let [places, stored, skipped] = [0, 0, 0];
  const flush = async (): Promise<void> => {
    stored += await storeZones(db, [...batch.values()], format.corrects);
    batch.clear();
  };
  for await (const { record, info } of rows) {
    if (record.every((cell) => cell.trim() === '')) continue;
    const place = format.read(record);
    const fault = typeof place === 'object' ? faultOf(place) : place;
    if (fault !== undefined) {
      if (faults.push(`Row ${info.lines}: ${fault}.`) === MAX_FAULTS) break;
    } else if (typeof place === 'object') {
      places += 1;
      const entry = entryOf(place);
      // A place may stand once for each of its postal codes.
      const same = batch.get(entry.id);
      if (same) same.keys.push(...entry.keys);
      else batch.set(entry.id, entry);
      if (places % BATCH_SIZE === 0) await flush();
    } else {
      skipped += 1;
    }
  }
  const more = faults.length === MAX_FAULTS ? ` Reading stopped after ${MAX_FAULTS}.` : '';
  if (faults.length > 0) refuseFaults(`The file has faults.${more}`, faults);
  if (places === 0) throw new OperatorError('The file has no places in it.');
  await flush();
  return { stored, known: places - stored, skipped };
}

/** Adds a file's zones, all or none. */
export async function importZones(context: Context, file: string): Promise<ZoneCounts> {
  await checkFile(file, SIZE_LIMITS.zoneFileBytes);
  const format = await readFormat(file);
  const parser = parse({
    delimiter: format.delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    quote: format.quoted,
    trim: format.quoted && format.delimiter !== '\t',
    from_line: format.linesToSkip + 1,
    max_record_size: HEAD_BYTES,
    relax_column_count: true,
    relax_quotes: true,
    info: true,
  });
  // The parser is destroyed with any error of the pipeline, which is how it reaches its reader.
  pipeline(createReadStream(file), decode, parser).catch(() => undefined);
  try {
    return await context.db.transaction(async (db) => {
      const counts = await storeRows(db, format, parser);
      await db.execute(sql`analyze ${zones}, ${zoneNames}`);
      return counts;
    });
  } catch (error) {
    if (faultCode(error) === 'ERR_ENCODING_INVALID_ENCODED_DATA') refuseEncoding();
    if (error instanceof CsvError) refuseFaults('The file has faults.', [error.message]);
    throw error;
  }
}
