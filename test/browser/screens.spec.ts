import {expect, test} from './support/test';
import {flawsOf} from './tour/flaws';
import {createGuide} from './tour/guide';
import {LEGS} from './tour/legs';
import {VIEWS} from './tour/views';

for (const view of ['320x568-light-en', '1180x820-dark-ja']) {
  test.describe(view, () => {
    test.use(VIEWS[view]);

    for (const [leg, walk] of Object.entries(LEGS)) {
      test(`${leg}: every stop is accessible, thumb-sized and inside the window`, async ({
        page,
      }) => {
        test.slow();
        const guide = await createGuide(page, async stop =>
          expect.soft(await flawsOf(page), stop).toEqual([]),
        );
        await walk(guide);
      });
    }
  });
}
