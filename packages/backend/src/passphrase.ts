import { defineForm, parserOf, refusing, t, typedAs } from '@parchi/rules';

const MIN_PASSPHRASE = 8;

/** The same passphrase from another keyboard may differ in Unicode form, or carry a space that autocomplete added. */
export const normalisePassphrase = (typed: string) => typed.normalize('NFKC').trim();

const passphraseSchema = typedAs(normalisePassphrase);

export const parseNewPassphrase = defineForm({
  passphrase: parserOf(
    passphraseSchema.test(
      refusing(
        (typed) =>
          [...normalisePassphrase(typed)].length < MIN_PASSPHRASE &&
          t('Use at least {least} characters.', { least: MIN_PASSPHRASE }),
      ),
    ),
  ),
  repeated: parserOf(
    passphraseSchema.test(
      refusing(
        (typed, { parent }) => normalisePassphrase(typed) !== parent.passphrase && t('The two passphrases differ.'),
      ),
    ),
  ),
});

/** Any wrong passphrase gets the same answer, a short one too. */
export const parsePassphrase = parserOf(
  passphraseSchema.test(refusing((typed) => typed === '' && t('Enter the passphrase of this backup.'))),
);
