import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { sampleJob, sampleShop } from '../../../packages/rules/test/support/samples';
import { printJobCard, shareJobCard } from '../src/device/jobCard';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///mock/document/font.ttf' }) }) },
}));

const filesIn = (folder) =>
  folder.list().flatMap((entry) => (entry instanceof Directory ? filesIn(entry) : entry.name));

beforeEach(() => {
  new File(Paths.document, 'font.ttf').write('glyphs');
  jest.mocked(printAsync).mockReset();
  jest.mocked(shareAsync).mockReset();
  // As expo-print does, this leaves a file of its own naming in the cache.
  jest.mocked(printToFileAsync).mockImplementation(async ({ html }) => {
    const file = new File(Paths.cache, `${Math.random()}.pdf`);
    file.write(html);
    return { uri: file.uri, numberOfPages: 1 };
  });
});

test('Share PDF shares an A5 card, fonts inside, under the job’s number', async () => {
  await shareJobCard(sampleJob(), sampleShop());

  expect(printToFileAsync).toHaveBeenLastCalledWith(expect.objectContaining({ width: 420, height: 595 }));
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

  expect(filesIn(Paths.cache)).toEqual(['A-00002.pdf']);
});

test('a dismissed print dialog is no error, but a failed print is', async () => {
  const failWith = (code) => jest.mocked(printAsync).mockRejectedValueOnce(Object.assign(new Error(), { code }));

  failWith('ERR_PRINT_INCOMPLETE');
  await expect(printJobCard(sampleJob(), sampleShop())).resolves.toBeUndefined();
  failWith('ERR_PRINTING_JOB_FAILED');
  await expect(printJobCard(sampleJob(), sampleShop())).rejects.toThrow('could not be printed');
});

test('a card that cannot be written says so, and nothing is shared', async () => {
  jest.mocked(printToFileAsync).mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(shareJobCard(sampleJob(), sampleShop())).rejects.toThrow('free storage');
  expect(shareAsync).not.toHaveBeenCalled();
});
