import { expect, inject, test } from 'vitest';
import { newId } from '../platform/ids';
import { createDatabase } from '../testing/postgres-cluster';
import { runStorm } from '../testing/storm/storm';
import { POSTGRES_TEMPLATE } from '../testing/templates';

test('every invariant holds through a short trade storm', { timeout: 240_000 }, async () => {
  const databaseUrl = await createDatabase(
    inject('clusterUrl'),
    `storm_${newId()}`,
    POSTGRES_TEMPLATE,
  );
  const { problems, trades, faults } = await runStorm({
    databaseUrl,
    operations: 900,
    faultEvery: 900,
    seed: 1,
  });
  expect(problems).toEqual([]);
  expect(faults).toMatchObject({ kills: 1, drops: 1 });
  expect(trades).toBeGreaterThan(0);
});
