import assert from 'node:assert/strict';
import { test } from 'node:test';
import { audit } from './support/audit.js';
import { startWorld } from './support/phones.js';
import { SCREEN_SIZES } from './support/screen-sizes.js';
import { takeTour, TOUR_TIME, TOURS } from './tours/index.js';

for (const [tourName, tour] of Object.entries(TOURS)) {
  test(`every screen of the ${tourName} tour is accessible and fits a small phone`, async (t) => {
    const world = await startWorld(t, { now: TOUR_TIME });
    const faults = [];
    await takeTour(tour, world, SCREEN_SIZES.small, async (phone, name) => {
      faults.push(...(await audit(phone)).map((fault) => `${name}: ${fault}`));
    });
    assert.deepEqual(faults, []);
  });
}
