import {KINDS, simulate} from '../support/simulation/simulate';

test('random operations, failures and full disks never put a yen or a copy out', async () => {
  const counts = await simulate({seed: 20_270_110, operations: 2_500});

  // The run proves little unless it reached every kind of operation and every way to fail.
  expect(KINDS.filter(kind => !counts[kind].done)).toEqual([]);
  expect(Object.values(counts).flatMap(Object.keys)).toEqual(
    expect.arrayContaining([
      'fault',
      'full',
      'onlyLeft',
      'heldByReservations',
      'belowZero',
      'underpaid',
      'totalChanged',
      'itemHidden',
      'itemHasHistory',
      'partsFixed',
      'setInSet',
      'alreadyVoided',
      'alreadyHandedOver',
      'reservationCancelled',
      'reservationChanged',
    ]),
  );
});
