import type { EpochMs, Id, Records, TableName } from '@fob/domain';
import type { Books, Stamp } from '@fob/office';
import { fromStored, type Stored, Wire } from '@fob/protocol';
import {
  type TArray,
  type TBoolean,
  type TObject,
  type TSchema,
  type TString,
  Type,
} from '@sinclair/typebox';
import { Value } from '@sinclair/typebox/value';
import { type RawBuilder, sql, type SqlBool } from 'kysely';
import { invalidField, Problem } from '../http/problem';

const DEFAULT_PAGE_ROWS = 500;
const MAX_PAGE_ROWS = 1000;

export const PAGE_QUERY = {
  cursor: Type.Optional(Type.String({ maxLength: 400, description: 'From the last page' })),
  limit: Type.Optional(
    Type.Integer({ minimum: 1, maximum: MAX_PAGE_ROWS, default: DEFAULT_PAGE_ROWS }),
  ),
};

export function PageOf<Item extends TSchema>(
  item: Item,
): TObject<{ items: TArray<Item>; cursor: TString; more: TBoolean }> {
  return Type.Object({ items: Type.Array(item), cursor: Type.String(), more: Type.Boolean() });
}

/** After this row, or after the whole version when the id is null. The token tells of a restore. */
type Position = [version: number, token: string, id: Id | null];

const PositionSchema = Type.Tuple([
  Type.Integer({ minimum: 0, maximum: Number.MAX_SAFE_INTEGER }),
  Type.String(),
  Wire.Nullable(Wire.AnyId),
]);

export function parseCursor(cursor: string): Position | undefined {
  try {
    const position: unknown = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    return Value.Check(PositionSchema, position) ? position : undefined;
  } catch {
    return undefined;
  }
}

function formatCursor(position: Position): string {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

/** Empty for a version so old that its token is no longer kept. */
async function tokenOf({ db, companyId }: Books, version: number): Promise<string> {
  const row = await db
    .selectFrom('versions')
    .select('token')
    .where('companyId', '=', companyId)
    .where('version', '=', version)
    .executeTakeFirst();
  return row?.token ?? '';
}

async function positionOf(books: Books, cursor: string, latest: number): Promise<Position> {
  const position = parseCursor(cursor);
  if (!position) throw invalidField('cursor', 'is not one that this server gave', { status: 400 });
  const [version, token] = position;
  if (version > latest || !['', token].includes(await tokenOf(books, version))) {
    throw new Problem(410, 'cursor_lost', 'The books were restored from a backup. Start again.', {
      field: 'cursor',
    });
  }
  return position;
}

export interface PageRequest {
  cursor?: string;
  limit?: number;
  where?: RawBuilder<SqlBool>[];
  /** The conditions pick out few rows, which are quicker to sort than the whole table is to walk. */
  narrow?: boolean;
}

export interface Page<Item> {
  items: Item[];
  cursor: string;
  more: boolean;
}

export type Changed<T extends TableName> = Records[T] & { changedAt: EpochMs };

/**
 * Rows in the order of their last change. Versions become visible in order, so the last page's
 * cursor later gives exactly what has changed since.
 */
export async function readPage<T extends TableName>(
  books: Books,
  table: T,
  { cursor, limit = DEFAULT_PAGE_ROWS, where = [], narrow }: PageRequest,
): Promise<Page<Changed<T>>> {
  const { db, companyId } = books;
  const head = await db
    .selectFrom('heads')
    .select(['version', 'token'])
    .where('companyId', '=', companyId)
    .executeTakeFirstOrThrow();
  const [after, , afterId] = cursor ? await positionOf(books, cursor, head.version) : [0, '', null];
  const version = narrow ? sql`"version" + 0` : sql`"version"`;
  const conditions = [
    sql`"companyId" = ${companyId}`,
    afterId === null
      ? sql`${version} > ${after}`
      : sql`(${version}, "id") > (${after}, ${afterId})`,
    ...where,
  ];
  const { rows } = await sql<Stored<T> & Stamp & { id: Id }>`
    select * from ${sql.id(table)} where ${sql.join(conditions, sql` and `)}
    order by ${version}, "id" limit ${limit + 1}`.execute(db);

  const last = rows.length > limit ? rows[limit - 1] : undefined;
  const end: Position = last
    ? [last.version, await tokenOf(books, last.version), last.id]
    : [head.version, head.token, null];
  return {
    items: rows
      .slice(0, limit)
      .map((row) => ({ ...fromStored(table, row), changedAt: row.changedAt })),
    cursor: formatCursor(end),
    more: last !== undefined,
  };
}
