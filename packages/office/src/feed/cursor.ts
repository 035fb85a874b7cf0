import type { Reload } from '@fob/protocol';

export type Key = (string | number)[];

/**
 * One pass over the tables, for the changes in the versions (`since`, `until`]. A download makes
 * passes until one ends at the version of the snapshot that it is read in.
 */
export interface Pass {
  since: number;
  until: number;
  /** These rows are sent whole, whatever their version. */
  reload: Reload | null;
  /** The version of rows that the phone made itself, or 0. */
  skip: number;
}

export interface Position extends Pass {
  step: string;
  /** The key of the last row sent in that step. Empty at its start. */
  after: Key;
}

export interface Cursor {
  /** The version of the snapshot last read, and its token. */
  version: number;
  token: string;
  /** Stands for the user's role and routes. It is compared, and never trusted. */
  scope: string;
  /** Present while a download has more pages. */
  position?: Position;
}

export function formatCursor({ version, token, scope, position }: Cursor): string {
  const start = `${version}.${token}.${scope}`;
  if (!position) return start;
  const { since, until, skip, reload, step, after } = position;
  return `${start}.${since}.${until}.${skip}.${reload ?? ''}.${step}.${JSON.stringify(after)}`;
}

const CURSOR =
  /^(\d{1,15})\.(\w+)\.(\w+)(?:\.(\d{1,15})\.(\d{1,15})\.(\d{1,15})\.(all|shops|)\.([\w-]+)\.(\[.*\]))?$/s;

function parseKey(json: string): Key | undefined {
  try {
    const key = JSON.parse(json) as unknown[];
    const isPart = (part: unknown): boolean =>
      Number.isSafeInteger(part) || (typeof part === 'string' && !part.includes('\0'));
    return key.every(isPart) ? (key as Key) : undefined;
  } catch {
    return undefined;
  }
}

export function parseCursor(text: string): Cursor | undefined {
  const [, version, token, scope, since, until, skip, reload, step, key] = CURSOR.exec(text) ?? [];
  if (token === undefined || scope === undefined) return undefined;
  const cursor = { version: Number(version), token, scope };
  if (step === undefined || key === undefined) return cursor;
  const after = parseKey(key);
  if (!after || Number(until) > cursor.version) return undefined;
  const pass = { since: Number(since), until: Number(until), skip: Number(skip) };
  return { ...cursor, position: { ...pass, reload: (reload as Reload) || null, step, after } };
}
