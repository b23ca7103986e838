import { join } from 'node:path';

import type { Locator } from '@playwright/test';

import { daysAfter, lastMidnight } from '../../../packages/rules/src';

import type { Operator } from './Operator';
import type { Seed } from './seedShop';
import { tourIntake } from './stops/intake';
import { tourJob } from './stops/job';
import { tourLists } from './stops/lists';
import { tourPremium, tourSettings } from './stops/settings';

export const PHOTO = join(__dirname, '../fixtures/photoWithLocation.jpg');

const promisedDay = daysAfter(lastMidnight(Date.now()), 1);

export const TOUR_SHOP: Seed = {
  sampleJobs: 200,
  jobs: [
    { brand: 'Samsung', model: 'Galaxy M31', problem: 'Not charging', promisedDay },
    { problem: 'Battery drain', imei: '490154203237518', advance: '2000', status: 'delivered' },
  ],
};

/** Waits for a landmark, and visits the screen that it stands on. */
export type At = (name: string, landmark: Locator) => Promise<void>;

/** Walks through every screen and sheet of a shop seeded as TOUR_SHOP, in its operator's language. */
export async function tour(shop: Operator, visit: (name: string) => Promise<void>) {
  const at: At = async (name, landmark) => {
    // A trial waits until it is in view, still and uncovered, as it is not while a sheet or the drawer slides.
    await landmark.hover({ trial: true });
    await visit(name);
  };
  await at('dashboard', shop.button(shop.beginning('Open jobs')));
  await tourIntake(shop, at, PHOTO);
  for (const part of [tourJob, tourLists, tourSettings, tourPremium]) await part(shop, at);
}
