import type { ContactsResult } from './contacts';

/** The Contact Picker API, which Chrome has on Android. */
interface ContactsManager {
  select(
    properties: ('name' | 'tel')[],
    options: { multiple: boolean },
  ): Promise<{ name?: string[]; tel?: string[] }[]>;
}

export async function readContacts(): Promise<ContactsResult> {
  const manager = (navigator as { contacts?: ContactsManager }).contacts;
  const picked = await manager?.select(['name', 'tel'], { multiple: true }).catch(() => undefined);
  if (!picked) return { status: 'denied' };
  const contacts = picked.map(({ name, tel }) => ({ name: name?.[0] ?? '', phones: tel ?? [] }));
  return { status: 'picked', contacts };
}
