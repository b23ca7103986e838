import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { root } from './shell.mjs';

const lockFile = join(root, '.cache/lock');

function holderIsAlive() {
  try {
    return process.kill(Number(readFileSync(lockFile, 'utf8')), 0);
  } catch {
    return false;
  }
}

function takeLock() {
  try {
    writeFileSync(lockFile, String(process.pid), { flag: 'wx' });
    return true;
  } catch (error) {
    if (error.code !== 'EEXIST') throw error;
    if (holderIsAlive()) return false;
    rmSync(lockFile, { force: true });
    return takeLock();
  }
}

/** Keeps two commands that were started together from installing or building over each other. */
export async function oneAtATime(work) {
  mkdirSync(dirname(lockFile), { recursive: true });
  if (!takeLock()) {
    console.log(`Waiting for another command to finish installing or building (it holds ${lockFile})…`);
    while (!takeLock()) await sleep(500);
  }
  try {
    work();
  } finally {
    rmSync(lockFile, { force: true });
  }
}
