import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { CARD_PAGE, type Job, Refusal, type Shop, t } from '@parchi/rules';

import { jobCardPage } from './jobCardPage';

const { width, height, margin } = CARD_PAGE;
// iOS takes its margins from here, and Android from the card's own styles.
const PAGE = { width, height, margins: { top: margin, right: margin, bottom: margin, left: margin } };

const fontUrl = async (uri: string) => `data:font/ttf;base64,${await new File(uri).base64()}`;

/** A card stays until the next is made, because a printer or WhatsApp reads it after our call has returned. */
async function makePdf(job: Job, shop: Shop) {
  try {
    const folder = new Directory(Paths.cache, 'job-card');
    if (folder.exists) folder.delete();
    folder.create();
    const { uri } = await printToFileAsync({ ...PAGE, html: await jobCardPage(job, shop, fontUrl) });
    const pdf = new File(folder, `${job.jobNumber}.pdf`);
    await new File(uri).move(pdf);
    return pdf.uri;
  } catch {
    throw new Refusal(t('The job card could not be made. Check that the phone has free storage, and try again.'));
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
    throw new Refusal(t('The job card could not be printed. Try again, or use Share PDF.'));
  }
}

export async function shareJobCard(job: Job, shop: Shop): Promise<void> {
  await shareAsync(await makePdf(job, shop), {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: t('Job card {jobNumber}', { jobNumber: job.jobNumber }),
  });
}
