import { Hono } from 'hono';
import { EXPORT_FILE } from '@sticker-trade/core/my-data/export-file';
import { doneSchema } from '@sticker-trade/core/wire/fields';
import { deleteAccount } from '../../flows/delete-account';
import { download } from '../../platform/http/download';
import { repeatLastWrite, writeLast } from '../../platform/http/last-write';
import { callerOf, type Env } from '../../platform/http/request';
import { route } from '../../platform/http/route';
import { spendRate } from '../../platform/rates';
import { archiveOf } from './archive';

const access = 'signed-in';

export const myDataRoutes = new Hono<Env>()
  .get(
    '/me/export',
    route({ summary: 'All my data, as JSON files and photos', access, reply: EXPORT_FILE.type }),
    async (c) => {
      const caller = callerOf(c);
      await spendRate(caller, 'exports', caller.userId);
      return download(c, EXPORT_FILE, archiveOf(caller));
    },
  )
  .delete(
    '/me',
    repeatLastWrite,
    route({ summary: 'Delete my account, for good', access, reply: doneSchema }),
    async (c) => c.json(await writeLast(c, (caller) => deleteAccount(caller, caller.userId))),
  );

export type MyDataRoutes = typeof myDataRoutes;
