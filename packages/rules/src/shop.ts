import { defineForm } from './input/form';
import { parsePhone } from './input/phone';
import { optionalText, requiredText } from './input/text';
import { parseJobPrefix } from './job/jobNumber';
import type { ShopDetails } from './model';

export const NEW_SHOP: ShopDetails = {
  name: '',
  phone: '',
  address: '',
  jobPrefix: 'JOB',
  terms: [
    'Bring this card to collect your device.',
    'The estimate may change after inspection. We will ask you first.',
    'Back up your data. We are not responsible for data lost in repair.',
    'Items marked Not checked were not tested at intake.',
    'Please collect your device within 30 days of it being ready.',
  ].join('\n'),
};

export const parseShopDetails = defineForm<ShopDetails>({
  name: requiredText('shopName', 'Enter the shop’s name.'),
  phone: parsePhone,
  address: optionalText('address'),
  terms: optionalText('terms'),
  jobPrefix: parseJobPrefix,
});
