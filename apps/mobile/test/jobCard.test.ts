import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { sampleJob, sampleShop } from '../../../packages/rules/test/support/samples';
import { printJobCard, shareJobCard } from '../src/device/sharing/jobCard';
import { failureOf } from '../src/store/failure';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
// As in Expo Go: a module has one Asset, which trusts the path that it was once given.
jest.mock('expo-asset', () => {
  const { File, Paths } = require('expo-file-system');
  let shared;
  class Asset {
    static fromModule = () => (shared ??= new Asset());
    async downloadAsync() {
      if (this.localUri) return this;
      const copy = new File(Paths.cache, 'ExponentAsset.ttf');
      copy.write('glyphs');
      return Object.assign(this, { localUri: copy.uri });
    }
  }
  return { Asset };
});

const filesIn = (folder) =>
  folder.list().flatMap((entry) => (entry instanceof Directory ? filesIn(entry) : entry.name));

const clearCache = () => Paths.cache.list().forEach((entry) => entry.delete());

/** As expo-print does, this leaves a file of its own naming in a folder of its own. */
const printInto = (cache) =>
  jest.mocked(printToFileAsync).mockImplementation(async ({ html, base64 }) => {
    const file = new File(cache, 'Print', `${Math.random()}.pdf`);
    file.create({ intermediates: true });
    file.write(html);
    return { uri: file.uri, numberOfPages: 1, base64: base64 ? await file.base64() : undefined };
  });

const sharedCard = () => new File(jest.mocked(shareAsync).mock.lastCall[0]).text();

beforeEach(() => {
  jest.mocked(printAsync).mockReset();
  jest.mocked(shareAsync).mockReset();
  printInto(Paths.cache);
});

test('the fonts are found after Android has cleared the cache, before the first card and after it', async () => {
  // The app loaded them for its own screens.
  await Asset.fromModule(1).downloadAsync();
  for (let card = 0; card < 2; card++) {
    clearCache();
    await shareJobCard(sampleJob(), sampleShop());
    expect(await sharedCard()).toContain(btoa('glyphs'));
  }
});

test('in Expo Go, where expo-print’s own file is out of bounds, the card is still made', async () => {
  printInto('file:///mock/expo-go');
  const denied = ['move', 'copy'].map((method) =>
    jest.spyOn(File.prototype, method).mockRejectedValue(new Error('Missing permission for accessing the file')),
  );
  await shareJobCard(sampleJob(), sampleShop()).finally(() => denied.forEach((spy) => spy.mockRestore()));

  expect(await sharedCard()).toContain('Asha Verma');
});

test('Share PDF shares an A5 card, fonts inside and whatever the phone’s text size, under the job’s number', async () => {
  await shareJobCard(sampleJob(), sampleShop());

  expect(printToFileAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ width: 420, height: 595, textZoom: 100 }),
  );
  const [uri, options] = jest.mocked(shareAsync).mock.lastCall;
  expect(uri).toMatch(/\/JOB-00042\.pdf$/);
  expect(options).toMatchObject({ mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  const card = await new File(uri).text();
  expect(card).toContain('Asha Verma');
  expect(card.match(/url\(.*?\)/g)).toEqual(Array(2).fill(`url(data:font/ttf;base64,${btoa('glyphs')})`));
});

test('Print prints that same file, which outlives the call', async () => {
  await shareJobCard(sampleJob(), sampleShop());
  await printJobCard(sampleJob({ customerName: 'Ravi' }), sampleShop());

  const [uri] = jest.mocked(shareAsync).mock.lastCall;
  expect(printAsync).toHaveBeenCalledWith({ uri });
  expect(await new File(uri).text()).toContain('Ravi');
});

test('only the latest card stays on the phone', async () => {
  for (const jobNumber of ['A-00001', 'A-00001', 'A-00002']) await printJobCard(sampleJob({ jobNumber }), sampleShop());

  expect(filesIn(Paths.cache).filter((name) => name.endsWith('.pdf'))).toEqual(['A-00002.pdf']);
});

test('a dismissed print dialog is no error, but a failed print is', async () => {
  const failWith = (code) => jest.mocked(printAsync).mockRejectedValueOnce(Object.assign(new Error(), { code }));

  failWith('ERR_PRINT_INCOMPLETE');
  await expect(printJobCard(sampleJob(), sampleShop())).resolves.toBeUndefined();
  failWith('ERR_PRINTING_JOB_FAILED');
  await expect(printJobCard(sampleJob(), sampleShop())).rejects.toMatchObject({
    message: expect.stringContaining('could not be printed'),
    cause: { code: 'ERR_PRINTING_JOB_FAILED' },
  });
});

test('a card that cannot be made blames storage only if it is full, and nothing is shared', async () => {
  // expo-print gives no reason, on either platform.
  const cause = new Error('An error occured while writing the PDF data');
  jest.mocked(printToFileAsync).mockRejectedValue(cause);
  const refusal = () => shareJobCard(sampleJob(), sampleShop()).catch((error) => error);

  expect((await refusal()).cause).toBe(cause);
  expect(failureOf(await refusal()).message).toBe('The job card could not be made. Try again.');

  const free = jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(4096);
  expect(failureOf(await refusal()).message).toMatch(/^Storage is full/);
  free.mockRestore();
  expect(shareAsync).not.toHaveBeenCalled();
});
