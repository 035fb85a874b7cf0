import { type Device, queries } from '@fob/device';
import { type Id, LIMITS, type Reason } from '@fob/domain';
import { v7 as newId } from 'uuid';
import type { PhoneContact } from '../../platform/contacts';
import { flagDuplicates, type SortedContact } from './duplicate-contacts';

export interface ImportedContact extends SortedContact {
  refusal?: Reason;
}

export function nameOf({ name, phones }: PhoneContact): string {
  return (name.trim() || (phones[0] ?? '')).slice(0, LIMITS.nameChars);
}

/** Adds each contact as a shop, but for duplicates. One that is refused does not stop the rest. */
export async function importContacts(
  device: Device,
  contacts: readonly PhoneContact[],
  into: { routeId: Id; priceGroupId: Id | null },
  country: string,
): Promise<ImportedContact[]> {
  const outcomes: ImportedContact[] = flagDuplicates(
    contacts,
    await device.read(queries.knownPhones()),
    country,
  );
  for (const [index, contact] of outcomes.entries()) {
    if (contact.duplicateOf !== undefined) continue;
    const id = newId();
    const details = { name: nameOf(contact), phone: contact.phones[0] ?? '', area: '', ...into };
    const result = await device.submit({
      id,
      kind: 'customer.add',
      payload: { customerId: id, ...details, openingMinor: 0 },
    });
    if (!result.ok) outcomes[index] = { ...contact, refusal: result.reason };
  }
  return outcomes;
}
