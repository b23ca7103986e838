import { string } from 'yup';

import { msg } from '../i18n/translate';
import { parserOf, picked, typedAs } from '../input/form';
import { parseImei } from '../input/imei';
import { amountAsTyped, parseOptionalAmount } from '../input/money';
import { formatPhone, parseOptionalPhone, parsePhone } from '../input/phone';
import { optionalText, requiredText } from '../input/text';
import { METHOD_LABELS } from '../labels';
import { PAYMENT_METHODS, type PaymentMethod } from '../model';
import { dayInput } from '../register/days';
import { leftItemsInput } from '../register/leftItems';
import { lockInput } from '../register/lock';

import { field, prefilled, typedText } from './field';

/**
 * Every field of an intake, in the order in which errors are pointed to. The draft, the job's type, its columns, its
 * search text and its corrections all follow from this table.
 */
export const INTAKE_FIELDS = {
  phone: field(typedText(parsePhone, formatPhone), {
    label: msg('Phone'),
    step: 'customer',
    column: 'phone',
    table: 'customers',
    printed: true,
    searched: true,
    logged: true,
    secret: false,
  }),
  name: field(prefilled(typedText(requiredText('name', msg('Enter the customer’s name.')))), {
    label: msg('Name'),
    step: 'customer',
    column: 'customerName',
    printed: true,
    searched: true,
    logged: true,
    secret: false,
  }),
  /** Where messages go when the customer's own phone is the one on the bench. */
  messagePhone: field(typedText(parseOptionalPhone, formatPhone), {
    label: msg('Second number'),
    step: 'customer',
    column: 'messagePhone',
    printed: true,
    searched: true,
    logged: true,
    secret: false,
  }),
  brand: field(prefilled(typedText(optionalText('brand'))), {
    label: msg('Brand'),
    step: 'device',
    column: 'brand',
    printed: true,
    searched: true,
    logged: true,
    secret: false,
  }),
  model: field(prefilled(typedText(optionalText('model'))), {
    label: msg('Model'),
    step: 'device',
    column: 'model',
    printed: true,
    searched: true,
    logged: true,
    secret: false,
  }),
  imei: field(typedText(parseImei), {
    label: msg('IMEI'),
    step: 'device',
    column: 'imei',
    printed: true,
    searched: true,
    logged: true,
    secret: false,
  }),
  imei2: field(typedText(parseImei), {
    label: msg('Second IMEI'),
    step: 'device',
    column: 'imei2',
    printed: true,
    searched: true,
    logged: true,
    secret: false,
  }),
  /** The number of the job under whose warranty the device came back. */
  warrantyOf: field(typedText(parserOf(typedAs((jobNumber) => jobNumber || null))), {
    label: msg('Warranty return of'),
    step: 'device',
    column: 'warrantyOf',
    printed: true,
    searched: false,
    logged: true,
    secret: false,
  }),
  problem: field(typedText(requiredText('problem', msg('Tap a problem or describe it.'))), {
    label: msg('Problem'),
    step: 'device',
    column: 'problem',
    printed: true,
    searched: true,
    logged: true,
    secret: false,
  }),
  estimatedCost: field(typedText(parseOptionalAmount, amountAsTyped), {
    label: msg('Estimated cost'),
    step: 'device',
    column: 'estimatedCost',
    newJobOnly: true,
    printed: true,
    searched: false,
    logged: false,
    secret: false,
  }),
  advance: field(typedText(parseOptionalAmount, amountAsTyped), {
    label: msg('Advance'),
    step: 'device',
    column: null,
    newJobOnly: true,
    printed: true,
    searched: false,
    logged: false,
    secret: false,
  }),
  advanceMethod: field(
    {
      drafted: string().oneOf(PAYMENT_METHODS).default('cash'),
      parse: picked<PaymentMethod>(),
      toDraft: (method): PaymentMethod => method,
      show: (method) => METHOD_LABELS[method],
    },
    {
      label: msg('Paid by'),
      step: 'device',
      column: null,
      newJobOnly: true,
      printed: false,
      searched: false,
      logged: false,
      secret: false,
    },
  ),
  promisedDay: field(dayInput, {
    label: msg('Promised day'),
    step: 'device',
    column: 'promisedDay',
    logKind: 'promise',
    printed: true,
    searched: false,
    logged: true,
    secret: false,
  }),
  privateNote: field(typedText(optionalText('note')), {
    label: msg('Private note'),
    step: 'device',
    column: 'privateNote',
    printed: false,
    searched: true,
    logged: false,
    secret: false,
  }),
  lock: field(lockInput, {
    label: msg('Lock'),
    step: 'device',
    column: null,
    printed: false,
    searched: false,
    logged: false,
    secret: true,
  }),
  /** Set for a job that is moved off paper. */
  takenInOn: field(dayInput, {
    label: msg('Day of intake'),
    step: 'device',
    column: 'takenInOn',
    printed: false,
    searched: false,
    logged: true,
    secret: false,
  }),
  leftItems: field(leftItemsInput, {
    label: msg('Left with the device'),
    step: 'photos',
    column: 'leftItems',
    logKind: 'items',
    printed: true,
    searched: false,
    logged: true,
    secret: false,
  }),
};
