import { appendFileSync, existsSync, mkdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { openSqlite, seededRandom } from '@parchi/sample';

import { type Database, openDatabase } from '../../src';
import { NOON } from '../support/testShop';

/** Every photo in a scenario has these bytes, so that a cut one shows. */
export const PHOTO = Uint8Array.from({ length: 40_000 }, (_, index) => index % 251);

export const databaseIn = (folder: string) => join(folder, 'shop.db');

export type Site = ReturnType<typeof openSite>;

/** One thing for faults to strike. Its module is also loaded in a child process, where Jest's globals are missing. */
export interface Scenario {
  /** Fills the folder that every run starts from. */
  prepare(folder: string): Promise<void>;
  /** Must leave the same rows every time, drafts and loose files aside. */
  act(site: Site): Promise<void>;
  /** Checks of its own on the reopened shop, beside those that every scenario gets. */
  check?(database: Database, happened: boolean): Promise<void>;
  migrations?: string[];
  /** Tables that the act changes in several steps, and that are not compared. */
  unsettled?: string[];
  /** A query whose rows tell whether the act has happened, where no compared table does. */
  outcome?: string;
  /** What the app takes up again when it next starts. */
  resume?(site: Site, database: Database): Promise<void>;
}

/** A phone's storage in a folder. `onStep` is called before each statement and around each write to a photo. */
export function openSite(folder: string, idSeed: number, onStep: (step: string) => void = () => undefined) {
  mkdirSync(join(folder, 'photos'), { recursive: true });
  const file = openSqlite(databaseIn(folder));
  const driver = {
    exec: async (sql) => (onStep(sql), file.exec(sql)),
    all: async (sql, params?) => (onStep(sql), file.all(sql, params)),
  };
  const files = {
    read: async (path) => (existsSync(join(folder, path)) ? readFileSync(join(folder, path)) : null),
    size: async (path) => statSync(join(folder, path), { throwIfNoEntry: false })?.size ?? null,
    async write(path, bytes) {
      onStep('write');
      writeFileSync(join(folder, path), bytes.subarray(0, bytes.length >> 1));
      onStep('half written');
      appendFileSync(join(folder, path), bytes.subarray(bytes.length >> 1));
    },
    remove: async (path) => (onStep('remove'), rmSync(join(folder, path), { force: true })),
  };
  const options = { now: () => NOON, newId: seededRandom(idSeed).id };
  const open = (migrations?: string[]) => openDatabase(driver, options, migrations);
  return { folder, driver, files, open, close: file.close };
}

/** Seeds for the ids of each phase, which must differ for the ids to. */
export const IDS = { prepare: 101, act: 102, reopen: 103 };
