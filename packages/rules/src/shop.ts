import { msg, t } from './i18n/translate';
import { defineForm } from './input/form';
import { optionalText, requiredText } from './input/text';
import { parseUpiId } from './input/upiId';
import { parseShopPhone } from './input/writtenPhone';
import { parseJobPrefix } from './job/jobNumber';
import type { ShopDetails } from './model';

/** What Setup starts with. */
export const newShop = (): ShopDetails => ({
  name: '',
  phone: '',
  upiId: '',
  address: '',
  jobPrefix: 'JOB',
  terms: [
    t('Bring this card to collect your device.'),
    t('The estimate may change after inspection. We will ask you first.'),
    t('Back up your data. We are not responsible for data lost in repair.'),
    t('Items marked Not checked were not tested at intake.'),
    t('Please collect your device within 30 days of it being ready.'),
  ].join('\n'),
});

export const parseShopDetails = defineForm({
  name: requiredText('shopName', msg('Enter the shop’s name.')),
  phone: parseShopPhone,
  upiId: parseUpiId,
  address: optionalText('address'),
  terms: optionalText('terms'),
  jobPrefix: parseJobPrefix,
});
