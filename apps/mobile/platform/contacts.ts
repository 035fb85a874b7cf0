import { Contact, ContactField, requestPermissionsAsync } from 'expo-contacts';

export interface PhoneContact {
  name: string;
  /** As they are stored, in any format. */
  phones: string[];
}

export type ContactsResult =
  /** The whole address book, for the user to choose from. */
  | { status: 'all'; contacts: PhoneContact[] }
  /** What the user has already chosen in the system's own picker. */
  | { status: 'picked'; contacts: PhoneContact[] }
  /** Permission was refused, or this device has no address book to offer. */
  | { status: 'denied' };

/** Call it from a tap: a browser opens its picker only then. */
export async function readContacts(): Promise<ContactsResult> {
  if (!(await requestPermissionsAsync()).granted) return { status: 'denied' };
  const details = await Contact.getAllDetails([ContactField.FULL_NAME, ContactField.PHONES]);
  const contacts = details.map(({ fullName, phones }) => ({
    name: fullName ?? '',
    phones: (phones ?? []).flatMap(({ number }) => number ?? []),
  }));
  return { status: 'all', contacts };
}
