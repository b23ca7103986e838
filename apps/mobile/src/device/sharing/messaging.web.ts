import { encodeMessage, Refusal, t } from '@parchi/rules';

export async function openChat(phone: string, text: string): Promise<'whatsapp'> {
  const tab = window.open(`https://wa.me/${phone}?text=${encodeMessage(text)}`, '_blank');
  if (!tab) throw new Refusal(t('The browser blocked the WhatsApp tab. Allow pop-ups for this site and send again.'));
  // Not the "noopener" feature, which would hide whether the tab opened.
  tab.opener = null;
  return 'whatsapp';
}

export async function openSms(phone: string, text: string): Promise<'sms'> {
  window.open(`sms:+${phone}?body=${encodeMessage(text)}`, '_self');
  return 'sms';
}

export async function openDialler(phone: string): Promise<void> {
  window.open(`tel:+${phone}`, '_self');
}
