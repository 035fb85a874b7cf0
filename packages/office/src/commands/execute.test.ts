import { randomUUID } from 'node:crypto';
import type { ConsoleCommand } from '@fob/protocol';
import { beforeAll, expect, it } from 'vitest';
import { createCompany, directCommand, EmailTakenError, execute, executeAll } from '..';
import { findUserByEmail, listCompanyIds, type Office, type Submission } from '..';
import { createFixture, describeEachDatabase, type Fixture, TEST_NOW } from '../testing';

function direct({ office, company }: Fixture, command: ConsoleCommand): Submission {
  return { command: directCommand(office, company, command) };
}

function payment(fx: Fixture, id: string, customerId = 'karim', amountMinor = 100): Submission {
  return direct(fx, {
    id,
    kind: 'payment.receive',
    payload: { customerId, amountMinor, method: 'bank' },
  });
}

describeEachDatabase('direct commands', (open) => {
  let now = TEST_NOW;
  let office: Office;
  beforeAll(async () => void (office = await open({ now: () => now })));

  it('numbers documents without gaps, and knows a resend on another day', async () => {
    const fx = await createFixture(office);
    await execute(office, fx.admin, [
      payment(fx, 'a'),
      payment(fx, 'b', 'nowhere'),
      payment(fx, 'c'),
    ]);
    now += 86_400_000;

    const outcomes = await execute(office, fx.admin, [
      payment(fx, 'a'),
      payment(fx, 'b', 'nowhere'),
      payment(fx, 'c', 'karim', 999),
      payment(fx, 'd'),
    ]);

    expect(outcomes).toMatchObject([
      { verdict: { status: 'accepted' }, resent: true },
      { verdict: { status: 'rejected' }, resent: true },
      { conflict: true },
      { verdict: { status: 'accepted' }, resent: false },
    ]);
    const numbers = (await fx.rows('ledger')).map(({ number }) => number);
    expect(numbers).toEqual(['HQ-R000001', 'HQ-R000002', 'HQ-R000003']);
  });

  it('compares only what the sender sent, where the caller supplied the rest', async () => {
    const fx = await createFixture(office);
    const content = { sent: 'the same' };
    await execute(office, fx.admin, [{ ...payment(fx, 'a'), content }]);

    const outcomes = await execute(office, fx.admin, [
      { ...payment(fx, 'a', 'karim', 7), content },
    ]);

    expect(outcomes).toMatchObject([{ resent: true }]);
    expect(await fx.balance('karim')).toBe(-100);
  });

  it('applies all or none, and lets a corrected batch reuse its ids', async () => {
    const fx = await createFixture(office);

    const refused = await executeAll(office, fx.admin, [
      payment(fx, 'a'),
      payment(fx, 'b', 'nowhere'),
    ]);
    expect(refused).toMatchObject({ ok: false, index: 1 });
    expect(await fx.rows('ledger')).toEqual([]);

    const corrected = await executeAll(office, fx.admin, [payment(fx, 'a'), payment(fx, 'b')]);
    expect(corrected.ok).toBe(true);
    expect(await fx.balance('karim')).toBe(-200);
  });

  it('keeps an email address to one user of one company', async () => {
    const [ours, theirs] = [await createFixture(office), await createFixture(office)];
    await ours.save('users', 'booker', { email: 'Asif@example.com' });

    const email = 'ASIF@example.com';
    await expect(theirs.save('users', 'driver', { email })).rejects.toThrow('duplicate_value');
    const company = { ...ours.company, id: randomUUID() };
    const admin = { ...(await ours.rows('users'))[0]!, email };
    await expect(createCompany(office, { company, admin })).rejects.toThrow(EmailTakenError);
    expect(await listCompanyIds(office)).not.toContain(company.id);

    await ours.save('users', 'booker', { email: 'asif@ravi.example' });
    await theirs.save('users', 'driver', { email });
    expect(await findUserByEmail(office, ' asif@example.com')).toMatchObject({
      companyId: theirs.companyId,
      user: { id: 'driver' },
    });
  });
});
