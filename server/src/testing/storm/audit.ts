import type pg from 'pg';

// The database keeps its own record of every committed change, in the order the locks allowed,
// so that a rule broken for only a moment is still found afterwards.

export interface OfferRow {
  id: string;
  chat_id: string;
  from_user_id: string;
  to_user_id: string;
  give: string[];
  receive: string[];
  already_owned: string[];
  status: string;
}

interface Rows {
  offers: OfferRow;
  inventory_items: { album_id: string; sticker_id: string; copies: number };
  chat_members: { chat_id: string; user_id: string; slot: number | null };
  blocks: { blocker_id: string; blocked_id: string };
}

export interface Change<Row> {
  tx: string;
  before: Row | null;
  after: Row;
}

export type Audit = { [Table in keyof Rows]: Change<Rows[Table]>[] };

const TABLES = ['offers', 'inventory_items', 'chat_members', 'blocks'] as const;

export async function startAudit(admin: pg.Client): Promise<void> {
  await admin.query(`
    create table audit (id bigserial, source text, tx text, before jsonb, after jsonb);
    create function audit() returns trigger language plpgsql as $$ begin
      insert into audit (source, tx, before, after)
      values (tg_table_name, txid_current(), to_jsonb(old), to_jsonb(new));
      return null;
    end $$`);
  for (const table of TABLES) {
    await admin.query(
      `create trigger audit after insert or update on ${table} for each row execute function audit()`,
    );
  }
}

export async function readAudit(admin: pg.Client): Promise<Audit> {
  const { rows } = await admin.query<{ source: string }>('select * from audit order by id');
  const tables = TABLES.map((table) => [table, rows.filter(({ source }) => source === table)]);
  return Object.fromEntries(tables) as Audit;
}
