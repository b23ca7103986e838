import { t } from '../i18n/translate';
import { parsePhone } from '../input/phone';
import { isLandline, phoneOf, secondPhoneOf } from '../input/writtenPhone';
import type { Job } from '../model';

export const recipientOf = (job: Pick<Job, 'phone' | 'messagePhone'>) => job.messagePhone ?? job.phone;

export const shownRecipientOf = (job: Job) => secondPhoneOf(job) ?? phoneOf(job);

/** Why a message to this job's number may not reach the customer. */
export function doubtAboutRecipient(job: Job) {
  const phone = shownRecipientOf(job);
  if (parsePhone(phone).warning) {
    return t('{phone} is not an Indian number, so this could reach a stranger. Correct it in Edit intake.', { phone });
  }
  return isLandline(phone) && !job.noWhatsApp
    ? t('{phone} is a landline, which may have no WhatsApp.', { phone })
    : null;
}
