import { t } from '../i18n/translate';

import { parserOf, refusing, typedAs } from './form';
import { plainText } from './text';

const UPI_ID = /^[\w.-]{2,100}@[a-z][a-z\d]{1,40}$/;

/** Takes the ID bare, after its label, or out of a payment link. Keyboards add capitals and spaces by themselves. */
const upiIdIn = (typed: string) =>
  plainText(typed)
    .toLowerCase()
    .replace(/^upi:\/\/.*[?&]pa=([^&]*).*$/, '$1')
    .replace(/^upi ?(id)? ?:/, '')
    .replace(/ ?(@|%40) ?/, '@')
    .trim();

function objectionTo(id: string) {
  if (id === '' || UPI_ID.test(id)) return null;
  if (/@.*\./.test(id)) return t('This looks like an email address. A UPI ID has no dot after the @.');
  return t('A UPI ID is a name or number, then @ and the bank, with no spaces: shop@okaxis.');
}

/** Empty is none. */
export const parseUpiId = parserOf(typedAs(upiIdIn).test(refusing((typed) => objectionTo(upiIdIn(typed)))));
