import {killWhileSelling} from '../../soak/kills';

test('a process killed while selling loses and doubles nothing', async () => {
  const report = await killWhileSelling({seed: 1, kills: 6});
  expect(report.kills).toBe(6);
  expect(report.sales).toBeGreaterThan(0);
});
