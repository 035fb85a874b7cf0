import fc from 'fast-check';
import { expect, it } from 'vitest';
import { FIELD_WORK, type FieldKind, workInField } from '../simulation/field-work';
import { finish } from '../simulation/final-checks';
import { OFFICE_WORK, type OfficeKind, workInOffice } from '../simulation/office-work';
import { closeWorld, openWorld } from '../simulation/world';

function weighted<K extends string>(weights: Record<K, number>): fc.Arbitrary<K> {
  const entries = Object.entries(weights) as [K, number][];
  return fc.oneof(...entries.map(([kind, weight]) => ({ arbitrary: fc.constant(kind), weight })));
}

const phone = fc.nat(3);
const step = fc.oneof(
  { weight: 6, arbitrary: fc.record({ phone, field: weighted<FieldKind>(FIELD_WORK) }) },
  { weight: 1, arbitrary: fc.record({ office: weighted<OfficeKind>(OFFICE_WORK) }) },
  { weight: 1, arbitrary: fc.record({ phone, online: fc.boolean() }) },
);

it('any sequence of commands leaves equal balances, ageing that sums to them, a balanced journal, and stock equal to its moves', async () => {
  const property = fc.asyncProperty(
    fc.nat(),
    fc.array(step, { minLength: 30, maxLength: 80 }),
    async (seed, steps) => {
      const world = await openWorld(seed);
      const { run, server, phones } = world;
      await run.clock.advance(60_000);
      for (const one of steps) {
        if ('field' in one) await workInField(run.dice, phones[one.phone]!, one.field);
        else if ('office' in one) await workInOffice(run, server, one.office);
        else phones[one.phone]!.link.state = one.online ? 'up' : 'offline';
        await run.clock.advance(1000);
      }
      await finish(world);
      closeWorld(world);
      expect(Object.keys(run.commands)).not.toEqual([]);
      expect(run.failures).toEqual([]);
    },
  );
  await fc.assert(property, { seed: 5, numRuns: 15 });
});
