import { getLocale, t } from '@parchi/rules';

/** iOS draws its picker in a given language. Android's follows the phone, but for its buttons. */
export const pickerWords = {
  ios: () => ({ locale: `${getLocale()}-IN` }),
  android: () => ({ positiveButton: { label: t('OK') }, negativeButton: { label: t('Cancel') } }),
};
