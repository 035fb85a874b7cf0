import { expect, it } from 'vitest';
import { writeCompany } from '..';
import { createFixture, describeEachDatabase } from '../testing';

describeEachDatabase('records kept between writes', (open) => {
  it('give way to another process’s change', async () => {
    const fx = await createFixture(await open());
    const [first, second] = [
      await fx.order('karim', { tea: 1 }),
      await fx.order('karim', { tea: 1 }),
    ];
    await fx.send(fx.booker, first);
    const products = (await fx.rows('products')).map((product) => ({ ...product, active: false }));

    await writeCompany(await open(), fx.companyId, (write) => write.put('products', products));

    expect(await fx.send(fx.booker, second)).toMatchObject([{ status: 'rejected' }]);
  });

  it('never include what was rolled back, although the next write takes its version', async () => {
    const fx = await createFixture(await open());
    const [tea] = (await fx.rows('products')).filter(({ id }) => id === 'tea');
    const rename = (name: string, fail: boolean) =>
      writeCompany(fx.office, fx.companyId, async (write) => {
        await write.put('products', [{ ...tea!, name }]);
        const read = await write.facts.run((facts) => facts.get('products', 'tea')?.name);
        if (fail) throw new Error('Changed my mind');
        return read;
      });

    await expect(rename('Abandoned', true)).rejects.toThrow('Changed my mind');

    expect(await rename('Kept', false)).toBe('Kept');
  });
});
