import type { EpochMs, Id } from '@fob/domain';
import type { Db } from '../engine';
import type { Actor, Office } from '../office';

/** No 0, 1, I, L or O, which are misread on paper. */
const PREFIX_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const PREFIX_LENGTH = 4;
const CONTACT_NOTE_INTERVAL_MS = 5 * 60_000;
const REMEMBERED_CONTACTS = 100_000;

export interface Contact {
  actor: Actor;
  phoneId: Id;
  backlog: number;
  /** Set when the phone has just been given one. */
  prefix?: string;
}

/** Random, so that a server restored from a backup does not give out the lost ones again. */
export async function issuePrefix(office: Office, actor: Actor): Promise<string> {
  for (let length = PREFIX_LENGTH; ; length += 1) {
    const prefix = Array.from(office.randomBytes(length), (byte) =>
      PREFIX_ALPHABET.charAt(byte % PREFIX_ALPHABET.length),
    ).join('');
    const issued = await office.db
      .insertInto('prefixes')
      .values({ companyId: actor.companyId, prefix, userId: actor.id, issuedAt: office.now() })
      .onConflict((conflict) => conflict.doNothing())
      .returning('prefix')
      .executeTakeFirst();
    if (issued) return prefix;
  }
}

/** Keeps a phone that polls every minute from causing a write every minute. */
export class ContactThrottle {
  private readonly notes = new Map<Id, { at: EpochMs; backlog: number }>();

  /** Whether the contact tells the office something new. If so, it counts as noted. */
  admits({ phoneId, backlog, prefix }: Contact, at: EpochMs): boolean {
    const last = this.notes.get(phoneId);
    const recent = last && Math.abs(at - last.at) < CONTACT_NOTE_INTERVAL_MS;
    if (recent && last.backlog === backlog && !prefix) return false;
    if (this.notes.size >= REMEMBERED_CONTACTS) this.notes.clear();
    this.notes.set(phoneId, { at, backlog });
    return true;
  }
}

export async function noteContact(db: Db, contact: Contact, at: EpochMs): Promise<void> {
  const { actor, phoneId, backlog, prefix } = contact;
  const news = { lastContactAt: at, backlog, ...(prefix ? { prefix } : {}) };
  await db
    .insertInto('phones')
    .values({ companyId: actor.companyId, id: phoneId, userId: actor.id, prefix: '', ...news })
    .onConflict((conflict) => conflict.columns(['companyId', 'id']).doUpdateSet(news))
    .execute();
}
