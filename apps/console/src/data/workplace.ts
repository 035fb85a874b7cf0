import type { Company, Id, User } from '@fob/domain';
import { createContext, useContext } from 'react';
import { api } from './api';
import { readRow, readRows } from './lists';

/** Who is signed in, and for which company. Loaded before any page is drawn. */
export interface Workplace {
  user: User;
  company: Company;
  logoUrl: string | null;
}

export const WorkplaceContext = createContext<Workplace | null>(null);

export async function readWorkplace(): Promise<Workplace> {
  const { companyId, user } = await api.get<{ companyId: Id; user: User }>('/me');
  const [company, [logo]] = await Promise.all([
    readRow('company', companyId),
    readRows('logos', [companyId]),
  ]);
  return { user, company, logoUrl: logo?.dataUrl ?? null };
}

export function useWorkplace(): Workplace {
  const workplace = useContext(WorkplaceContext);
  if (!workplace) throw new Error('useWorkplace needs a signed-in user.');
  return workplace;
}

export function useCompany(): Company {
  return useWorkplace().company;
}
