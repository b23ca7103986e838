import { type InferType, mixed, number, object, string } from 'yup';

const whole = number().integer().min(0).required();

export const storedBackupSchema = object({
  id: string().required(),
  createdAt: whole,
  /** Of the records' file. In format 1 that file holds the photos too. */
  sizeBytes: whole,
  photoBytes: whole,
  /** The file's first bytes in hex: enough to test a passphrase without a download. */
  opening: string().required(),
  /** The job count, encrypted. Format 1 has none. */
  summary: string().nullable().defined(),
});
export type StoredBackup = InferType<typeof storedBackupSchema>;

/** The answer to a piece of the records that was not the last: where the next must start. */
export const receivedSchema = object({ receivedBytes: whole });

/** The size of each stored photo, by name. There may be 50,000, which yup would take seconds to walk. */
export const heldPhotosSchema = object({
  photos: mixed((list): list is [string, number][] => Array.isArray(list)).required(),
});

export const BACKUP_HEADERS = {
  id: 'Backup-Id',
  /** Names the newest backup that the phone knows of, or NO_BACKUP. The upload is refused if there is a newer one. */
  replaces: 'Backup-Replaces',
  phone: 'Backup-Phone',
  summary: 'Backup-Summary',
  /** The upload ends in this many bytes of JSON: the names of the backup's photos. */
  namesBytes: 'Backup-Names-Length',
  /** `name=size` for each photo in the body, with commas between. */
  photos: 'Backup-Photos',
};
export const NO_BACKUP = 'none';

export const MOST_PHOTOS_A_CALL = 64;
export const LARGEST_PHOTO_BYTES = 16_000_000;
/** The app's largest piece, with the largest photo on top. */
export const LARGEST_CALL_BYTES = 20_000_000;
