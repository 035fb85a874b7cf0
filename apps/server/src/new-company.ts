import { randomUUID } from 'node:crypto';
import { COUNTRIES, dayOf, isEmail, LIMITS, type Locale, newCompany, type User } from '@fob/domain';
import { createCompany, type Office } from '@fob/office';
import { Wire } from '@fob/protocol';
import { Value } from '@sinclair/typebox/value';
import type { Account } from './sign-in/accounts';

export interface Founding {
  company: string;
  country: string;
  /** The admin's. */
  name: string;
  email: string;
}

export type FoundingFault = 'required' | 'tooLong' | 'badEmail';

function textFault(text: string): FoundingFault | undefined {
  if (text.length > LIMITS.nameChars) return 'tooLong';
  return text.trim() && Value.Check(Wire.Name, text) ? undefined : 'required';
}

export function foundingFaults(founding: Founding): Partial<Record<keyof Founding, FoundingFault>> {
  const { company, country, name, email } = founding;
  return {
    company: textFault(company),
    country: Object.hasOwn(COUNTRIES, country) ? undefined : 'required',
    name: textFault(name),
    email: textFault(email) ?? (isEmail(email) ? undefined : 'badEmail'),
  };
}

/** Creates a company and its first admin, who has no password yet. */
export async function foundCompany(
  office: Office,
  founding: Founding,
  locale: Locale,
): Promise<Account> {
  const { country, email } = founding;
  const today = dayOf(office.now(), COUNTRIES[country]?.timeZone ?? 'UTC');
  const company = newCompany(randomUUID(), founding.company.trim(), country, today);
  const name = founding.name.trim();
  const admin: User = { id: randomUUID(), name, email, role: 'admin', locale, active: true };
  await createCompany(office, { company, admin });
  return { companyId: company.id, userId: admin.id, user: admin };
}
