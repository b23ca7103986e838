import { writeSync } from 'node:fs';

import { IDS, openSite, type Scenario } from './site';

const tell = (word: string) => writeSync(1, `${word}\n`);
const awaitKill = () => Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 60_000);

/** Acts out a scenario. At the given step it tells the parent, then stands still or, to be hit mid-statement, runs on. */
export async function actInChild(scenario: Scenario) {
  const [folder, step, manner] = process.argv.slice(2);
  let steps = 0;
  const site = openSite(folder, IDS.act, () => {
    if (steps++ !== Number(step)) return;
    tell('reached');
    if (manner === 'still') awaitKill();
  });
  await scenario.act(site).then(
    () => tell('done'),
    (error) => tell(`failed ${error.code ?? error.stack}`),
  );
  if (manner) awaitKill();
}
