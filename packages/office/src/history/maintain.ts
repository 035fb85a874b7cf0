import { dayOf, historyStart, type Id } from '@fob/domain';
import type { CompanyWrite } from '../books/company-write';
import type { Office } from '../office';
import { writeCompany } from '../write-company';
import { restateBroughtForward } from './brought-forward';
import { refreshDayTotals } from './trade';

/** A phone that was away for longer is treated as after a restore: it loads everything again. */
const TOKEN_LIFE_MS = 180 * 86_400_000;

async function advanceHistory(write: CompanyWrite): Promise<void> {
  const company = await write.facts.run((facts) => facts.company);
  const historyFrom = historyStart(dayOf(write.now, company.timeZone));
  if (historyFrom <= company.historyFrom) return;
  const entries = await write.db
    .selectFrom('ledger')
    .select('customerId')
    .where('companyId', '=', write.companyId)
    .where('day', '>=', company.historyFrom)
    .where('day', '<', historyFrom)
    .execute();
  const shopIds = [...new Set(entries.map(({ customerId }) => customerId))];
  await write.put('company', [{ ...company, historyFrom }]);
  await restateBroughtForward(write, shopIds, historyFrom, (rows) =>
    write.put('broughtForward', rows),
  );
}

async function forgetOldTokens({ db, companyId, head, now }: CompanyWrite): Promise<void> {
  await db
    .deleteFrom('versions')
    .where('companyId', '=', companyId)
    .where('version', '<', head.version)
    .where('at', '<', now - TOKEN_LIFE_MS)
    .execute();
}

/** The daily upkeep of one company's books. Running it more often, or late, does no harm. */
export async function maintain(office: Office, companyId: Id): Promise<void> {
  await writeCompany(office, companyId, async (write) => {
    await advanceHistory(write);
    await forgetOldTokens(write);
  });
  await refreshDayTotals(office, companyId);
}
