// Stands between expo-sqlite's worker and the browser's files, by way of metro.config.js.
// @ts-expect-error The library ships no types for it.
import { AccessHandlePoolVFS as Original } from 'expo-sqlite/web/wa-sqlite/AccessHandlePoolVFS';

const [SQLITE_IOERR, SQLITE_FULL] = [10, 13];

type FileCall = (...args: unknown[]) => number;
type FileLayer = Record<'jWrite' | 'jTruncate' | 'jSync', FileCall>;

/**
 * The original lets a full store throw straight through SQLite, which then cannot roll back and takes its own file for
 * malformed. A write that falls short is a full store too.
 */
const reportingFull =
  (call: FileCall): FileCall =>
  (...args) => {
    try {
      const result = call(...args);
      return result === SQLITE_IOERR ? SQLITE_FULL : result;
    } catch (error) {
      return (error as Error).name === 'QuotaExceededError' ? SQLITE_FULL : SQLITE_IOERR;
    }
  };

export const AccessHandlePoolVFS = {
  async create(name: string, module: unknown) {
    const files: FileLayer = await Original.create(name, module);
    for (const call of ['jWrite', 'jTruncate', 'jSync'] as const) files[call] = reportingFull(files[call].bind(files));
    return files;
  },
};
