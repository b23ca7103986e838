const PROBE = 'storage.probe';
/** More than any one change needs, with its journal. */
const PROBE_BYTES = 2 ** 20;

async function tryToWrite() {
  const folder = await navigator.storage.getDirectory();
  try {
    const file = await (await folder.getFileHandle(PROBE, { create: true })).createWritable();
    await new Blob([new Uint8Array(PROBE_BYTES)]).stream().pipeTo(file);
  } finally {
    await folder.removeEntry(PROBE).catch(() => undefined);
  }
}

/**
 * A full store reaches SQLite as a broken disk, which invites clearing the shop. A browser's estimate of its free space
 * cannot be trusted, so this tries a write of its own.
 */
export async function explainSqliteError(error: unknown): Promise<unknown> {
  if (!/disk I\/O error|malformed|unable to open|cannot create/i.test(String(error))) return error;
  return tryToWrite().then(
    () => error,
    ({ name, message }: Error) => Object.assign(new Error(message, { cause: error }), { name }),
  );
}
