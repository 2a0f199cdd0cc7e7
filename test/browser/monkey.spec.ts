import {runMonkey} from './monkey/runMonkey';
import {expect, test} from './support/test';

test('random use meets no crash, error or dead end, and the money still adds up', async ({
  page,
  faults,
}) => {
  test.slow();
  const figures = await runMonkey(page, {seed: '1', steps: 400, faults});
  expect(figures['events whose money added up']).toBeGreaterThan(0);
});
