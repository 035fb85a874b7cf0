import type { Command } from '@fob/domain';
import { expect, it } from 'vitest';
import { LAYOUTS, settle, type Tables, verify } from '..';
import { upsert } from '../books/upsert';
import { createFixture, describeEachDatabase, type Fixture, Mirror } from '../testing';

/** Copies the company's rows, and returns the function that puts them back. */
async function backUp({ office: { db, engine }, companyId }: Fixture) {
  const tables = (Object.keys(LAYOUTS) as (keyof Tables)[]).filter((name) => name !== 'directory');
  const copies = await Promise.all(
    tables.map((table) =>
      db.selectFrom(table).selectAll().where('companyId', '=', companyId).execute(),
    ),
  );
  return async () => {
    for (const [index, table] of tables.entries()) {
      await db.deleteFrom(table).where('companyId', '=', companyId).execute();
      await upsert(engine, db, table, copies[index] as never);
    }
  };
}

async function resend(phone: Mirror, commands: Command[]) {
  const priors = Object.fromEntries(phone.verdicts);
  return (await phone.page({ cursor: null, commands, priors })).verdicts.map(
    ([, verdict]) => verdict,
  );
}

describeEachDatabase('a server restored from a backup', (open) => {
  it('is recognised, even once it has reached the cursor’s version again', async () => {
    const fx = await createFixture(await open());
    const [early, late] = [new Mirror(fx.office, fx.booker), new Mirror(fx.office, fx.booker)];
    await early.sync();
    const restore = await backUp(fx);
    await late.sync(await fx.order('karim', { tea: 1 }));
    await restore();

    for (const name of ['Behind', 'Level', 'Ahead']) {
      const reply = await late.page({ commands: [await fx.order('karim', { salt: 1 })] });
      expect(reply).toMatchObject({ restored: true, verdicts: [], changes: [] });
      await fx.save('brands', name, { name });
    }
    expect(await fx.rows('orders')).toEqual([]);
    expect((await early.page()).restored).toBeUndefined();
  });

  it('keeps old verdicts, and holds what names a lost record until that is back', async () => {
    const fx = await createFixture(await open());
    const phone = new Mirror(fx.office, fx.booker);
    const restore = await backUp(fx);
    const [plain, refused] = [
      await fx.order('karim', { tea: 1 }),
      await fx.order('karim', { salt: 1 }),
    ];
    await fx.save('products', 'salt', { active: false });
    const rice = { name: 'Rice', sku: 'R1', priceMinor: 300 };
    await fx.save('products', 'rice', rice);
    const commands = [plain, refused, await fx.order('karim', { rice: 1 })];
    await phone.sync(...commands);
    await restore();

    expect(await resend(phone, commands)).toMatchObject([
      { status: 'accepted' },
      { status: 'rejected', reason: { code: 'inactive_product' } },
      { status: 'held', reason: { code: 'unknown_product' } },
    ]);
    await fx.save('products', 'rice', rice);
    expect(await fx.balance('karim')).toBe(11_700 + 300);
    expect(await verify(fx.office, fx.companyId)).toEqual([]);
  });

  it('rejects again what the backup still holds, but never takes a phone’s word against cash', async () => {
    const fx = await createFixture(await open());
    const phone = new Mirror(fx.office, fx.booker);
    const order = await fx.order('nowhere', { tea: 1 });
    const cash = fx.command('payment.receive', {
      customerId: 'karim',
      amountMinor: 200,
      method: 'cash',
    });
    await phone.sync(order);
    const restore = await backUp(fx);
    await settle(fx.office, fx.admin, order.id, { action: 'reject' });
    await phone.sync();
    await restore();
    phone.verdicts.set(cash.id, { status: 'rejected', reason: { code: 'office_rejected' } });

    expect(await resend(phone, [order, cash])).toMatchObject([
      { status: 'rejected' },
      { status: 'accepted' },
    ]);
    expect(await verify(fx.office, fx.companyId)).toEqual([]);
  });
});
