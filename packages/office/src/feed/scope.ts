import type { Id } from '@fob/domain';
import type { Reload } from '@fob/protocol';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { Db } from '../engine';
import type { Actor } from '../office';

const ADMIN_SCOPE = 'admin';

/** The routes to which the user is assigned. */
export async function routeIdsOf(db: Db, actor: Pick<Actor, 'companyId' | 'id'>): Promise<Id[]> {
  const routes = await db
    .selectFrom('routes')
    .select(['id', 'userIds'])
    .where('companyId', '=', actor.companyId)
    .orderBy('id')
    .execute();
  return routes
    .filter(({ userIds }) => (JSON.parse(userIds) as Id[]).includes(actor.id))
    .map(({ id }) => id);
}

export function scopeOf(actor: Actor, routeIds: Id[]): string {
  if (actor.role === 'admin') return ADMIN_SCOPE;
  return bytesToHex(sha256(utf8ToBytes(JSON.stringify(routeIds)))).slice(0, 16);
}

/** What a phone must load again when its user's scope has changed. */
export function reloadBetween(before: string, now: string): Reload | null {
  if (before === now) return null;
  return before === ADMIN_SCOPE || now === ADMIN_SCOPE ? 'all' : 'shops';
}
