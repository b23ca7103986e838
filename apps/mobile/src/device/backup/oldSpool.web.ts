/** Each kill also left a swap file, whose name begins with the spool's. */
export async function discardOldSpool() {
  const folder = await navigator.storage.getDirectory();
  const names: string[] = [];
  for await (const name of folder.keys()) if (name.startsWith('backup.spool')) names.push(name);
  for (const name of names) await folder.removeEntry(name);
}
