import { waitFor } from '@testing-library/react-native';

import { reservePhoto, saveJob } from '@parchi/records';

// eslint-disable-next-line import/order -- its mocks must be in place before the store is loaded
import { openPhone } from './standIns';
import { intakeOf } from '../../../../packages/records/test/support/testShop';
import { writeFile } from '../../src/device/storage/files';
import { restore } from '../../src/store/backup/restore';
import { withFiles } from '../../src/store/intake/photos';
import { lookUpCode, switchToCode } from '../../src/store/premium/recoveryCode';

export const secrets = { code: 'CODE', passphrase: 'open sesame' };
export const PHOTO = Uint8Array.from({ length: 5000 }, (_, index) => index % 251);

export const until = (holds) => waitFor(holds, { timeout: 20_000 });
export const untilOffline = (phone, name) => until(() => expect(phone.task(name)?.message).toBe('Needs internet'));

export async function openPremiumPhone() {
  const phone = await openPhone();
  await phone.dispatch(switchToCode(await phone.dispatch(lookUpCode(secrets.code))));
  return phone;
}

export const photograph = ({ database }, jobId) =>
  withFiles(async () => {
    const photo = await reservePhoto(database, 'front');
    await writeFile(photo.filePath, PHOTO);
    await saveJob(database, intakeOf(jobId, { photos: [photo], advance: 50000 }));
  });

export async function restoreOn(phone, { nth = 0, confirm = async () => 0, passphrase = secrets.passphrase } = {}) {
  const { backups } = await phone.dispatch(lookUpCode(secrets.code));
  return phone.dispatch(
    restore({ secrets: { ...secrets, passphrase }, backup: backups[nth], isNewest: nth === 0, confirm }),
  );
}
