import { queries } from '@fob/device';
import { maintain } from '@fob/office';
import { describe, expect, it } from 'vitest';
import { DAY_MS, Field, LOSES_REPLIES, OFFLINE } from './field';

describe('old history', () => {
  async function afterFiveMonths() {
    const field = await Field.open();
    const phone = await field.phone();
    const paid = await phone.book('karim', { salt: 1 });
    const unpaid = await phone.book('karim', { tea: 2 });
    field.clock.skip(DAY_MS);
    await phone.act('payment.receive', {
      customerId: 'karim',
      amountMinor: 5000,
      method: 'bank',
      invoiceId: paid.id,
    });
    await phone.sync();
    field.clock.skip(150 * DAY_MS);
    await maintain(field.office, field.fx.companyId);
    await phone.sync();
    return { field, phone, paid, unpaid };
  }

  it('goes behind a brought-forward balance, but for unpaid invoices', async () => {
    const { phone, paid, unpaid } = await afterFiveMonths();
    expect(await phone.balance('karim')).toBe(23_400);
    expect(await phone.device.read(queries.invoice(paid.id))).toBeNull();
    expect(await phone.device.read(queries.returnableInvoices('karim'))).toMatchObject([
      { id: unpaid.id },
    ]);
  });

  it('counts a payment dated into it once, before and after it syncs', async () => {
    const { field, phone } = await afterFiveMonths();
    await phone.act('payment.receive', {
      customerId: 'karim',
      amountMinor: 400,
      method: 'bank',
      day: '2026-03-11',
    });
    await phone.attempt(LOSES_REPLIES);
    expect(await phone.balance('karim')).toBe(23_000);
    await phone.sync();
    expect([await field.fx.balance('karim'), await phone.balance('karim')]).toEqual([
      23_000, 23_000,
    ]);
  });

  it('counts an old cheque once while its void is still unsent', async () => {
    const field = await Field.open();
    const phone = await field.phone();
    const cheque = await phone.act('payment.receive', {
      customerId: 'karim',
      amountMinor: 700,
      method: 'cheque',
    });
    await phone.sync();
    field.clock.skip(150 * DAY_MS);
    await maintain(field.office, field.fx.companyId);
    await phone.attempt(async (send) => {
      phone.link = OFFLINE;
      await phone.act('payment.void', { entryId: cheque.id, reason: 'Torn' });
      return send();
    });
    expect(await phone.balance('karim')).toBe(-700);
    expect(await phone.device.read(queries.entry(cheque.id))).toBeNull();
    await phone.sync();
    expect(await phone.balance('karim')).toBe(0);
  });

  it('never takes a credit note from an invoice that a phone holds', async () => {
    const field = await Field.open();
    const { fx } = field;
    const sale = await fx.order('karim', { salt: 2 });
    const lines = [{ line: 0, unitsMilli: 1000, damaged: false }];
    const credit = fx.command('invoice.return', {
      invoiceId: sale.id,
      customerId: 'karim',
      lines,
      reason: '',
    });
    await fx.send(fx.booker, sale, { ...credit, day: '2020-01-01' });
    const phone = await field.phone();
    expect((await phone.device.read(queries.invoice(sale.id)))?.returnableMilli).toEqual([1000]);
  });

  it('is fetched for a statement or a report, with unsent work added', async () => {
    const { phone } = await afterFiveMonths();
    await phone.pay('karim', 1000);
    const year = { from: '2026-01-01', to: '2026-12-31' };
    const online = await phone.device.read(queries.statement('karim', year));
    expect(online).toMatchObject({
      heldFrom: null,
      statement: { broughtForwardMinor: 0, closingMinor: 22_400 },
    });
    expect(online?.statement.lines).toHaveLength(4);
    expect(await phone.device.read(queries.report(year))).toMatchObject({
      heldFrom: null,
      totals: { salesMinor: 28_400, collections: { bank: 5000, cash: 1000 } },
    });

    phone.link = OFFLINE;
    expect(await phone.device.read(queries.statement('karim', year))).toMatchObject({
      heldFrom: '2026-05-01',
      statement: { from: '2026-05-01', broughtForwardMinor: 23_400, closingMinor: 22_400 },
    });
    expect(await phone.device.read(queries.report(year))).toMatchObject({
      heldFrom: '2026-05-01',
      totals: { salesMinor: 0 },
    });
  });
});
