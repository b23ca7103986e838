import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { CARD_PAGE, type Job, Refusal, type Shop, t } from '@parchi/rules';

import { jobCardPage } from './jobCardPage';

const { width, height, margin } = CARD_PAGE;
const PAGE = {
  width,
  height,
  // iOS takes its margins from here, and Android from the card's own styles.
  margins: { top: margin, right: margin, bottom: margin, left: margin },
  // Android would otherwise print at the phone's text size.
  textZoom: 100,
};

/** Two fonts and two copies of a card. */
const ROOM_NEEDED = 4_000_000;

const fontUrl = async (uri: string) => `data:font/ttf;base64,${await new File(uri).base64()}`;

function clearCached(name: string) {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
}

/** A card stays until the next is made, because a printer or WhatsApp reads it after our call has returned. */
async function makePdf(job: Job, shop: Shop) {
  try {
    clearCached('job-card');
    const html = await jobCardPage(job, shop, fontUrl);
    // In Expo Go on Android, expo-print's own file lies where the app may not read or move it.
    const { base64 } = await printToFileAsync({ ...PAGE, html, base64: true }).finally(() => clearCached('Print'));
    if (!base64) throw new Error('The file is missing');
    const pdf = new File(Paths.cache, 'job-card', `${job.jobNumber}.pdf`);
    pdf.create({ intermediates: true });
    pdf.write(base64, { encoding: 'base64' });
    return pdf.uri;
  } catch (error) {
    // expo-print never says why it could not write.
    const cause = Paths.availableDiskSpace < ROOM_NEEDED ? new Error('No space left', { cause: error }) : error;
    throw new Refusal(t('The job card could not be made. Try again.'), { cause });
  }
}

/** Prints the PDF and not its HTML, which Android would lay out anew for the printer's paper. */
export async function printJobCard(job: Job, shop: Shop): Promise<void> {
  const uri = await makePdf(job, shop);
  try {
    await printAsync({ uri });
  } catch (error) {
    // This is how iOS reports that the dialog was closed.
    if ((error as { code?: string }).code === 'ERR_PRINT_INCOMPLETE') return;
    throw new Refusal(t('The job card could not be printed. Try again, or use Share PDF.'), { cause: error });
  }
}

export async function shareJobCard(job: Job, shop: Shop): Promise<void> {
  await shareAsync(await makePdf(job, shop), {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: t('Job card {jobNumber}', { jobNumber: job.jobNumber }),
  });
}
