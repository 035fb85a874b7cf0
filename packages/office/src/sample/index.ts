import { type Company, type Day, dayOf, describeReason, type Id, newCompany } from '@fob/domain';
import { Batch } from '../commands/batch';
import type { CompanyWrite } from '../books/company-write';
import type { Office } from '../office';
import { createCompany, writeCompany } from '../write-company';
import { BRANDS, CATEGORIES, PRICE_GROUPS, sampleProducts, SCHEMES } from './catalog';
import { TAX_RATES, UNITS } from './catalog';
import { SampleHistory } from './history';
import { ROUTES, SAMPLE_USERS, sampleShops } from './people';

export { SAMPLE_USERS };

export const SAMPLE_COMPANY_ID: Id = 'sample';

function sampleCompany(today: Day): Company {
  return {
    ...newCompany(SAMPLE_COMPANY_ID, 'Ravi Kinara Distributors', 'PK', today),
    address: 'Godown 14, Bund Road, Lahore',
    phone: '0399 0000000',
    email: 'orders@example.com',
    taxNumber: '0000000-0',
  };
}

/** The office's part comes last, since it accepts cash days and clears cheques from the field. */
async function replay(write: CompanyWrite, history: SampleHistory): Promise<void> {
  for (const { id, role } of [SAMPLE_USERS.booker, SAMPLE_USERS.delivery, SAMPLE_USERS.admin]) {
    const actor = { companyId: SAMPLE_COMPANY_ID, id, role };
    const own = history.commands.filter(({ userId }) => userId === id);
    for (const outcome of await Batch.run(
      write,
      actor,
      role === 'admin' ? 'direct' : 'field',
      own,
    )) {
      if (!outcome.conflict && outcome.verdict.status !== 'accepted') {
        throw new Error(`Sample data: ${describeReason(outcome.verdict.reason, 'en')}`);
      }
    }
  }
}

/**
 * Makes an invented Lahore distributor, with a month of trade up to yesterday, in an office that
 * does not have it yet. The trade goes through the same rules as anyone's.
 */
export async function seedSampleCompany(office: Office): Promise<void> {
  const today = dayOf(office.now(), 'Asia/Karachi');
  const company = sampleCompany(today);
  const [products, shops] = [sampleProducts(), sampleShops()];
  const made = await office.db
    .selectFrom('heads')
    .select('commandCount')
    .where('companyId', '=', company.id)
    .executeTakeFirst();
  // A company with no commands was left by a start that was cut short.
  if (made && made.commandCount > 0) return;
  if (!made) await createCompany(office, { company, admin: SAMPLE_USERS.admin });

  await writeCompany(office, company.id, async (write) => {
    await write.put('users', Object.values(SAMPLE_USERS));
    await write.put('routes', ROUTES);
    await write.put('categories', CATEGORIES);
    await write.put('brands', BRANDS);
    await write.put('units', UNITS);
    await write.put('taxRates', TAX_RATES);
    await write.put('priceGroups', PRICE_GROUPS);
    await write.put('products', products);
    await write.put('schemes', SCHEMES);
    await write.put('customers', shops);
    await replay(write, new SampleHistory(company, products, shops, today));
  });
}
