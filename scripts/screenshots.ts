// `npm run screenshots`: takes the manual's pictures from the built app.
import { mkdir, mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { launchApp } from '../test/browser/support/launchApp';
import { Operator } from '../test/browser/support/Operator';
import { seedShop } from '../test/browser/support/seedShop';
import { tour, TOUR_SHOP } from '../test/browser/support/tour';

const DOCS = join(__dirname, '../docs');
const SETTLE_MS = 600;

async function takeScreenshots() {
  const pages = (await readdir(DOCS)).filter((name) => name.endsWith('.md'));
  const manual = (await Promise.all(pages.map((name) => readFile(join(DOCS, name), 'utf8')))).join();
  await rm(join(DOCS, 'img'), { recursive: true, force: true });
  await mkdir(join(DOCS, 'img'));

  const scratch = await mkdtemp(join(tmpdir(), 'parchi-'));
  const app = await launchApp({ seedFile: await seedShop(join(scratch, 'shop.db'), TOUR_SHOP) });
  try {
    await tour(new Operator(app.page), async (name) => {
      if (!manual.includes(`img/${name}.png`)) return;
      await app.page.waitForTimeout(SETTLE_MS);
      await app.page.screenshot({ path: join(DOCS, 'img', `${name}.png`) });
      console.log(`docs/img/${name}.png`);
    });
  } finally {
    await app.close();
    await rm(scratch, { recursive: true });
  }
}

void takeScreenshots();
