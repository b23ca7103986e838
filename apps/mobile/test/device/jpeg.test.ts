import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { isWholeJpeg } from '../../src/device/camera/jpeg';

const photo = readFileSync(join(__dirname, '../../../../test/browser/fixtures/photoWithLocation.jpg'));

test('a real photo is whole, also with a camera’s notes after it, and never when cut short', () => {
  const cuts = Array.from({ length: 700 }, (_, length) => [length, photo.length - 1 - length * 50]).flat();

  expect([photo, Buffer.concat([photo, Buffer.from('SEFT')])].map(isWholeJpeg)).toEqual([true, true]);
  expect(cuts.filter((length) => isWholeJpeg(photo.subarray(0, length)))).toEqual([]);
});
