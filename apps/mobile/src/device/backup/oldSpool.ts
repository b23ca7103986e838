import { File, Paths } from 'expo-file-system';

/** Release 1.0 passed each backup through a file, which a kill left behind. */
export async function discardOldSpool() {
  const file = new File(Paths.cache, 'backup.spool');
  if (file.exists) file.delete();
}
