import path from 'node:path';

import { runOnHermes } from './run-on-hermes';

const entryPath = path.join(__dirname, 'fixtures/divide-entry.ts');

test('resolves to the result of an async entry that ran on Hermes', async () => {
  const { result } = await runOnHermes({ entryPath, input: { dividend: 6, divisor: 3 } });

  expect(result).toEqual({ quotient: 2, isHermes: true });
});

test('reports the peak memory of the VM, without that of the calling process', async () => {
  const { peakMemoryBytes } = await runOnHermes({ entryPath, input: { dividend: 6, divisor: 3 } });

  expect(peakMemoryBytes).toBeGreaterThan(1_000_000);
  expect(peakMemoryBytes).toBeLessThan(30_000_000);
});

test('rejects with the error that the entry throws', async () => {
  const run = runOnHermes({ entryPath, input: { dividend: 6, divisor: 0 } });

  await expect(run).rejects.toThrow('RangeError: divisor is 0');
});
