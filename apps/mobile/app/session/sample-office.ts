// Loaded only for "Try with sample data": the real office, on a second database on the phone.
import { localSyncApi, openOffice, type Tables } from '@fob/office';
import { SAMPLE_COMPANY_ID, SAMPLE_USERS, seedSampleCompany } from '@fob/office/sample';
import { Kysely } from 'kysely';
import { openDatabase } from '../../platform/database';
import { monitoring } from '../monitoring';
import type { OfficeLine } from './workplace';

export async function openSampleOffice(): Promise<OfficeLine> {
  const file = await openDatabase('sample-office');
  try {
    const office = await openOffice({
      engine: 'sqlite',
      db: new Kysely<Tables>({ dialect: file.dialect }),
      now: Date.now,
      randomBytes: (length) => crypto.getRandomValues(new Uint8Array(length)),
      onError: (error) => monitoring.report(error, 'sample office'),
    });
    await seedSampleCompany(office);
    const { id } = SAMPLE_USERS.booker;
    return {
      userId: id,
      api: localSyncApi(office, { companyId: SAMPLE_COMPANY_ID, id }),
      overNetwork: false,
      close: () => office.close().finally(file.close),
    };
  } catch (error) {
    await file.close();
    throw error;
  }
}
