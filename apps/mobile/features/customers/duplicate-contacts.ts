import { phoneKey } from '@fob/domain';
import type { PhoneContact } from '../../platform/contacts';

export interface SortedContact extends PhoneContact {
  /** Who already has one of its numbers: a shop, or a contact before it. */
  duplicateOf?: string;
}

/** Flags the contacts that share a number, however it is written, with a shop or with each other. */
export function flagDuplicates(
  contacts: readonly PhoneContact[],
  shops: ReadonlyMap<string, { name: string }>,
  country: string,
): SortedContact[] {
  const owners = new Map(shops);
  return contacts.map((contact) => {
    const keys = contact.phones.map((phone) => phoneKey(phone, country)).filter(Boolean);
    const owner = keys.map((key) => owners.get(key)).find(Boolean);
    if (owner) return { ...contact, duplicateOf: owner.name };
    for (const key of keys) owners.set(key, contact);
    return contact;
  });
}
