import { type Job, type Shop, t } from '@parchi/rules';

import { jobCardPage } from './jobCardPage';

/** The page has these fonts already, and its service worker keeps them. */
const fontUrl = async (uri: string) => new URL(uri, location.href).href;

// Kept until the next card, since not every browser waits in `print` for its dialog to close.
let lastFrame: HTMLIFrameElement | undefined;

async function loadInFrame(srcdoc: string) {
  lastFrame?.remove();
  const frame = Object.assign(document.createElement('iframe'), { srcdoc, title: t('Job card') });
  // A frame with `display: none` loads no fonts.
  frame.style.cssText = 'position: fixed; top: 0; width: 0; height: 0; border: 0; visibility: hidden';
  lastFrame = document.body.appendChild(frame);
  await new Promise((resolve) => frame.addEventListener('load', resolve));
  await frame.contentDocument?.fonts.ready;
  return frame;
}

export async function printJobCard(job: Job, shop: Shop): Promise<void> {
  const frame = await loadInFrame(await jobCardPage(job, shop, fontUrl));
  // Chromium names a saved PDF after the tab, whichever frame is printed.
  const { title } = document;
  document.title = job.jobNumber;
  frame.contentWindow?.print();
  document.title = title;
}

/** A browser makes a PDF only in its print dialog, under Save as PDF. */
export const shareJobCard = printJobCard;
